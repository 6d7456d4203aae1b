import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openCase } from '../support/steps';

/** Returns the box of locator's glyphs, which can be larger than that of its element. */
function measureText(locator: Locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    return { left, right, top, bottom };
  });
}

test('the progress bar names its step in one line when large text would cut its labels', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.expectStatus('Collected');
  await expect(phone.getText('Step 4 of 6')).toBeHidden();

  await phone.enlargeText();

  await phone.expectText('Step 4 of 6: Collected');
});

test('large totals stay inside their cells on a small phone with large text', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new', species: 'poultry', reportedHead: 45_000, estimatedWeightKg: 98_765.5 });
  const phone = await openPhone('dispatcher');
  await openCase(phone);

  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.enlargeText();

  const weight = phone.getText('98,765.5 kg');
  const [text, cell] = [await measureText(weight), (await weight.locator('..').boundingBox())!];
  expect(text.left).toBeGreaterThanOrEqual(cell.x);
  expect(text.right).toBeLessThanOrEqual(cell.x + cell.width);
});

test('the first date of a 30-day chart is inside its card', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('county');
  await phone.page.setViewportSize({ width: 320, height: 568 });

  await phone.choose('30 days');

  await expect(phone.getChoice(/: \d+ cases?$/)).toHaveCount(30);
  const card = phone.page.getByRole('heading', { name: 'Cases per day' }).locator('../..');
  const firstDate = await measureText(card.getByText(/^\d+ \w{3,4}( \d{4})?$/).first());
  expect(firstDate.left).toBeGreaterThan((await card.boundingBox())!.x);
});
