import { selectReference } from '@/store/reference';
import { selectCountyRegions, selectRegionTree } from '@/store/regions';

import { VILLAGE } from '../../dev/stand-ins/api/organisation';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
  await waitUntil(() => scenario.phone.select(selectCountyRegions) && scenario.phone.select(selectReference).settings);
});
afterEach(() => scenario.stop());

test('villages and vehicles are there after a restart without a server', async () => {
  const { api, phone } = scenario;
  api.setReachable(false);

  await phone.restart();

  expect(phone.select(selectRegionTree).villagesById.has(VILLAGE.id)).toBe(true);
  expect(phone.select(selectReference).vehicles).not.toEqual([]);
});

test('unchanged regions are kept and not downloaded again', async () => {
  const { phone, listStatuses } = scenario;
  const expected = phone.select(selectCountyRegions);

  await phone.userServices.referenceCache.refreshRegions();

  expect(listStatuses('GET /regions')).toEqual([200, 304]);
  expect(phone.select(selectCountyRegions)).toBe(expected);
});

test('a refresh that failed is repeated after the next sync', async () => {
  const { api, phone, listStatuses } = scenario;
  api.addFault('serverError', { route: 'GET /regions' });
  await phone.restart();

  await waitUntil(() => {
    phone.emitSystemEvent('networkChange');
    return listStatuses('GET /regions').length >= 3;
  });

  expect(listStatuses('GET /regions')).toEqual([200, 500, 304]);
});

test('a write that is lost again and again causes no refresh', async () => {
  const { api, phone, seedCase, listStatuses } = scenario;
  const { id } = await seedCase('on_site');
  api.addFault('lostRequest', { count: 3 });

  await phone.takePhoto(id, 'site');
  await phone.drainOutbox();

  expect(listStatuses('GET /regions')).toEqual([200]);
});
