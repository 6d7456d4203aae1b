import type { IconName } from '@/components/Icon';
import { normalizeSearchText } from '@/domain/text';
import type { ShownStatus, ShownVehicle } from '@/domain/vehicleStatus';
import { joinDetails } from '@/format/listText';
import { formatAge } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme';

export const vehicleStyles: Record<ShownStatus, { icon: IconName; tone: Tone }> = {
  moving: { icon: 'navigation', tone: 'success' },
  idle: { icon: 'pause', tone: 'warning' },
  offline: { icon: 'signal-off', tone: 'neutral' },
  unknown: { icon: 'help', tone: 'neutral' },
};

/** "Moving · 42 km/h" */
export function formatVehicleStatus({ status, speedKmh }: ShownVehicle): string {
  const speed =
    status === 'moving' && speedKmh !== undefined && i18n.t('vehicles.speed', { value: Math.round(speedKmh) });
  return joinDetails(i18n.t(`vehicles.status.${status}`), speed);
}

/** "Driver Chen Wei · updated 6 min ago" */
export function formatDriverAndAge({ driverName, lastSeenAt }: ShownVehicle, now: number): string {
  const driver = driverName ? i18n.t('assign.driver', { name: driverName }) : i18n.t('assign.noDriver');
  const age = lastSeenAt
    ? i18n.t('vehicles.updated', { age: formatAge(lastSeenAt, now).toLowerCase() })
    : i18n.t('vehicles.neverSeen');
  return `${driver} · ${age}`;
}

/** A plate matches with or without its dot. */
export function searchVehicles(vehicles: ShownVehicle[], searchText: string): ShownVehicle[] {
  const normalize = (text: string): string => normalizeSearchText(text).replace(/[·.]/g, '');
  const text = normalize(searchText);
  return vehicles.filter(
    ({ plate, driverName = '' }) => normalize(plate).includes(text) || normalize(driverName).includes(text),
  );
}
