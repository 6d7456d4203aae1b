import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  headSchema,
  measurementSchema,
  pinSchema,
  shortTextSchema,
  speciesSchema,
  timeSchema,
} from '@/domain/fieldSchemas';
import { formatPhone } from '@/domain/phone';
import { usePhoneSchema } from '@/screens/shared/usePhoneSchema';
import type { Case } from '@/types/api';

const caseFormSchema = z.object({
  reporterPhone: z.string(),
  sourceCallAt: timeSchema,
  reporterName: shortTextSchema,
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
export type CaseFormControl = Control<CaseFormInput, unknown, CaseFormOutput>;

export function useCaseFormSchema(draftKey: string, record?: Case): z.ZodType<CaseFormOutput, CaseFormInput> {
  return caseFormSchema.extend({ reporterPhone: usePhoneSchema(draftKey, 'reporterPhone', record?.reporterPhone) });
}

export function toCaseFormInput(record: Case): CaseFormInput {
  return {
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
