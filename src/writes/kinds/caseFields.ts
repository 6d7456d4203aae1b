import type { FieldName, FieldValues } from '@/format/fieldText';
import type { Case } from '@/types/api';

import { pickFields } from './records';

const REPORT_FIELDS = [
  'species',
  'reportedHead',
  'estimatedWeightKg',
  'origin',
  'reporterName',
  'reporterPhone',
  'sourceCallPhone',
  'sourceCallAt',
  'regionId',
  'lat',
  'isEpidemicSuspected',
  'isBroughtInByKeeper',
] as const satisfies FieldName[];

/** The fields that say who has the case and how far it is. */
export const PROGRESS_FIELDS = ['toStatus', 'collectorId', 'vehicleId'] as const satisfies FieldName[];

/** The fields whose change raises a case's version. */
export const CASE_FIELDS = [...PROGRESS_FIELDS, ...REPORT_FIELDS];

/** Returns the values of CASE_FIELDS, with the names that belong to their ids. */
export function getCaseValues(record: Case): FieldValues {
  const names = ['village', 'township', 'lng', 'collectorName', 'vehiclePlate'] as const;
  return { ...pickFields(record, [...CASE_FIELDS, ...names]), toStatus: record.status };
}
