import { createContext, use } from 'react';

import type { Device } from './types';

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice was called outside DeviceContext');
  return device;
}
