import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useNow } from '@/components/NowContext';
import type { MapMarker, MapState, MapVehicle, MapViewpoint } from '@/device/map/types';
import { getLoad } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { isWithCollector } from '@/domain/transitions';
import { formatRegion } from '@/format/caseText';
import { formatAge } from '@/format/timeText';
import { type Read, useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Vehicle, VehicleStatus } from '@/types/api';
import type { Position } from '@/types/position';

import { useVehicles } from './useVehicles';
import { formatVehicleStatus } from './vehicleText';

const REFRESH_INTERVAL_MS = 15_000;
const VEHICLE_ZOOM = 13;
/** The chips above the map, and the buttons below. */
const paddingPixels = { top: 96, bottom: 56 };

interface VehicleMap {
  download: Read<unknown>;
  allVehicles: Vehicle[];
  /** Those of the chosen status. */
  vehicles: Vehicle[];
  status?: VehicleStatus;
  setStatus: (status?: VehicleStatus) => void;
  selectedVehicle?: Vehicle;
  selectVehicle: (vehicleId?: string) => void;
  /** Selects a vehicle and moves the map to it. */
  showVehicle: (vehicle: Vehicle) => void;
  showAllVehicles: () => void;
  mapState: MapState;
}

function getVehiclePosition({ lastLat, lastLng }: Vehicle): Position | undefined {
  return getPosition({ lat: lastLat, lng: lastLng });
}

function toMapVehicle(vehicle: Vehicle, isSelected: boolean, now: number): MapVehicle[] {
  const { id, plate, status, headingDegrees, lastSeenAt } = vehicle;
  const position = getVehiclePosition(vehicle);
  const label = status === 'offline' && lastSeenAt ? `${plate} · ${formatAge(lastSeenAt, now)}` : plate;
  const accessibilityLabel = `${plate}, ${formatVehicleStatus(vehicle)}`;
  return position ? [{ id, status, headingDegrees, label, accessibilityLabel, isSelected, ...position }] : [];
}

/** The phone does not store a vehicle's cases, so until they are downloaded the case cache supplies them. */
function useCachedCasesIfMissing(vehicle: Vehicle | undefined, download: Read<unknown>): Vehicle | undefined {
  const isMissing = vehicle?.currentCases.length === 0 && (download.isLoading || download.failure !== undefined);
  const cases = useAppSelector((state) => (isMissing ? selectCases(state) : undefined));
  if (!vehicle || !cases) return vehicle;
  const currentCases = cases
    .filter(({ vehicleId, status }) => vehicleId === vehicle.id && isWithCollector(status))
    .map((record) => ({ ...record, species: getLoad(record).species, head: getLoad(record).head }));
  return { ...vehicle, currentCases };
}

export function useVehicleMap(): VehicleMap {
  const now = useNow();
  const { regionPath } = useUser();
  const { plants } = useAppSelector(selectReference);
  const allVehicles = useVehicles();
  const download = useRead(reads.refreshVehicles, undefined);
  const [status, setStatus] = useState<VehicleStatus>();
  const [selectedId, selectVehicle] = useState<string>();
  const [viewpoint, setViewpoint] = useState<MapViewpoint>();
  const { reload } = download;

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(reload, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [reload]),
  );

  const vehicles = useMemo(
    () => allVehicles.filter((vehicle) => !status || vehicle.status === status),
    [allVehicles, status],
  );
  const mapVehicles = useMemo(
    () => vehicles.flatMap((vehicle) => toMapVehicle(vehicle, vehicle.id === selectedId, now)),
    [vehicles, selectedId, now],
  );
  const selectedVehicle = useCachedCasesIfMissing(
    vehicles.find(({ id }) => id === selectedId),
    download,
  );
  const markers: MapMarker[] = [
    ...plants.map(({ lat, lng }): MapMarker => ({ kind: 'plant', lat, lng })),
    ...(selectedVehicle?.currentCases ?? [])
      .filter((entry) => entry.status === 'assigned')
      .map(({ id, lat, lng, village }): MapMarker => ({ kind: 'pin', id, lat, lng, label: formatRegion(village) })),
  ];

  function buildOverview(): MapViewpoint {
    const positions = [...mapVehicles, ...plants].map(({ lat, lng }) => ({ lat, lng }));
    const centres = regionPath.flatMap((region) => getPosition(region) ?? []).slice(-1);
    return {
      positions: positions.length > 0 ? positions : centres,
      paddingPixels,
      moveCount: (viewpoint?.moveCount ?? 0) + 1,
    };
  }

  // The view is set once, from the first positions. A refresh never moves it.
  if (!viewpoint && !download.isLoading) setViewpoint(buildOverview());

  return {
    download,
    allVehicles,
    vehicles,
    status,
    setStatus,
    selectedVehicle,
    selectVehicle,
    showAllVehicles: () => setViewpoint(buildOverview()),
    mapState: { viewpoint: viewpoint ?? buildOverview(), vehicles: mapVehicles, markers },

    showVehicle(vehicle) {
      const center = getVehiclePosition(vehicle);
      selectVehicle(vehicle.id);
      if (center) setViewpoint({ center, zoom: VEHICLE_ZOOM, moveCount: (viewpoint?.moveCount ?? 0) + 1 });
    },
  };
}
