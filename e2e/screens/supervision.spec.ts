import { withConnection } from '../../dev/environment/database';
import { seedHistory } from '../../dev/seed';
import { createSimulatedVehicles } from '../../dev/seed/simulatedVehicles';
import { seedToday, seedYesterday } from '../../dev/seed/workingDays';
import { test } from '../support/fixtures';
import { inspectScreen, scrollDown } from './inspectScreen';

test('the map and playback', async ({ openPhone, api, server }) => {
  await seedYesterday(api);
  await seedToday(api);
  await createSimulatedVehicles(server.url);
  const phone = await openPhone('dispatcher');
  await phone.openTab('Map');
  await inspectScreen(phone, 'vehicle-map', 'Moving 1');
  await phone.getMap().getByRole('button', { name: '5K218' }).click();
  await inspectScreen(phone, 'vehicle-map-selected', 'Driver Chen Wei');
  await phone.press('Search and list');
  await inspectScreen(phone, 'vehicle-list', 'Driver Sun Hao');
  await phone.press(/5K218/);
  await phone.press('Playback');
  await phone.press(/^Dates:/);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^\d+ \w+/, disabled: false })
    .nth(-2)
    .click();
  await inspectScreen(phone, 'date-range', 'Tap the first day');
  await phone.press('Confirm');
  await phone.expectText('Next: stop 1');
  await phone.page.getByRole('slider').click();
  await inspectScreen(phone, 'track-playback', 'Distance');
});

test('reports and the trace', async ({ openPhone, api, server }) => {
  await seedYesterday(api);
  const [disposed] = await seedToday(api);
  await withConnection(server.databaseUrl, (client) => seedHistory(client, disposed.photos.slice(0, 3)));
  const phone = await openPhone('province');
  await phone.press(/^Area:/);
  await inspectScreen(phone, 'report-scope', 'Shennongjia');
  await phone.press('Huanggang');
  await phone.press('All of Huanggang');
  await inspectScreen(phone, 'reports', 'Cases per day');
  await scrollDown(phone, 3000);
  await inspectScreen(phone, 'reports-scrolled', 'Export report');
  await phone.press('All anomalies');
  await inspectScreen(phone, 'anomalies', 'All types');
  await phone.press('Back');
  await phone.openTab('Trace');
  await inspectScreen(phone, 'trace-start', 'Follow any animal');
  await phone.search(disposed.earTags[0].tagNo);
  await inspectScreen(phone, 'trace', 'Assignment');
  await scrollDown(phone, 3000);
  await inspectScreen(phone, 'trace-scrolled', 'Flag this case');
});
