import { getPosition } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import { areSameGroups } from '@/domain/sizeClasses';
import { i18n } from '@/i18n';
import { terms } from '@/i18n/sections';
import type {
  Case,
  CaseOrigin,
  CaseStatus,
  DisinfectionMethod,
  DisinfectionPlace,
  DisposalMethod,
  Farm,
  SizeGroup,
  Species,
} from '@/types/api';

import { formatCause, formatVillageWithTownship } from './caseText';
import { formatHerdSizes, formatPhones } from './farmText';
import { formatArea, formatCoordinates, formatWeight } from './numberText';
import { formatGroups } from './sizeText';
import { formatDayAndTime } from './timeText';

export type FieldName = keyof typeof terms.en.field;

const TIME_FIELDS: FieldName[] = ['sourceCallAt', 'at', 'arrivedAt', 'disposedAt'];

export function isFieldName(name: string | undefined): name is FieldName {
  return name !== undefined && name in terms.en.field;
}

/** The fields of a case, a record or a write, by their API names, with the names that belong to its ids. */
export type FieldValues = Partial<Record<FieldName, unknown>> & { groups?: SizeGroup[] } & Partial<
    Pick<Case, 'village' | 'township' | 'lat' | 'lng' | 'collectorName' | 'vehiclePlate' | 'plantName'>
  >;

/** Reports whether a field has one value in both. An absent value equals an empty one, and a time has many spellings. */
export function isSameField(field: FieldName, first: FieldValues, second: FieldValues): boolean {
  const [firstValue, secondValue] = [first[field] || undefined, second[field] || undefined];
  if (field === 'groups') return areSameGroups(first.groups, second.groups);
  if (field === 'lat') return firstValue === secondValue && first.lng === second.lng;
  if (field === 'phones' || field === 'herdSizes')
    return formatField(field, first, 0) === formatField(field, second, 0);
  // A case that an earlier release cached or queued has no origin.
  if (field === 'origin') return (firstValue ?? 'farm') === (secondValue ?? 'farm');
  if (firstValue === secondValue) return true;
  return TIME_FIELDS.includes(field) && Date.parse(String(firstValue)) === Date.parse(String(secondValue));
}

/** Returns one field of values as the user reads it, or undefined if it has no value to show. */
export function formatField(field: FieldName, values: FieldValues, now: number): string | undefined {
  const value = values[field];
  if (value === undefined || value === null || value === '') return undefined;

  if (TIME_FIELDS.includes(field)) return formatDayAndTime(String(value), now);
  switch (field) {
    case 'regionId':
      return values.village && formatVillageWithTownship({ village: values.village, township: values.township });
    case 'lat': {
      const position = getPosition(values);
      return position && formatCoordinates(position);
    }
    case 'collectorId':
      return values.collectorName;
    case 'vehicleId':
      return values.vehiclePlate;
    case 'plantId':
      return values.plantName;
    case 'photoId':
      return undefined;
    case 'reporterPhone':
    case 'sourceCallPhone':
      return formatPhone(String(value));
    case 'estimatedWeightKg':
    case 'weightKg':
    case 'receivedWeightKg':
      return typeof value === 'number' ? formatWeight(value) : String(value);
    case 'groups':
      return formatGroups(values.groups);
    case 'areaM2':
      return typeof value === 'number' ? formatArea(value) : String(value);
    case 'tagNo':
      return formatEarTag(String(value));
    case 'isEpidemicSuspected':
    case 'isBroughtInByKeeper':
      return i18n.t(value ? 'common.yes' : 'common.no');
    case 'cause':
      return formatCause(String(value));
    case 'species':
      return i18n.t(`terms.species.${value as Species}`);
    case 'phones':
      return formatPhones(value as Farm['phones']);
    case 'herdSizes':
      return formatHerdSizes(value as Farm['herdSizes']);
    case 'kind':
      return i18n.t(`farms.kind.${value as Farm['kind']}`);
    case 'origin':
      return i18n.t(`terms.origin.${value as CaseOrigin}`);
    case 'toStatus':
      return i18n.t(`terms.status.${value as CaseStatus}`);
    case 'place':
      return i18n.t(`terms.place.${value as DisinfectionPlace}`);
    case 'method':
      return i18n.t(`terms.disinfectionMethod.${value as DisinfectionMethod}`);
    case 'disposalMethod':
      return i18n.t(`terms.disposalMethod.${value as DisposalMethod}`);
    default:
      return String(value);
  }
}
