import { compactText } from './text';

const CHINA_PREFIX = /^(?:\+86|0086)0?|^86(?=1[3-9]\d{9}$)/;
const MOBILE_NUMBER = /^1[3-9]\d{9}$/;
const LANDLINE_NUMBER = /^(0[1-9]\d{1,2})?[2-9]\d{6,7}$/;

/** Returns the digits of a mobile or landline number as it is dialled within China, or undefined for other text. */
export function normalizePhone(text: string): string | undefined {
  const compact = compactText(text).replace(/[().]/g, '');
  const digits = compact.replace(CHINA_PREFIX, '');
  if (MOBILE_NUMBER.test(digits)) return digits;
  // The international form leaves out the 0 of the area code.
  const landline = digits === compact ? digits : `0${digits}`;
  return LANDLINE_NUMBER.test(landline) ? landline : undefined;
}

/** Groups the digits of a normalized number for reading. */
export function formatPhone(digits: string): string {
  if (MOBILE_NUMBER.test(digits)) return digits.replace(/^(\d{3})(\d{4})/, '$1 $2 ');
  return digits.replace(/^(0[12]\d|0\d{3})/, '$1 ');
}
