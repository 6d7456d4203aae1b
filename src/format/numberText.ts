import { i18n } from '@/i18n';
import type { Position } from '@/types/position';

// Both languages write numbers alike.
const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatWeight(weightKg: number): string {
  return `${formatNumber(weightKg)} ${i18n.t('terms.kg')}`;
}

export function formatArea(areaM2: number): string {
  return `${formatNumber(areaM2)} ${i18n.t('terms.squareMetres')}`;
}

/** One decimal, rounded up, so that a gap just over the limit never reads as the limit itself. */
export function formatPercent(percent: number): string {
  return `${formatNumber(Math.ceil(Math.round(percent * 1e6) / 1e5) / 10)}%`;
}

export function formatDistance(distanceM: number): string {
  return distanceM < 1000
    ? i18n.t('terms.metres', { value: distanceM })
    : i18n.t('terms.kilometres', { value: formatNumber(Math.round(distanceM / 100) / 10) });
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
}
