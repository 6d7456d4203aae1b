import { useFocusEffect } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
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
import type { VehicleCase } from '@/types/api';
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
  /** The download of the selected vehicle's cases. */
  casesRead: Read<unknown>;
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

/** Adds the cases of casesRead to vehicle. Until they are downloaded, the case cache supplies them and their driver. */
function useVehicleWithCases(
  vehicle: ShownVehicle | undefined,
  casesRead: Read<VehicleCase[]>,
): ShownVehicle | undefined {
  const cases = useAppSelector((state) => (vehicle && !casesRead.result ? selectCases(state) : undefined));
  const { collectors } = useAppSelector(selectReference);
  if (!vehicle) return undefined;
  if (!cases) return { ...vehicle, currentCases: casesRead.result ?? [] };
  const currentCases = cases
    .filter(({ vehicleId, status }) => vehicleId === vehicle.id && isWithCollector(status))
    .map((record) => ({ ...record, species: getLoad(record).species, head: getLoad(record).head }));
  const driverCase = currentCases.find(({ status }) => status !== 'assigned') ?? currentCases[0];
  if (!driverCase) return vehicle;
  const driverPhone = collectors.find(({ id }) => id === driverCase.collectorId)?.phone;
  return { ...vehicle, currentCases, driverName: driverCase.collectorName, driverPhone };
}

/** Reloads a read at an interval, and as soon as the server can be reached again. */
function usePolling({ reload, failure }: Read<unknown>): void {
  const isOffline = useAppSelector(selectIsOffline);
  const wasUnreachable = failure?.code === 'unreachable';

  useEffect(() => {
    if (wasUnreachable && !isOffline) void reload();
  }, [wasUnreachable, isOffline, reload]);

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(reload, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [reload]),
  );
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
  const casesRead = useRead(reads.listVehicleCases, selectedId ?? skipToken);
  usePolling(download);
  usePolling(casesRead);

  const vehicles = useMemo(
    () => allVehicles.filter((vehicle) => !status || vehicle.status === status),
    [allVehicles, status],
  );
  const mapVehicles = useMemo(
    () => vehicles.flatMap((vehicle) => toMapVehicle(vehicle, vehicle.id === selectedId, now)),
    [vehicles, selectedId, now],
  );
  const selectedVehicle = useVehicleWithCases(
    vehicles.find(({ id }) => id === selectedId),
    casesRead,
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
    casesRead,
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
