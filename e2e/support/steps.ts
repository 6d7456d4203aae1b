import { getDayStart, toBusinessDate } from '@/domain/dateRange';
import { formatDate } from '@/format/timeText';
import type { Case, CaseList } from '@/types/api';

import type { CaseBuilder } from '../../dev/seed/caseBuilder';
import { expect } from './fixtures';
import type { Phone } from './phone';
import { TAG_NOS, VILLAGE } from './testData';

export function readCase(api: CaseBuilder, caseId: string) {
  return api.dispatcher.request<Case>('GET', `/cases/${caseId}`);
}

export async function listCases(api: CaseBuilder) {
  return (await api.dispatcher.request<CaseList>('GET', '/cases')).items;
}

export function transitionAsDispatcher(api: CaseBuilder, record: Case, transition: object) {
  const body = { version: record.version, at: new Date().toISOString(), ...transition };
  return api.dispatcher.request<Case>('POST', `/cases/${record.id}/transition`, body);
}

export async function openCase(phone: Phone) {
  await phone.press(/Yangxigang village/);
}

export async function pickVillage(phone: Phone, searchText: string, name: RegExp) {
  await phone.press(/^Village:/);
  await phone.search(searchText);
  await phone.press(name);
}

/** Fills New case for three pigs, with the pin at the phone's position. */
export async function fillNewCase(phone: Phone) {
  await phone.press('New case');
  await phone.fill('Caller phone', '139 7172 4406');
  await phone.fill('Reporter name', 'Hu Guoqing');
  await pickVillage(phone, 'yangxigang', VILLAGE);
  await phone.press('Use my location');
  await phone.expectText(/° N/);
  await phone.fill('Head count', '3');
  await phone.fill('Estimated weight', '300');
}

export async function takeInspectionPhotos(phone: Phone) {
  await phone.press('Take photo');
  await phone.press('Capture');
  await phone.expectText('Show the pen or yard');
  await expect(phone.getButton('Capture')).toHaveAttribute('aria-busy', 'false');
  await phone.press('Capture');
  await expect(phone.getButton('Capture')).toBeHidden();
}

export async function fillInspection(phone: Phone) {
  await phone.press(/^Inspect:/);
  await phone.fill('Total weight', '285');
  await phone.choose('Disease');
  await takeInspectionPhotos(phone);
}

async function scanTags(phone: Phone, tagNos: string[]) {
  await phone.expectText('0 of 3');
  for (const [index, tagNo] of tagNos.entries()) {
    await phone.scanCode(tagNo);
    await phone.expectText(`${index + 1} of 3`);
  }
  await phone.press('Next: disinfection');
}

export async function disinfectSite(phone: Phone) {
  await phone.choose('Glutaraldehyde 2%');
  await phone.fill('Area', '60');
  await phone.press('Add Disinfection photo');
  await phone.press('Capture');
  await expect(phone.getButton('Retake')).toBeVisible();
  await phone.press('Save disinfection');
}

/** From an assigned three-pig case on the screen to Collected. */
export async function collectLoad(phone: Phone, tagNos = TAG_NOS) {
  await phone.press('Arrive');
  await fillInspection(phone);
  await phone.press('Save inspection');
  await scanTags(phone, tagNos);
  await disinfectSite(phone);
  await phone.expectText('4 of 4 done');
  await phone.press('Collect');
  await phone.expectStatus('Collected');
}

export async function deliverLoad(phone: Phone) {
  await phone.press('Deliver');
  await phone.press(/^Deliver \d case/);
  await phone.expectStatus('Delivered');
}

export async function confirmReceipt(phone: Phone, weightKg: string) {
  await phone.fill('Received weight', weightKg);
  await phone.choose('Rendering');
  await phone.press('Confirm disposal');
  await phone.press('Confirm');
  await phone.expectText('Disposed today');
  await phone.waitUntilSynced();
}

/** Taps a day in the calendar, after turning back to its month. */
export async function pressDay(phone: Phone, daysAgo: number) {
  const name = formatDate(getDayStart(toBusinessDate(Date.now() - daysAgo * 86_400_000)), Date.now());
  await expect(phone.getButton('Decrease Month')).toBeVisible();
  if (!(await phone.getButton(name).isVisible())) await phone.press('Decrease Month');
  await phone.press(name);
}

/** In Playback, chooses the dayCount days before today. */
export async function choosePastDays(phone: Phone, dayCount: number) {
  await phone.press(/^Dates:/);
  await pressDay(phone, 1);
  if (dayCount > 1) await pressDay(phone, dayCount);
  await phone.press('Confirm');
}
