import type { Case, Vehicle } from '@/types/api';

import { isWithCollector } from './transitions';

/** Returns the open case whose vehicle a collector is driving: a load first, else the oldest. cases are newest first. */
export function findDrivenCase(cases: readonly Case[], collectorId: string | undefined): Case | undefined {
  const ownCases = cases.filter((record) => isWithCollector(record.status) && record.collectorId === collectorId);
  return ownCases.find(({ status }) => status === 'collected') ?? ownCases.at(-1);
}

/** Returns the vehicle that a collector is driving or, without an open case, the one that is registered to them. */
export function findCurrentVehicle(
  vehicles: readonly Vehicle[],
  cases: readonly Case[],
  collectorId: string,
): Vehicle | undefined {
  const drivenCase = findDrivenCase(cases, collectorId);
  return vehicles.find(({ id, driverUserId }) =>
    drivenCase ? id === drivenCase.vehicleId : driverUserId === collectorId,
  );
}
