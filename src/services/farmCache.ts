import { canCreateCase } from '@/domain/caseAccess';
import { farmsReplaced, farmsStored, selectServerFarms } from '@/store/farms';
import type { Case, Farm, FarmChanges, FarmDetail } from '@/types/api';

import { runInBackground } from './background';
import { coalesceCalls, createTaskQueue } from './taskQueue';
import type { UserContext } from './userContext';

/** The first two hex digits of its id put a farm in one of 256 values, so that one of 20,000 farms has about 25 kB. */
const SHARD_KEY_LENGTH = 2;
const CURSOR_KEY = 'cursor';

/** The phone's copies of farms: all of the county's for those who log calls, and otherwise the ones that were opened. */
export interface FarmCache {
  /** Resolves at once, so that a county's farms do not delay the first screen. The other functions wait for them. */
  load: () => Promise<void>;
  /** Downloads the farms that have changed. After a failure, the next call goes on from the same page. */
  syncFarms: () => Promise<void>;
  /** Calls syncFarms if a changed case has a new farm, or may have confirmed its farm's pin. */
  syncAfterChanges: (before: Record<string, Case>, after: Record<string, Case>) => void;
  /** Resolves to the farm that farmId was merged into, if it was. */
  fetchFarm: (farmId: string) => Promise<FarmDetail>;
}

export function createFarmCache({ user, api, dispatch, getState, signal, openCache }: UserContext): FarmCache {
  const storedCursor = openCache<string>('farmSync');
  let hasLostShard = false;
  const storedShards = openCache<Farm[]>('farms', () => (hasLostShard = true));
  const runInOrder = createTaskQueue();
  let syncCursor: string | undefined;
  let downloadedPages: FarmChanges[] = [];

  async function loadFarms(): Promise<void> {
    dispatch(farmsReplaced((await storedShards.loadAll()).flat()));
    syncCursor = hasLostShard ? undefined : await storedCursor.load(CURSOR_KEY);
  }

  async function storeFarms(farms: Farm[], isWhole = false): Promise<void> {
    // The store now holds no farms, or another user's.
    if (signal.aborted || (farms.length === 0 && !isWhole)) return;
    const keys = [...farms.map(getShardKey), ...(isWhole ? await storedShards.listKeys() : [])];
    dispatch(isWhole ? farmsReplaced(farms) : farmsStored(farms));
    const shards = Object.fromEntries(keys.map((key): [string, Farm[]] => [key, []]));
    for (const farm of Object.values(selectServerFarms(getState()))) shards[getShardKey(farm)]?.push(farm);
    await storedShards.save(shards);
  }

  async function downloadChanges(): Promise<void> {
    const since = await runInOrder(async () => syncCursor);
    while (downloadedPages.length === 0 || downloadedPages.at(-1)?.nextCursor) {
      const query = { since, cursor: downloadedPages.at(-1)?.nextCursor };
      downloadedPages.push(await api.get('/farms/changes', { query }));
    }
    const pages = downloadedPages;
    const { isWhole, syncCursor: nextSince } = pages[0]!;
    downloadedPages = [];
    await runInOrder(async () => {
      await storeFarms(
        pages.flatMap(({ items }) => items),
        isWhole,
      );
      if (nextSince !== syncCursor) await storedCursor.save({ [CURSOR_KEY]: nextSince });
      syncCursor = nextSince;
    });
  }

  const syncFarms = canCreateCase(user) ? coalesceCalls(downloadChanges) : async (): Promise<void> => undefined;

  return {
    syncFarms,
    load: async () => runInBackground(runInOrder(loadFarms)),

    syncAfterChanges(before, after) {
      if (!canCreateCase(user)) return;
      const farmsById = selectServerFarms(getState());
      const mayHaveChangedFarm = ({ id, farmId, status }: Case): boolean =>
        !!farmId &&
        before[id] !== after[id] &&
        (!farmsById[farmId] ||
          (!!before[id] && (before[id].farmId !== farmId || (before[id].status !== status && status === 'collected'))));
      if (Object.values(after).some(mayHaveChangedFarm)) runInBackground(syncFarms());
    },

    async fetchFarm(farmId) {
      const detail = await api.get('/farms/{id}', { path: { id: farmId } });
      const { totals, bySpecies, yearTotals, months, revisions, likelyDuplicates, ...farm } = detail;
      const aliases = farm.id === farmId ? [] : [{ ...farm, id: farmId, mergedIntoId: farm.id }];
      await runInOrder(() => storeFarms([farm, ...aliases, ...likelyDuplicates]));
      return detail;
    },
  };
}

function getShardKey({ id }: Farm): string {
  return id.slice(0, SHARD_KEY_LENGTH);
}
