import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  headSchema,
  measurementSchema,
  optionalTextSchema,
  pinSchema,
  speciesSchema,
  timeSchema,
} from '@/domain/fieldSchemas';
import { formatPhone } from '@/domain/phone';
import { usePhoneSchema } from '@/screens/shared/usePhoneSchema';
import type { Case, CaseOrigin } from '@/types/api';

export const ORIGINS = ['farm', 'ownerless', 'cull'] as const satisfies CaseOrigin[];

const caseFormSchema = z.object({
  origin: z.enum(ORIGINS),
  /** The farm that the form was filled in from, or the empty string. */
  farmId: z.string(),
  reporterPhone: z.string(),
  sourceCallAt: timeSchema,
  reporterName: optionalTextSchema,
  regionId: z.string().min(1, 'villageRequired'),
  pin: pinSchema,
  species: speciesSchema,
  reportedHead: headSchema,
  estimatedWeightKg: measurementSchema,
  isEpidemicSuspected: z.boolean(),
  isBroughtInByKeeper: z.boolean(),
});

export type CaseFormInput = z.input<typeof caseFormSchema>;
export type CaseFormOutput = z.output<typeof caseFormSchema>;
/** The fields that a farm's form shares. */
export type LocationValues = Pick<CaseFormInput, 'regionId' | 'pin'>;
export type LocationControl = Control<LocationValues>;
export type CaseFormControl = Control<CaseFormInput, unknown, CaseFormOutput>;

export function useCaseFormSchema(draftKey: string, record?: Case): z.ZodType<CaseFormOutput, CaseFormInput> {
  return caseFormSchema
    .extend({ reporterPhone: usePhoneSchema(draftKey, 'reporterPhone', record?.reporterPhone) })
    .refine(({ origin, reporterName }) => origin === 'ownerless' || reporterName !== '', {
      path: ['reporterName'],
      message: 'required',
      // By default zod skips this while another field is invalid.
      when: () => true,
    });
}

export function toCaseFormInput(record: Case): CaseFormInput {
  return {
    origin: record.origin ?? 'farm',
    farmId: '',
    reporterPhone: formatPhone(record.reporterPhone),
    sourceCallAt: record.sourceCallAt,
    reporterName: record.reporterName,
    regionId: record.regionId,
    pin: { lat: record.lat, lng: record.lng },
    species: record.species,
    reportedHead: String(record.reportedHead),
    estimatedWeightKg: String(record.estimatedWeightKg),
    isEpidemicSuspected: record.isEpidemicSuspected ?? false,
    isBroughtInByKeeper: record.isBroughtInByKeeper ?? false,
  };
}
