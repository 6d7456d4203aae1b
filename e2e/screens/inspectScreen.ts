import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { BUILD_DIRECTORY } from '../../dev/environment/paths';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const CONTRAST_AND_LABEL_RULES = [
  'color-contrast',
  'label',
  'button-name',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'frame-title',
  'image-alt',
  'role-img-alt',
];
const SMALL_PHONE = { width: 320, height: 568 };

/**
 * Waits for text, then scans the screen with axe. The screenshots project instead saves it to build/screenshots,
 * in English, in Chinese, and on a small phone with large text.
 */
export async function inspectScreen(phone: Phone, name: string, text: string | RegExp) {
  const { page } = phone;
  await phone.expectText(text);
  if (test.info().project.name !== 'screenshots') {
    const { violations } = await new AxeBuilder({ page }).withRules(CONTRAST_AND_LABEL_RULES).setLegacyMode().analyze();
    const actual = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
    expect.soft(actual, `accessibility violations on ${name}`).toEqual([]);
    return;
  }

  await saveScreenshot(phone, name);
  await page.evaluate(() => window.phone!.changeLanguage('zh'));
  await saveScreenshot(phone, `${name}-zh`);
  await page.evaluate(() => window.phone!.changeLanguage('en'));

  const viewport = page.viewportSize()!;
  const largeText = await phone.enlargeText();
  await page.setViewportSize(SMALL_PHONE);
  await saveScreenshot(phone, `${name}-small`);
  await largeText.evaluate((element: Element) => element.remove());
  await page.setViewportSize(viewport);
}

/** Saves the screen once it has stopped changing. */
async function saveScreenshot({ page }: Phone, name: string) {
  const options = { path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.png`), animations: 'disabled' } as const;
  let previous: Buffer | undefined;

  async function isUnchanged() {
    const current = await page.screenshot(options);
    const isSame = previous?.equals(current);
    previous = current;
    return isSame;
  }

  await expect.poll(isUnchanged, { intervals: [250] }).toBe(true);
}

export async function scrollDown(phone: Phone, pixels: number) {
  await phone.page.mouse.move(8, 400);
  await phone.page.mouse.wheel(0, pixels);
}
