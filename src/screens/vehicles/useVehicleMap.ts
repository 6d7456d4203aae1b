import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useNow } from '@/components/NowContext';
import type { MapMarker, MapState, MapVehicle, MapViewpoint } from '@/device/map/types';
import { getLoad } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { isWithCollector } from '@/domain/transitions';
import { getFallbackStatus, type ShownStatus, type ShownVehicle } from '@/domain/vehicleStatus';
import { formatRegion } from '@/format/caseText';
import { formatAge } from '@/format/timeText';
import { type Read, useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Position } from '@/types/position';

import { useVehicles } from './useVehicles';
import { formatVehicleStatus } from './vehicleText';

const REFRESH_INTERVAL_MS = 15_000;
const VEHICLE_ZOOM = 13;
/** The chips above the map, and the buttons below. */
const paddingPixels = { top: 96, bottom: 56 };

interface VehicleMap {
  download: Read<unknown>;
  allVehicles: ShownVehicle[];
  /** Those of the chosen status. */
  vehicles: ShownVehicle[];
  /** The filter's choices. No vehicle is offline while another is unknown, so those two share a chip. */
  statuses: ShownStatus[];
  status?: ShownStatus;
  setStatus: (status?: ShownStatus) => void;
  selectedVehicle?: ShownVehicle;
  selectVehicle: (vehicleId?: string) => void;
  /** Selects a vehicle and moves the map to it. */
  showVehicle: (vehicle: ShownVehicle) => void;
  showAllVehicles: () => void;
  mapState: MapState;
}

function getVehiclePosition({ lastLat, lastLng }: ShownVehicle): Position | undefined {
  return getPosition({ lat: lastLat, lng: lastLng });
}

function toMapVehicle(vehicle: ShownVehicle, isSelected: boolean, now: number): MapVehicle[] {
  const { id, plate, status, headingDegrees, lastSeenAt } = vehicle;
  const position = getVehiclePosition(vehicle);
  const label =
    (status === 'offline' || status === 'unknown') && lastSeenAt ? `${plate} · ${formatAge(lastSeenAt, now)}` : plate;
  const accessibilityLabel = `${plate}, ${formatVehicleStatus(vehicle)}`;
  return position ? [{ id, status, headingDegrees, label, accessibilityLabel, isSelected, ...position }] : [];
}

/** The phone does not store a vehicle's cases, so until they are downloaded the case cache supplies them and their driver. */
function useCachedCasesIfMissing(vehicle: ShownVehicle | undefined, download: Read<unknown>): ShownVehicle | undefined {
  const isMissing = vehicle?.currentCases.length === 0 && (download.isLoading || download.failure !== undefined);
  const cases = useAppSelector((state) => (isMissing ? selectCases(state) : undefined));
  const { collectors } = useAppSelector(selectReference);
  if (!vehicle || !cases) return vehicle;
  const currentCases = cases
    .filter(({ vehicleId, status }) => vehicleId === vehicle.id && isWithCollector(status))
    .map((record) => ({ ...record, species: getLoad(record).species, head: getLoad(record).head }));
  const driverCase = currentCases.find(({ status }) => status !== 'assigned') ?? currentCases[0];
  if (!driverCase) return vehicle;
  const driverPhone = collectors.find(({ id }) => id === driverCase.collectorId)?.phone;
  return { ...vehicle, currentCases, driverName: driverCase.collectorName, driverPhone };
}

export function useVehicleMap(): VehicleMap {
  const now = useNow();
  const { regionPath } = useUser();
  const { plants, vehiclesLoadedAt } = useAppSelector(selectReference);
  const allVehicles = useVehicles();
  const download = useRead(reads.refreshVehicles, undefined);
  const [chosenStatus, setStatus] = useState<ShownStatus>();
  const statuses: ShownStatus[] = ['moving', 'idle', getFallbackStatus(vehiclesLoadedAt, now)];
  const status = statuses.find((choice) => choice === chosenStatus);
  const [selectedId, selectVehicle] = useState<string>();
  const [viewpoint, setViewpoint] = useState<MapViewpoint>();
  const { reload } = download;
  const isOffline = useAppSelector(selectIsOffline);
  const wasUnreachable = download.failure?.code === 'unreachable';

  useEffect(() => {
    if (wasUnreachable && !isOffline) void reload();
  }, [wasUnreachable, isOffline, reload]);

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
    statuses,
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
