import type { KeyValueStorage } from '@/device/types';
import { splitIntoBatches } from '@/domain/batches';
import type { HeldCase } from '@/domain/lostWork';
import type { Case, User } from '@/types/api';

import { type Collection, createCollection } from '../collection';
import type { StoredSignature } from '../slipImages';
import { getCachePrefix, getWorkPrefix } from '../userStorage';

/** A batch is copied and then removed, so the move needs little free space. */
const MOVE_BATCH_SIZE = 100;

/** A user whose data on this phone has met a restore. */
interface Account {
  id: string;
  username: string;
  /** The epoch of the user's caches and outbox. */
  epoch: number;
}

function openAccounts(storage: KeyValueStorage): Collection<Account> {
  return createCollection(storage, 'accounts/');
}

/** The cases that wait for their comparison, under `<scopeKey>/<caseId>/<epoch>`. */
export function openHeldCases(storage: KeyValueStorage, userId: string): Collection<HeldCase> {
  return createCollection(storage, getWorkPrefix(userId, 'heldCases'));
}

export async function readEpoch(storage: KeyValueStorage, userId: string): Promise<number> {
  return (await openAccounts(storage).load(userId))?.epoch ?? 0;
}

export function storeEpoch(storage: KeyValueStorage, { id, username }: User, epoch: number): Promise<void> {
  return openAccounts(storage).save({ [id]: { id, username, epoch } });
}

/** Moves the user's cached cases to the held ones, and empties their caches. After a crash it can run again. */
export async function holdCachedCases(storage: KeyValueStorage, user: User): Promise<void> {
  const epoch = await readEpoch(storage, user.id);
  // eraseHeldCases finds the user by this record.
  await storeEpoch(storage, user, epoch);
  const caches = createCollection(storage, getCachePrefix(user.id));
  const scopeKeys = new Set((await caches.listKeys()).map((key) => key.slice(0, key.indexOf('/'))));
  for (const scopeKey of scopeKeys) {
    const prefix = getCachePrefix(user.id, scopeKey);
    const cases = createCollection<Case>(storage, `${prefix}cases/`);
    const signatures = await createCollection<StoredSignature>(storage, `${prefix}signatures/`).loadAll();
    for (const caseIds of splitIntoBatches(await cases.listKeys(), MOVE_BATCH_SIZE)) {
      const records = await cases.loadMany(caseIds);
      const entries = records.map((record) => [`${scopeKey}/${record.id}/${epoch}`, buildHeldCase(record, signatures)]);
      await openHeldCases(storage, user.id).save(Object.fromEntries(entries));
      await cases.remove(caseIds);
    }
  }
  await caches.removeAll();
}

/** For an account that is not enabled, whose comparison will never run. */
export async function eraseHeldCases(storage: KeyValueStorage, username: string): Promise<void> {
  const accounts = await openAccounts(storage).loadAll();
  // The server looks a typed username up in this form.
  const storedUsername = username.normalize('NFKC').trim().toLowerCase();
  const account = accounts.find((candidate) => candidate.username === storedUsername);
  if (account) await openHeldCases(storage, account.id).removeAll();
}

function buildHeldCase(record: Case, signatures: StoredSignature[]): HeldCase {
  const ownSignatures = signatures.filter(({ caseId }) => caseId === record.id);
  return { record, signatures: Object.fromEntries(ownSignatures.map(({ photoId, dataUri }) => [photoId, dataUri])) };
}
