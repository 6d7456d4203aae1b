import type { Device } from '@/device/types';
import { StorageError } from '@/domain/failure';

type StorageCall = (...values: never[]) => Promise<unknown>;

/** Returns device with storages that reject with a StorageError, so that a full disk is told from a programming error. */
export function withStorageErrors(device: Device): Device {
  return {
    ...device,
    storage: wrapCalls(device.storage),
    secureStorage: wrapCalls(device.secureStorage),
    photoFiles: wrapCalls(device.photoFiles),
  };
}

function wrapCalls<Calls extends Record<keyof Calls, StorageCall>>(calls: Calls): Calls {
  const entries = Object.entries<StorageCall>(calls).map(([name, call]) => [
    name,
    (...values: never[]) => call(...values).catch(throwStorageError),
  ]);
  return Object.fromEntries(entries) as Calls;
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
