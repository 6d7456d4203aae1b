import type { Case, User } from '@/types/api';

import type { OutboxItem } from './item';
import { getKind, type Write } from './kinds';

/** Returns a case as the user sees it: the server's copy, if there is one, with its unsent items applied. */
export function applyItems(serverCopy: Case | undefined, items: readonly OutboxItem[], user: User): Case | undefined {
  return items.filter(isShown).reduce((record, item) => applyWrite(record, item.write, user), serverCopy);
}

function isShown({ state, write }: OutboxItem): boolean {
  return state === 'pending' || (state === 'failed' && getKind(write).whenRefused === 'shown');
}

/** Returns record after write, or record itself if it already shows write. */
export function applyWrite(record: Case | undefined, write: Write, user: User): Case | undefined {
  const kind = getKind(write);
  return record ? kind.apply(record, write, user) : kind.create?.(write, user);
}
