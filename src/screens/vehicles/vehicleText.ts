import type { IconName } from '@/components/Icon';
import { normalizeSearchText } from '@/domain/text';
import { joinDetails } from '@/format/listText';
import { formatAge } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme';
import type { Vehicle, VehicleStatus } from '@/types/api';

export const vehicleStyles: Record<VehicleStatus, { icon: IconName; tone: Tone }> = {
  moving: { icon: 'navigation', tone: 'success' },
  idle: { icon: 'pause', tone: 'warning' },
  offline: { icon: 'signal-off', tone: 'neutral' },
};

/** "Moving · 42 km/h" */
export function formatVehicleStatus({ status, speedKmh }: Vehicle): string {
  const speed =
    status === 'moving' && speedKmh !== undefined && i18n.t('vehicles.speed', { value: Math.round(speedKmh) });
  return joinDetails(i18n.t(`vehicles.status.${status}`), speed);
}

/** "Driver Chen Wei · updated 6 min ago" */
export function formatDriverAndAge({ driverName, lastSeenAt }: Vehicle, now: number): string {
  const driver = driverName ? i18n.t('assign.driver', { name: driverName }) : i18n.t('assign.noDriver');
  const age = lastSeenAt
    ? i18n.t('vehicles.updated', { age: formatAge(lastSeenAt, now).toLowerCase() })
    : i18n.t('vehicles.neverSeen');
  return `${driver} · ${age}`;
}

/** A plate matches with or without its dot. */
export function searchVehicles(vehicles: Vehicle[], searchText: string): Vehicle[] {
  const normalize = (text: string): string => normalizeSearchText(text).replace(/[·.]/g, '');
  const text = normalize(searchText);
  return vehicles.filter(
    ({ plate, driverName = '' }) => normalize(plate).includes(text) || normalize(driverName).includes(text),
  );
}
