import { z } from 'zod';

import { SPECIES } from './caseFacts';
import { lacksAreaCode, normalizePhone } from './phone';

// Each schema takes a field as it was typed. An error's message is a key of the "validation" translations.
// The limits are those of openapi.yaml.

export const MAX_QUANTITY = 100_000;
const MAX_SHORT_TEXT_LENGTH = 60;
export const MAX_LONG_TEXT_LENGTH = 500;
const MAX_HERD_SIZE_DIGIT_COUNT = 8;
const MIN_MEASUREMENT = 0.1;

export const optionalTextSchema = z.string().trim().max(MAX_SHORT_TEXT_LENGTH, 'textTooLong');
export const shortTextSchema = optionalTextSchema.min(1, 'required');
export const notesSchema = z.string().trim().max(MAX_LONG_TEXT_LENGTH, 'textTooLong');
export const reasonSchema = notesSchema.min(1, 'reasonRequired');

/** A landline needs its area code, unless it is one of earlierPhones, which the form did not get from its user just now. */
export function buildPhoneSchema(earlierPhones: readonly string[]): z.ZodType<string, string> {
  const isComplete = (phone: string): boolean =>
    !lacksAreaCode(phone) || earlierPhones.some((earlier) => normalizePhone(earlier) === phone);
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform(normalizePhone)
    .pipe(z.string('invalidPhone').refine(isComplete, 'areaCodeRequired'));
}

const numberSchema = z
  .string()
  // A Chinese keyboard types its full stop for the decimal point.
  .transform((text) => text.normalize('NFKC').replace('。', '.').trim())
  .pipe(
    z
      .string()
      .min(1, 'required')
      .regex(/^[^,]*$/, 'commaInNumber')
      .regex(/^-?(\d+\.?\d*|\.\d+)$/, 'notANumber')
      .regex(/^[^.]*(\.\d{0,2})?$/, 'tooManyDecimals'),
  )
  .transform(Number)
  .pipe(z.number().positive('notPositive').max(MAX_QUANTITY, 'numberTooLarge'));

export const headSchema = numberSchema.pipe(z.int('notWholeNumber'));

/** A flock can be far larger than any one report. A field that is left empty has no value. */
export const herdSizeSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').trim())
  .pipe(z.string().regex(/^\d*$/, 'notANumber').max(MAX_HERD_SIZE_DIGIT_COUNT, 'textTooLong'))
  .transform((digits) => Number(digits) || undefined);

/** A weight or an area. */
export const measurementSchema = numberSchema.pipe(z.number().min(MIN_MEASUREMENT, 'numberTooSmall'));

/** A choice among values that starts empty. */
export function buildChoiceSchema<const Values extends readonly [string, ...string[]]>(
  values: Values,
): z.ZodType<Values[number], string> {
  return z.string().pipe(z.enum(values, 'choiceRequired'));
}

export const speciesSchema = buildChoiceSchema(SPECIES);

/** An RFC 3339 time, or the empty string for the moment of saving. */
export const timeSchema = z.string();

export const pinSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .nullable()
  .pipe(z.object({ lat: z.number(), lng: z.number() }, 'pinRequired'));
