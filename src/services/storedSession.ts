import type { Device } from '@/device/types';
import type { SessionEnd } from '@/store/session';
import type { Session, User } from '@/types/api';

import { type Collection, createCollection } from './collection';

/** The token is in secure storage, and the rest under `session/`. */
function openValues<Value>({ storage }: Device): Collection<Value> {
  return createCollection(storage, 'session/');
}

export async function readStoredSession(device: Device): Promise<Session | undefined> {
  const [token, user, epoch] = await Promise.all([
    device.secureStorage.getToken(),
    openValues<User>(device).load('user'),
    openValues<number>(device).load('epoch'),
  ]);
  return token && user ? { token, user, epoch } : undefined;
}

export async function storeSession(device: Device, { token, user, epoch = 0, deviceToken }: Session): Promise<void> {
  if (deviceToken) await device.secureStorage.setDeviceToken(deviceToken);
  // The profile goes last: without it a stored token is never used, so it cannot be paired with another user.
  await openValues(device).remove(['user', 'end']);
  await device.secureStorage.setToken(token);
  await openValues<number>(device).save({ epoch });
  await storeProfile(device, user);
}

export function storeProfile(device: Device, user: User): Promise<void> {
  return openValues<User>(device).save({ user });
}

/** Keeps `end`, because a session can end in the background, long before the user sees the sign-in screen. */
export async function removeStoredSession(device: Device, end: SessionEnd): Promise<void> {
  await Promise.all([device.secureStorage.deleteToken(), openValues(device).remove(['user'])]);
  if (end.expiredUsername !== undefined) await openValues<SessionEnd>(device).save({ end });
}

export async function readSessionEnd(device: Device): Promise<SessionEnd> {
  return (await openValues<SessionEnd>(device).load('end')) ?? {};
}
