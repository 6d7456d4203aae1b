import path from 'node:path';

import { BUILD_DIRECTORY } from '../../dev/environment/paths';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';

/** Saves the screen as build/screenshots/NAME.png once text is on it and it has stopped changing. */
export async function captureScreen(phone: Phone, name: string, text: string | RegExp) {
  await phone.expectText(text);
  const options = { path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.png`), animations: 'disabled' } as const;
  let previous: Buffer | undefined;

  async function isUnchanged() {
    const current = await phone.page.screenshot(options);
    const isSame = previous?.equals(current);
    previous = current;
    return isSame;
  }

  await expect.poll(isUnchanged, { intervals: [500] }).toBe(true);
}

export async function scrollDown(phone: Phone, pixels: number) {
  await phone.page.mouse.move(8, 400);
  await phone.page.mouse.wheel(0, pixels);
}
