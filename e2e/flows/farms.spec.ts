import { reportTenTimes } from '../support/farms';
import { expect, test } from '../support/fixtures';
import { listCases, openCase, pickVillage } from '../support/steps';
import { VILLAGE } from '../support/testData';

test("one farm's ten reports, under three spellings and two phones, are merged and totalled", async ({
  openPhone,
  api,
}) => {
  await reportTenTimes(api);
  const dispatcher = await openPhone('dispatcher');
  await openCase(dispatcher);
  await dispatcher.press(/^Wang Jianguo/);

  await dispatcher.press(/^Merge Wang/);
  await dispatcher.doubleTap('Merge');
  await dispatcher.expectText('10 cases');

  const supervisor = await openPhone('province');
  await supervisor.openTab('Trace');
  await supervisor.choose('Farms');
  for (const searchText of ['王建国', '13871930002']) {
    await supervisor.search('nobody');
    await supervisor.expectText('No farm matches');
    await supervisor.search(searchText);
    await expect(supervisor.getButton(/^Wang Jianguo/)).toHaveCount(1);
  }
  await supervisor.press(/^Wang Jianguo/);
  await supervisor.expectText('Pig × 30');
  const download = supervisor.page.waitForEvent('download');
  await supervisor.press('Export history');
  expect((await download).suggestedFilename()).toBe('Farm history Wang Jianguo.xlsx');
});

test("the caller's number fills the form without signal, and the case joins their farm", async ({ openPhone, api }) => {
  const { farmId } = await api.buildCase({ status: 'cancelled', reporterName: 'Wang Jianguo' });
  const phone = await openPhone('dispatcher');
  await phone.page.waitForFunction((id) => window.phone!.store.getState().farms[id], farmId!);
  await phone.goOffline();
  await phone.press('New case');

  await phone.fill('Caller phone', '138 7193 2057');
  await phone.press('Use');
  await phone.fill('Caller phone', '139 7172 4406');
  await phone.fill('Estimated weight', '90');
  await phone.press('Save case');
  await phone.goOnline();

  await expect.poll(() => listCases(api)).toMatchObject([{ farmId, reporterName: 'Wang Jianguo' }, { farmId }]);
});

test("an offline edit of a farm survives Back, and is applied over a colleague's", async ({ openPhone, api }) => {
  const { farmId } = await api.buildCase({ status: 'new', reporterName: 'Wang Jianguo' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press(/^Wang Jianguo/);
  await phone.press('Edit farm');
  await phone.goOffline();
  await phone.fill('Insurer', 'PICC');
  await phone.press('Back');
  await phone.press('Edit farm');
  await phone.press('Continue');
  await phone.press('Save changes');
  await api.dispatcher.request('PATCH', `/farms/${farmId}`, { version: 1, insurer: 'CPIC', policyNo: 'P-77' });

  await phone.goOnline();
  await phone.press(/was not sent/);
  await phone.press('Review');
  await phone.press('Apply my change');

  await expect
    .poll(() => api.dispatcher.request('GET', `/farms/${farmId}`))
    .toMatchObject({ insurer: 'PICC', policyNo: 'P-77' });
});

test('carcasses in a river are logged from the hotline, without a keeper', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.choose('Ownerless');
  await phone.fill('Finder’s phone or hotline', '12345');
  await pickVillage(phone, 'yangxigang', VILLAGE);
  await phone.press('Use my location');
  await phone.expectText(/° N/);
  await phone.fill('Estimated weight', '80');

  await phone.press('Save case');

  await phone.expectText('Unnamed finder');
  await expect.poll(() => listCases(api)).toMatchObject([{ origin: 'ownerless', reporterName: '' }]);
  expect(await api.dispatcher.request('GET', '/farms')).toEqual({ items: [] });
});

test('a farm that shares neither a phone nor a name is found and merged without signal', async ({ openPhone, api }) => {
  const other = await api.buildCase({ status: 'cancelled', reporterName: 'Li Xiuying', reporterPhone: '13971724406' });
  const { farmId } = await api.buildCase({ status: 'new', reporterName: 'Wang Jianguo', ageMinutes: 1 });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.page.waitForFunction((id) => window.phone!.store.getState().farms[id], other.farmId!);
  await phone.goOffline();
  await phone.press(/^Wang Jianguo/);

  await phone.press('Merge with another farm');
  await phone.search('xiuying');
  await phone.press(/^Li Xiuying/);
  await phone.press('Merge');
  await phone.goOnline();

  await expect.poll(() => listCases(api)).toMatchObject([{ farmId }, { farmId }]);
});
