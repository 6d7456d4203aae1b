import { test } from '../support/fixtures';
import { openCase } from '../support/steps';
import { HUDA_VILLAGE_ID } from '../support/testData';
import { inspectScreen } from './inspectScreen';

test('two alerts at once', async ({ openPhone, api }) => {
  const { id, version, lat, lng } = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.expectStatus('On site');
  await api.dispatcher.request('PATCH', `/cases/${id}`, { version, lat: lat + 0.01, lng });
  await api.buildCase({ status: 'assigned', regionId: HUDA_VILLAGE_ID });
  await phone.expectText('New case assigned');
  // No alert expires in the background, so both last through the screenshots.
  await phone.setState({ isInForeground: false });

  await inspectScreen(phone, 'alerts', 'The farm’s pin has moved');
});
