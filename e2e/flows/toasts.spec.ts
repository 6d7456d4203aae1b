import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openCase, transitionAsDispatcher } from '../support/steps';
import { HUDA_VILLAGE_ID } from '../support/testData';

async function expectToastAbove(phone: Phone, title: string, control: Locator) {
  const toast = phone.getToast(title);
  await toast.hover();
  const [toastBox, controlBox] = [(await toast.boundingBox())!, (await control.boundingBox())!];
  expect(toastBox.y + toastBox.height).toBeLessThan(controlBox.y);
}

test('two assignments at once show a toast each', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  await api.buildCase({ status: 'assigned', regionId: HUDA_VILLAGE_ID });

  const phone = await openPhone('collector');

  await expect(phone.getToast('New case assigned')).toHaveCount(2);
});

test('the toast of a cancellation opens the case', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await phone.expectText('Yangxigang village');

  await transitionAsDispatcher(api, record, { toStatus: 'cancelled', reason: 'Reported twice' });
  await phone.getToast('Case cancelled').click();

  await expect(phone.getButton('Case code')).toBeVisible();
});

test('a toast is centred, and above the list’s add button', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });

  const phone = await openPhone('collector');

  await expectToastAbove(phone, 'New case assigned', phone.getButton('New case'));
  const { x, width } = (await phone.getToast('New case assigned').locator('..').boundingBox())!;
  expect(x + width / 2).toBeCloseTo(phone.page.viewportSize()!.width / 2, 0);
});

test('a toast is above the scanner’s main button', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);

  await api.buildCase({ status: 'assigned', regionId: HUDA_VILLAGE_ID });

  await expectToastAbove(phone, 'New case assigned', phone.getButton(/^(Next|Done)/));
});

test('a toast is above the map’s buttons', async ({ openPhone, api }) => {
  const phone = await openPhone('collector');
  await phone.openTab('Map');

  await api.buildCase({ status: 'assigned' });

  await expectToastAbove(phone, 'New case assigned', phone.getButton('Show all vehicles'));
});
