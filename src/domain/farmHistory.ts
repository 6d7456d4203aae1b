import type { Case } from '@/types/api';
import type { Position } from '@/types/position';

import { findEvent } from './caseFacts';
import { getPosition } from './distance';
import { isOpen } from './transitions';

export interface KnownFarm {
  latestCase: Case;
  position: Position;
  /** True if a collector has arrived there. Otherwise position is the pin of the latest call. */
  isPositionConfirmed: boolean;
  openCase?: Case;
}

/** Returns what earlier cases, newest first, say about the farm with this normalized phone number. */
export function findKnownFarm(cases: readonly Case[], phone: string): KnownFarm | undefined {
  const farmCases = cases.filter((record) => record.reporterPhone === phone);
  const latestCase = farmCases[0];
  if (!latestCase) return undefined;
  const arrival = findLastArrival(farmCases, latestCase.regionId);
  return {
    latestCase,
    position: arrival ?? { lat: latestCase.lat, lng: latestCase.lng },
    isPositionConfirmed: arrival !== undefined,
    openCase: farmCases.find((record) => isOpen(record.status)),
  };
}

/** Returns where a collector last arrived in a village, among cases that are ordered newest first. */
export function findLastArrival(cases: readonly Case[], villageId: string): Position | undefined {
  return cases
    .filter((record) => record.regionId === villageId)
    .map((record) => getPosition(findEvent(record, 'on_site')))
    .find((position) => position !== undefined);
}
