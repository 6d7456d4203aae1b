import { randomUUID } from 'node:crypto';

import { findCallersFarms } from '@/domain/farms';
import { selectFarm, selectFarms } from '@/store/farms';
import type { Farm, FarmDetail, NewFarm } from '@/types/api';
import { buildFarmEditWrite, buildFarmMergeWrite } from '@/writes/kinds/farms';

import { withConnection } from '../../dev/environment/database';
import { type CaseBuilder, createCaseBuilder } from '../../dev/seed/caseBuilder';
import { TestPhone } from '../../dev/testing/phone';
import { type RealServer, SERVER_START_TIMEOUT_MS, startRealServer } from '../../dev/testing/realServer';
import { waitUntil } from '../../dev/testing/waitUntil';

const VILLAGE_ID = '421182103216';

jest.setTimeout(90_000);

let server: RealServer;
let api: CaseBuilder;
let phone: TestPhone;

beforeAll(async () => {
  server = await startRealServer();
  api = await createCaseBuilder(server.url);
}, SERVER_START_TIMEOUT_MS);
afterAll(() => server?.stop());

beforeEach(async () => {
  phone = new TestPhone(server.url);
  await phone.services.start();
  await phone.signIn('dispatcher');
});
afterEach(() => phone.kill());

const findFarm = (farmId?: string) => phone.select((state) => selectFarm(state, farmId));
const readFarm = ({ id }: Farm) => api.dispatcher.request<FarmDetail>('GET', `/farms/${id}`);
const listFarmKeys = () => [...phone.state.storage.keys()].filter((key) => key.includes('/farms/'));

async function createFarm(fields: Partial<NewFarm> = {}) {
  const body = { id: randomUUID(), regionId: VILLAGE_ID, keeperName: 'Li Guifang', phones: [], ...fields };
  const farm = await api.dispatcher.request<Farm>('POST', '/farms', body);
  await phone.userServices.farmCache.syncFarms();
  return farm;
}

function editOnServer({ id, version }: Farm, changes: object) {
  return api.dispatcher.request('PATCH', `/farms/${id}`, { version, ...changes });
}

test("a new case's farm reaches the phone with the case", async () => {
  await phone.userServices.farmCache.syncFarms();

  const { farmId } = await api.buildCase({ status: 'new', reporterName: 'Zhu Meilan' });

  await waitUntil(() => findFarm(farmId));
  expect(findFarm(farmId)?.keeperName).toBe('Zhu Meilan');
});

test('a sign-out erases the farms', async () => {
  await createFarm();

  await phone.services.session.signOut();

  expect(listFarmKeys()).toEqual([]);
});

test('an unreadable part of the farms is downloaded again', async () => {
  const farm = await createFarm();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  listFarmKeys().forEach((key) => phone.state.storage.set(key, '{'));

  await phone.restart();
  await phone.userServices.farmCache.syncFarms();

  expect(findFarm(farm.id)).toBeDefined();
});

test("an edit is sent again by itself after someone's edit of another field", async () => {
  const farm = await createFarm();
  await editOnServer(farm, { insurer: 'PICC' });

  await phone.addWrites(farm.id, buildFarmEditWrite(farm, { kind: 'commercial' }));
  await phone.drainOutbox();

  expect(findFarm(farm.id)).toMatchObject({ insurer: 'PICC', kind: 'commercial', version: 3 });
});

test("an edit conflicts with someone's edit of the same field", async () => {
  const farm = await createFarm();
  await editOnServer(farm, { insurer: 'PICC' });

  await phone.addWrites(farm.id, buildFarmEditWrite(farm, { insurer: 'CPIC' }));
  await phone.drainOutbox();

  expect(phone.listItems()).toMatchObject([{ state: 'conflict' }]);
  expect(findFarm(farm.id)?.insurer).toBe('PICC');
});

test('an edit of a farm that someone has merged conflicts', async () => {
  const [source, target] = [await createFarm(), await createFarm()];
  await api.dispatcher.request('POST', `/farms/${source.id}/merge`, { version: 1, intoFarmId: target.id });

  await phone.addWrites(source.id, buildFarmEditWrite(source, { insurer: 'CPIC' }));
  await phone.drainOutbox();

  expect(phone.listItems()).toMatchObject([{ state: 'conflict' }]);
});

test('a merge and the edit after it do not conflict with each other', async () => {
  const source = await createFarm({ phones: ['13700000001'] });
  const target = await createFarm({ phones: ['13700000002'] });

  await phone.addWrites(source.id, buildFarmMergeWrite(source, target));
  await phone.addWrites(target.id, buildFarmEditWrite(findFarm(source.id)!, { phones: ['13700000001'] }));
  await phone.drainOutbox();

  expect(await readFarm(source)).toMatchObject({ id: target.id, phones: ['13700000001'] });
});

// Every later phone would download these farms too, so this test is the last.
test('20,000 farms are stored in small values, and are there after a restart without signal', async () => {
  await withConnection(server.databaseUrl, (client) =>
    client.query(
      `INSERT INTO farms (county_id, region_id, keeper_name, phones, lat, lng)
       SELECT '421182', $1, '王建国', ARRAY[(13900000000 + n)::text], 30.123456, 115.123456 FROM generate_series(1, 20000) n`,
      [VILLAGE_ID],
    ),
  );
  await phone.userServices.farmCache.syncFarms();
  await server.stop();

  await phone.restart();

  await waitUntil(() => phone.select(selectFarms).length >= 20_000);
  const caller = { reporterPhone: '13900012345', reporterName: '', regionId: '' };
  expect(findCallersFarms(phone.select(selectFarms), caller)).toMatchObject([{ phones: ['13900012345'] }]);
  expect(Math.max(...listFarmKeys().map((key) => phone.state.storage.get(key)!.length))).toBeLessThan(100_000);
});
