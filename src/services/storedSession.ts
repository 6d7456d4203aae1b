import type { Device, KeyValueStorage } from '@/device/types';
import type { Session, User } from '@/types/api';

import { type Collection, createCollection } from './collection';

/** Holds the signed-in user under the key "user". The token is in secure storage. */
export function openStoredProfile(storage: KeyValueStorage): Collection<User> {
  return createCollection(storage, 'session/');
}

export async function readStoredSession(device: Device): Promise<Session | undefined> {
  const [token, user] = await Promise.all([
    device.secureStorage.getToken(),
    openStoredProfile(device.storage).load('user'),
  ]);
  return token && user ? { token, user } : undefined;
}
