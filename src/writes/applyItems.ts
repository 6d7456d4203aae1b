import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Case, User } from '@/types/api';

import { createIncrementalReducer } from './incrementalReducer';
import type { OutboxItem } from './item';
import { getKind, type Write } from './kinds';

type ItemReducer = (items: readonly OutboxItem[]) => Case | undefined;
/** firstItem is only part of the cache key: it identifies a case that has no server copy. */
type GetItemReducer = (user: User, serverCopy: Case | undefined, firstItem: OutboxItem | undefined) => ItemReducer;

const getItemReducer = weakMapMemoize<GetItemReducer>((user, serverCopy) =>
  createIncrementalReducer<OutboxItem, Case | undefined>(
    () => serverCopy,
    (record, items) =>
      splitByType(items.filter(isShown)).reduce((current, run) => applyRun(current, run, user), record),
  ),
);

/**
 * Returns a case as the user sees it: the server's copy, if there is one, with its unsent items applied. It is the same
 * object until the copy or an item changes, so that its row does not render again.
 */
export function applyItems(serverCopy: Case | undefined, items: readonly OutboxItem[], user: User): Case | undefined {
  return getItemReducer(user, serverCopy, items[0])(items);
}

function isShown({ state, write }: OutboxItem): boolean {
  return state === 'pending' || (state === 'failed' && getKind(write).whenRefused === 'shown');
}

type Run = [Write, ...Write[]];

/** Returns the writes of items as runs of one type. */
function splitByType(items: readonly OutboxItem[]): Run[] {
  const runs: Run[] = [];
  for (const { write } of items) {
    const lastRun = runs.at(-1);
    if (lastRun?.[0].type === write.type) lastRun.push(write);
    else runs.push([write]);
  }
  return runs;
}

function applyRun(record: Case | undefined, writes: Run, user: User): Case | undefined {
  const { applyMany } = getKind(writes[0]);
  if (record && applyMany) return applyMany(record, writes, user);
  return writes.reduce((current, write) => applyWrite(current, write, user), record);
}

/** Returns record after write, or record itself if it already shows write. */
export function applyWrite(record: Case | undefined, write: Write, user: User): Case | undefined {
  const kind = getKind(write);
  return record ? kind.apply(record, write, user) : kind.create?.(write, user);
}
