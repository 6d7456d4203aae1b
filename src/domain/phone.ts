import { foldText } from './text';

// A number's normal form is its digits as they are dialled within China, and then any extension after a comma, at which
// a dialler pauses.

const CHINA_PREFIX = /^(?:\+86|0086)0?|^86(?=1[3-9]\d{9}$)/;
const AREA_CODE = /^0(?:10|2\d|[3-9]\d\d)/;
const MOBILE_NUMBER = /^1[3-9]\d{9}$/;
/** The emergency numbers, the government's and the insurers' hotlines, and the 400 and 800 numbers. */
const HOTLINE_NUMBER = /^(0(10|2\d|[3-9]\d\d))?(11[09]|12[02]|(12|9[56])\d{3})$|^[48]00\d{7}$/;
const LOCAL_NUMBER = /^[2-9]\d{6,7}$/;
/** The area code is optional, because earlier releases stored and queued numbers without one. */
const LANDLINE_NUMBER = /^(0[1-9]\d{1,2})?[2-9]\d{6,7}$/;
/** Only after a number of exactly these lengths is a further group of digits an extension. */
const SWITCHBOARD_NUMBER = /^(0(10|2\d)[2-9]\d{7}|(0[3-9]\d\d)?[2-9]\d{6,7})$/;
const LAST_DIGIT_GROUP = /^(.+?)(?:[ (,;:=#]|转|分机号?|ext\.?|x)+(\d{1,6})[) ]*$/i;

/** Returns the normal form of a mobile, landline or hotline number, or undefined for other text. */
export function normalizePhone(text: string): string | undefined {
  const folded = foldText(text);
  const digits = getDomesticDigits(folded);
  if (isMobilePhone(digits) || isHotline(digits)) return digits;
  const [, mainText = '', extension] = LAST_DIGIT_GROUP.exec(folded) ?? [];
  const mainNumber = getDomesticDigits(mainText);
  if (SWITCHBOARD_NUMBER.test(mainNumber)) return `${mainNumber},${extension}`;
  return LANDLINE_NUMBER.test(digits) ? digits : undefined;
}

function getDomesticDigits(foldedText: string): string {
  const compact = foldedText.replace(/[ ().]/g, '');
  const digits = compact.replace(CHINA_PREFIX, '');
  // The international form leaves out the 0 of the area code.
  return digits === compact || isMobilePhone(digits) ? digits : `0${digits}`;
}

// The functions below take a number in its normal form.

export function isMobilePhone(phone: string): boolean {
  return MOBILE_NUMBER.test(phone);
}

export function isHotline(phone: string): boolean {
  return HOTLINE_NUMBER.test(phone);
}

function removeExtension(phone: string): string {
  return phone.replace(/,\d+$/, '');
}

/** Returns the digits that a number has with and without its area code and its extension. */
export function getPhoneSuffix(phone: string): string {
  return removeExtension(phone).slice(-7);
}

export function lacksAreaCode(phone: string): boolean {
  return LOCAL_NUMBER.test(removeExtension(phone));
}

/** Returns a landline number without its area code, or undefined if phone is no landline with one. */
export function getLocalNumber(phone: string): string | undefined {
  const localNumber = phone.replace(AREA_CODE, '');
  return localNumber !== phone && LOCAL_NUMBER.test(localNumber) ? localNumber : undefined;
}

/** Reports whether two numbers can be one caller's, whatever their extensions. A hotline passes on everyone's calls. */
export function isSameCaller(firstPhone: string, secondPhone: string): boolean {
  const [first, second] = [removeExtension(firstPhone), removeExtension(secondPhone)];
  return (
    !isHotline(first) && (first === second || getLocalNumber(first) === second || getLocalNumber(second) === first)
  );
}

/** "139 0000 1234" or "0713 6221234-801", which normalizePhone reads back. */
export function formatPhone(phone: string): string {
  if (isMobilePhone(phone)) return phone.replace(/^(\d{3})(\d{4})/, '$1 $2 ');
  return phone.replace(AREA_CODE, '$& ').replace(',', '-');
}
