import { z } from 'zod';

import { SPECIES } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import {
  buildPhoneSchema,
  herdSizeSchema,
  optionalTextSchema,
  pinSchema,
  shortTextSchema,
} from '@/domain/fieldSchemas';
import { formatPhone, isHotline } from '@/domain/phone';
import type { Farm, FarmEdit, Species } from '@/types/api';

export const FARM_KINDS = ['household', 'commercial'] as const satisfies Farm['kind'][];

const farmFormSchema = z.object({
  keeperName: shortTextSchema,
  phones: z.array(z.string()),
  regionId: z.string().min(1, 'villageRequired'),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  kind: z.enum(FARM_KINDS),
  herdSizes: z.record(z.enum(SPECIES), herdSizeSchema),
  registrationNo: optionalTextSchema,
  insurer: optionalTextSchema,
  policyNo: optionalTextSchema,
});

export type FarmFormInput = z.input<typeof farmFormSchema>;
export type FarmFormOutput = z.output<typeof farmFormSchema>;

/** A phone field that is left empty removes its number. */
export function buildFarmFormSchema(farm: Farm): z.ZodType<FarmFormOutput, FarmFormInput> {
  const phoneSchema = buildPhoneSchema(farm.phones).refine((phone) => !isHotline(phone), 'hotlineNotOwn');
  const optionalPhoneSchema = z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(phoneSchema.optional());
  return farmFormSchema.extend({
    // Another village removes the pin, and the server would keep the old one.
    pin: getPosition(farm) ? pinSchema : farmFormSchema.shape.pin,
    phones: z.array(optionalPhoneSchema).transform((phones) => [...new Set(phones.flatMap((phone) => phone ?? []))]),
  });
}

export function toFarmFormInput(farm: Farm): FarmFormInput {
  const { keeperName, regionId, kind, registrationNo = '', insurer = '', policyNo = '' } = farm;
  const herdEntries = SPECIES.map((species) => [species, String(farm.herdSizes?.[species] ?? '')]);
  return {
    keeperName,
    phones: farm.phones.length > 0 ? farm.phones.map(formatPhone) : [''],
    regionId,
    pin: getPosition(farm) ?? null,
    kind,
    herdSizes: Object.fromEntries(herdEntries) as Record<Species, string>,
    registrationNo,
    insurer,
    policyNo,
  };
}

/** Returns the edit's body for the fields that the user changed. */
export function toFarmChanges({ pin, ...changes }: Partial<FarmFormOutput>): Omit<FarmEdit, 'version'> {
  return { ...changes, ...pin };
}
