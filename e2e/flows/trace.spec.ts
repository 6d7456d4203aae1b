import { expect, test } from '../support/fixtures';
import { openCase } from '../support/steps';
import { attemptTagReuse, buildTripOnTwoVehicles } from '../support/trip';

const FIRST_PLATE = '鄂J·5K218';

test('after Change vehicle, Playback opens on the first vehicle’s own leg', async ({ openPhone, api }) => {
  const { caseNo } = await buildTripOnTwoVehicles(api);
  const phone = await openPhone('county');
  await phone.openTab('Trace');
  await phone.search(caseNo);
  await phone.expectText(new RegExp(`^Chen Wei · ${FIRST_PLATE}$`));

  await phone.press(`Playback of ${FIRST_PLATE}`);

  await expect(phone.getButton(new RegExp(`^Vehicle: ${FIRST_PLATE}`))).toBeVisible();
  await expect(phone.page.getByRole('slider')).toBeVisible();
});

test('searching a tag shows the refused attempt to reuse it, which leads to its case', async ({ openPhone, api }) => {
  const holder = await api.buildCase({ status: 'collected' });
  const { caseNo } = await attemptTagReuse(api, holder);
  const phone = await openPhone('county');
  await phone.openTab('Trace');
  await phone.search(holder.earTags[0]!.tagNo);

  await phone.press(new RegExp(`Tried on case ${caseNo}`));

  await phone.expectText(`was refused: it is on case ${holder.caseNo}`);
});

test('a case number without dashes or zeros is found offline', async ({ openPhone, api }) => {
  const { caseNo } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('dispatcher');
  await phone.expectText('Yangxigang village');
  await phone.goOffline();
  await phone.openTab('Trace');

  await phone.search(caseNo.replace(/-0*/g, ' '));

  await phone.expectText(caseNo);
});

test('a recent search is offered after a restart, and opens its trace', async ({ openPhone, api }) => {
  const { caseNo } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('county');
  await phone.openTab('Trace');
  await phone.search(caseNo);
  await phone.expectText('Assignment');
  await phone.restartApp();
  await phone.openTab('Trace');

  await phone.press(new RegExp(`^${caseNo}`));

  await phone.expectText('Assignment');
});

test('the timeline keeps the first name of the call during an offline edit', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.goOffline();
  await phone.press('Edit case');
  await phone.fill('Reporter name', 'Hu Guoqing');

  await phone.press(/^Save/);

  await phone.expectText(/^Hu Guoqing$/);
  await phone.expectText('Call from Wang Jianguo');
});

test('the case shows when evidence that was dated hours earlier reached the server', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', ageMinutes: 600 });
  const phone = await openPhone('dispatcher');

  await openCase(phone);

  // Four events, the inspection, the photos, three tags and the disinfection.
  await expect(phone.page.getByText(/^Reached the server/)).toHaveCount(10);
});
