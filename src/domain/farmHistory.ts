import type { Case } from '@/types/api';
import type { Position } from '@/types/position';

import { isRejected } from './anomalies';
import { listArrivals } from './caseFacts';
import { getPosition, MAX_ARRIVAL_DISTANCE_M, measureDistanceM } from './distance';
import { isSameCaller } from './phone';
import { normalizeSearchText } from './text';
import { isOpen } from './transitions';

export interface KnownFarm {
  latestCase: Case;
  position: Position;
  /** True if a collector's arrival has confirmed it. Otherwise position is the pin of the latest call. */
  isPositionConfirmed: boolean;
}

/** Returns what earlier cases, newest first, say about the farm with this normalized phone number. */
export function findKnownFarm(cases: readonly Case[], phone: string): KnownFarm | undefined {
  const farmCases = cases.filter((record) => isSameCaller(record.reporterPhone, phone));
  const latestCase = farmCases[0];
  if (!latestCase) return undefined;
  const arrival = findLastArrival(farmCases, latestCase.regionId);
  return {
    latestCase,
    position: arrival ?? { lat: latestCase.lat, lng: latestCase.lng },
    isPositionConfirmed: arrival !== undefined,
  };
}

/** What a form says so far of who reports. The phone is normalized, or empty. */
export type Reporter = Pick<Case, 'reporterPhone' | 'reporterName' | 'regionId'>;

/** Returns the open cases that may be of the same animals: those from the same phone, or of the same name and village. */
export function listLikelyDuplicates(
  cases: readonly Case[],
  { reporterPhone, reporterName, regionId }: Reporter,
): Case[] {
  const name = normalizeSearchText(reporterName);
  return cases.filter(
    (record) =>
      isOpen(record.status) &&
      (isSameCaller(record.reporterPhone, reporterPhone) ||
        (name !== '' && record.regionId === regionId && normalizeSearchText(record.reporterName) === name)),
  );
}

/** Returns the last confirmed arrival in a village, among cases that are ordered newest first. */
export function findLastArrival(cases: readonly Case[], villageId: string): Position | undefined {
  return cases
    .filter((record) => record.regionId === villageId)
    .flatMap(listConfirmedArrivals)
    .at(0);
}

/** Returns the positions of the arrivals with a real fix near the case's current pin, newest first. */
function listConfirmedArrivals(record: Case): Position[] {
  const isSiteInDoubt = record.anomalies.some(
    (anomaly) => anomaly.type === 'site_unconfirmed' && (!anomaly.resolved || isRejected(anomaly)),
  );
  // Animals that the keeper brought in were inspected at the plant.
  if (isSiteInDoubt || record.isBroughtInByKeeper) return [];
  return listArrivals(record)
    .filter(({ isMocked }) => !isMocked)
    .flatMap((arrival) => getPosition(arrival) ?? [])
    .filter((position) => measureDistanceM(position, record) <= MAX_ARRIVAL_DISTANCE_M)
    .reverse();
}
