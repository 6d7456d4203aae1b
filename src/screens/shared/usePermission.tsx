import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { PermissionStatus } from '@/device/types';
import { runInBackground } from '@/services/background';

import { PermissionModal, type PermissionName } from './PermissionModal';

interface PermissionControl {
  /** Undefined until it has been read. It follows a change in Settings. */
  status?: PermissionStatus;
  /** Explains the permission if it is missing, and resolves to whether the app then has it. */
  ensurePermission: () => Promise<boolean>;
  /** Render this. */
  permissionModal: ReactNode;
}

export function usePermission(name: PermissionName): PermissionControl {
  const device = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();
  const [prompt, setPrompt] = useState<{ resolve: (isGranted: boolean) => void }>();

  useEffect(() => {
    const readStatus = (): void => runInBackground(device[name].getPermission().then(setStatus));
    readStatus();
    return device.system.addListener((event) => event === 'foreground' && readStatus());
  }, [device, name]);

  const ensurePermission = useCallback(async () => {
    const currentStatus = await device[name].getPermission();
    setStatus(currentStatus);
    return currentStatus === 'granted' || new Promise<boolean>((resolve) => setPrompt({ resolve }));
  }, [device, name]);

  function closePrompt(isGranted: boolean): void {
    prompt?.resolve(isGranted);
    setPrompt(undefined);
  }

  async function continuePrompt(): Promise<void> {
    if (status === 'blocked') {
      await device.links.openSettings();
      return closePrompt(false);
    }
    const newStatus = await device[name].requestPermission();
    setStatus(newStatus);
    closePrompt(newStatus === 'granted');
  }

  const permissionModal = prompt && (
    <PermissionModal
      name={name}
      isBlocked={status === 'blocked'}
      onContinue={continuePrompt}
      onClose={() => closePrompt(false)}
    />
  );
  return { status, ensurePermission, permissionModal };
}
