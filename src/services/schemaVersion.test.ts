import type { Case } from '@/types/api';

import { createCaseBuilder } from '../../dev/seed/caseBuilder';
import { TestPhone } from '../../dev/testing/phone';
import { type RealServer, SERVER_START_TIMEOUT_MS, startRealServer } from '../../dev/testing/realServer';
import { waitUntil } from '../../dev/testing/waitUntil';

let server: RealServer;
let phone: TestPhone;
let closedCase: Case;

beforeAll(async () => {
  server = await startRealServer();
  closedCase = await (await createCaseBuilder(server.url)).buildCase({ status: 'cancelled' });
}, SERVER_START_TIMEOUT_MS);
afterAll(() => server?.stop());

beforeEach(async () => {
  phone = new TestPhone(server.url);
  await phone.services.start();
  await phone.signIn('dispatcher');
});
afterEach(() => phone.kill());

test.each([
  ['a lower schema version', 1],
  ['no schema version', undefined],
])('a closed case that was cached with %s gains the fields that it lacks', async (_, schemaVersion) => {
  const olderCopy = { ...closedCase, schemaVersion, cancelReason: undefined };
  phone.state.storage.set(
    `users/dispatcher/cache/dispatcher:421182:/cases/${closedCase.id}`,
    JSON.stringify(olderCopy),
  );

  await phone.restart();

  await waitUntil(() => phone.findCase(closedCase.id)?.cancelReason);
  expect(phone.findCase(closedCase.id)).toEqual(closedCase);
});

test('a delta is not applied to a copy of a lower schema version', async () => {
  const { caseCache } = phone.userServices;
  await caseCache.storeCases([{ ...closedCase, schemaVersion: 1, events: [] }]);

  await caseCache.fetchDeltas([closedCase.id]);

  expect(phone.findCase(closedCase.id)).toEqual(closedCase);
});

test('a case of the present schema version is not fetched again', async () => {
  const { api, caseCache, caseSync } = phone.userServices;
  await caseCache.fetchCase(closedCase.id);
  const get = jest.spyOn(api, 'get');

  await caseSync.syncOutdatedCases();

  expect(get).not.toHaveBeenCalledWith('/cases', { query: { ids: [closedCase.id] } });
});
