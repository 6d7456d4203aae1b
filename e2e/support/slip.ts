import type { Phone } from './phone';

export async function signSlip(phone: Phone) {
  await phone.press('Sign');
  const { mouse } = phone.page;
  const { x, y } = (await phone.page.getByTestId('signature-pad').boundingBox())!;
  await mouse.move(x + 50, y + 130);
  await mouse.down();
  for (let step = 0; step < 60; step++) {
    // Loops of decreasing height, which resemble handwriting in the screenshots.
    await mouse.move(x + 50 + step * 4 + 18 * Math.sin(step), y + 120 + (50 - step / 2) * Math.cos(step));
  }
  await mouse.up();
}

/** Presses a button that prints or shares the slip, and resolves to the page that the stand-in opens. */
export async function openSlipPage(phone: Phone, buttonName: string) {
  const opened = phone.page.context().waitForEvent('page');
  await phone.press(buttonName);
  const page = await opened;
  await page.waitForLoadState();
  return page;
}
