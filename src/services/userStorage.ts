import type { KeyValueStorage } from '@/device/types';
import type { User } from '@/types/api';

import { createCollection } from './collection';

const CACHE_KEY = /^users\/([^/]+)\/cache\//;
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** The collections of unsent work that belongs to a case. */
const CASE_WORK_NAMES = ['outbox', 'drafts'];

export function getScopeKey({ role, regionId, plantId = '' }: User): string {
  return [role, regionId, plantId].join(':');
}

export function getWorkPrefix(userId: string, name: string): string {
  return `users/${userId}/${name}/`;
}

/** The prefix of one scope's caches, or without scopeKey that of all the user's. */
export function getCachePrefix(userId: string, scopeKey?: string): string {
  return getWorkPrefix(userId, scopeKey === undefined ? 'cache' : `cache/${scopeKey}`);
}

/**
 * Erases the caches of every user and scope but the present one of signedInUser, since they hold farmers' names and
 * numbers. A case or a signature stays while unsent work names its id.
 */
export async function eraseCaches(storage: KeyValueStorage, signedInUser?: User): Promise<void> {
  const keptPrefix = signedInUser && getCachePrefix(signedInUser.id, getScopeKey(signedInUser));
  const keys = (await storage.getAllKeys()).filter(
    (key) => CACHE_KEY.test(key) && !(keptPrefix && key.startsWith(keptPrefix)),
  );
  for (const userId of new Set(keys.map((key) => CACHE_KEY.exec(key)?.[1] ?? ''))) {
    const usedIds = await listIdsInUnsentWork(storage, userId);
    const erasedKeys = keys.filter(
      (key) => key.startsWith(getCachePrefix(userId)) && !usedIds.has(key.slice(key.lastIndexOf('/') + 1)),
    );
    if (erasedKeys.length > 0) await storage.multiRemove(erasedKeys);
  }
}

/** Searches the stored text, so that it holds for every format and kind of item or draft. */
async function listIdsInUnsentWork(storage: KeyValueStorage, userId: string): Promise<Set<string>> {
  const values = await Promise.all(
    CASE_WORK_NAMES.map((name) => createCollection(storage, getWorkPrefix(userId, name)).loadAll()),
  );
  return new Set(JSON.stringify(values).match(UUID));
}
