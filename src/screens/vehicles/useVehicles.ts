import { useMemo } from 'react';

import { useNow } from '@/components/NowContext';
import { getVehicleStatus, type ShownVehicle } from '@/domain/vehicleStatus';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';

/** The phone's copy of the vehicles, each with the status that it has now. */
export function useVehicles(): ShownVehicle[] {
  const { vehicles, vehiclesLoadedAt } = useAppSelector(selectReference);
  const now = useNow();
  return useMemo(
    () => vehicles.map((vehicle) => ({ ...vehicle, status: getVehicleStatus(vehicle, vehiclesLoadedAt, now) })),
    [vehicles, vehiclesLoadedAt, now],
  );
}
