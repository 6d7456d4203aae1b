import { useMemo } from 'react';

import { useNow } from '@/components/NowContext';
import { getVehicleStatus } from '@/domain/vehicleStatus';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Vehicle } from '@/types/api';

/** The phone's copy of the vehicles, each with the status that it has now. */
export function useVehicles(): Vehicle[] {
  const { vehicles } = useAppSelector(selectReference);
  const now = useNow();
  return useMemo(
    () => vehicles.map((vehicle) => ({ ...vehicle, status: getVehicleStatus(vehicle, now) })),
    [vehicles, now],
  );
}
