import { canCreateCase } from '@/domain/caseAccess';
import { type ReferenceData, referenceStored, vehiclesLoaded } from '@/store/reference';
import { type CountyRegions, countyStored, selectCounty } from '@/store/regions';
import type { Vehicle } from '@/types/api';

import type { UserContext } from './userContext';

/** The phone's copies of the lists that forms need offline. */
export interface ReferenceCache {
  load: () => Promise<void>;
  refreshLists: () => Promise<void>;
  /** Updates the vehicles' positions, in memory only. */
  refreshVehicles: () => Promise<void>;
  refreshRegions: () => Promise<void>;
}

export function createReferenceCache({ user, api, clock, dispatch, getState, openCache }: UserContext): ReferenceCache {
  const storedLists = openCache<ReferenceData>('reference');
  const storedCounties = openCache<CountyRegions>('regions');

  // The vehicles' cases grow with the open work, so the map fetches only those of the selected vehicle.
  async function fetchVehicles(): Promise<Vehicle[]> {
    return (await api.get('/vehicles', { query: { isBrief: true } })).items;
  }

  return {
    async load() {
      const [lists, county] = await Promise.all([storedLists.load('lists'), storedCounties.load(user.regionId)]);
      if (lists) dispatch(referenceStored(lists));
      if (county) dispatch(countyStored(county));
    },

    async refreshLists() {
      const [collectors, dispatchers, vehicles, plants, sizeClasses, spareTagRanges, settings] = await Promise.all([
        api.get('/collectors'),
        api.get('/dispatchers'),
        fetchVehicles(),
        api.get('/plants'),
        api.get('/size-classes'),
        api.get('/spare-tag-ranges'),
        api.get('/settings'),
      ]);
      const lists = {
        collectors: collectors.items,
        dispatchers: dispatchers.items,
        vehicles,
        plants: plants.items,
        sizeClasses: sizeClasses.items,
        spareTagRanges: spareTagRanges.items,
        settings,
      };
      dispatch(referenceStored({ ...lists, vehiclesLoadedAt: clock.getTimestamp() }));
      await storedLists.save({ lists });
    },

    async refreshVehicles() {
      const vehicles = await fetchVehicles();
      dispatch(vehiclesLoaded({ vehicles, vehiclesLoadedAt: clock.getTimestamp() }));
    },

    async refreshRegions() {
      // Only those who create cases pick villages, and their region is one county.
      if (!canCreateCase(user)) return;
      const cached = selectCounty(getState());
      const changed = await api.getIfChanged('/regions', { query: { rootId: user.regionId }, etag: cached?.etag });
      const current = changed ? { regions: changed.body.items, etag: changed.etag } : cached;
      if (!current) return;
      const county = { ...current, checkedAt: clock.getTimestamp() };
      dispatch(countyStored(county));
      await storedCounties.save({ [user.regionId]: county });
    },
  };
}
