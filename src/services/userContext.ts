import type { UnknownAction } from '@reduxjs/toolkit';

import type { ApiClient } from '@/api/client';
import type { Device } from '@/device/types';
import type { RootState } from '@/store';
import type { User } from '@/types/api';

import type { Clock } from './clock';
import type { Collection } from './collection';
import type { TrackRecorder } from './track/recorder';

/** What the services of one signed-in user share. After the session ends, dispatch does nothing. */
export interface UserContext {
  user: User;
  api: ApiClient;
  device: Device;
  clock: Clock;
  trackRecorder: TrackRecorder;
  getState: () => RootState;
  dispatch: (action: UnknownAction) => void;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Opens the user's own work, which only they can remove. */
  openWork: <Value>(name: string) => Collection<Value>;
  /** Opens a copy of server data, which is valid only for the user's present role and region. */
  openCache: <Value>(name: string) => Collection<Value>;
}
