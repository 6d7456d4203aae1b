import type { UnknownAction } from '@reduxjs/toolkit';

import type { ApiClient } from '@/api/client';
import type { Device } from '@/device/types';
import type { RootState } from '@/store';
import { unreadableWorkFound } from '@/store/storage';
import type { User } from '@/types/api';

import { runInBackground } from './background';
import type { Clock } from './clock';
import { type Collection, createCollection, type UnreadableHandler } from './collection';
import type { TrackRecorder } from './track/recorder';
import { getCachePrefix, getScopeKey, getWorkPrefix } from './userStorage';

/** What the services of one signed-in user share. After the session ends, dispatch does nothing. */
export interface UserContext {
  user: User;
  /** The server's database has a new epoch after each restore, and a session belongs to one. */
  epoch: number;
  api: ApiClient;
  device: Device;
  clock: Clock;
  trackRecorder: TrackRecorder;
  getState: () => RootState;
  dispatch: (action: UnknownAction) => void;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Opens the user's own work, which only they can remove, also when it is unreadable. */
  openWork: <Value>(name: string) => Collection<Value>;
  /**
   * Opens a copy of server data, which is valid only for the user's present role and region. An unreadable value is
   * removed, unless onUnreadable is given.
   */
  openCache: <Value>(name: string, onUnreadable?: UnreadableHandler) => Collection<Value>;
}

export function createUserContext(parts: Omit<UserContext, 'openWork' | 'openCache'>): UserContext {
  const { user, device, dispatch, signal } = parts;
  return {
    ...parts,

    openWork(name) {
      const prefix = getWorkPrefix(user.id, name);
      return createCollection(device.storage, prefix, (key) => dispatch(unreadableWorkFound(prefix + key)));
    },

    openCache<Value>(name: string, onUnreadable?: UnreadableHandler) {
      const prefix = `${getCachePrefix(user.id, getScopeKey(user))}${name}/`;
      const removeValue: UnreadableHandler = (key) => runInBackground(cache.remove([key]));
      const cache = createCollection<Value>(device.storage, prefix, onUnreadable ?? removeValue);
      // A response that arrives after the session has ended must not refill the erased caches.
      return {
        ...cache,
        save: async (entries: Record<string, Value>) => (signal.aborted ? undefined : cache.save(entries)),
      };
    },
  };
}
