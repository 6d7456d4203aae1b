import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import { selectCases } from '@/store/cases';
import { selectSession, selectUser } from '@/store/session';

import { getCredentials } from '../../dev/testing/credentials';
import { buildCase } from '../../dev/testing/records';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import { buildInspection } from '../../dev/testing/writes';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

/** Returns the last segment of each cache key. */
const listCachedKeys = () =>
  [...scenario.phone.state.storage.keys()].filter((key) => key.includes('/cache/')).map((key) => key.split('/').at(-1));

describe('the caches', () => {
  beforeEach(() => scenario.seedCase('assigned'));

  test('are erased by a sign-out', async () => {
    await scenario.phone.services.session.signOut();

    expect(listCachedKeys()).toEqual([]);
  });

  test('are erased when the server ends the session', async () => {
    scenario.api.expireTokens();

    scenario.phone.emitSystemEvent('foreground');

    await waitUntil(() => listCachedKeys().length === 0);
  });

  test('are erased at the next launch after a crash during the sign-out', async () => {
    const { phone } = scenario;
    phone.state.fatalWriteKeys = /\/cache\/.*\/cases\//;
    void phone.services.session.signOut();
    await waitUntil(() => !phone.state.fatalWriteKeys);

    await phone.restart();

    expect(listCachedKeys()).toEqual([]);
  });

  test('are not refilled by a response that arrives after the sign-out', async () => {
    const { api, phone } = scenario;
    const resumeResponses = api.pauseResponses('GET /vehicles');
    const requestCount = api.requests.length;
    const refresh = phone.userServices.referenceCache.refreshLists();
    await waitUntil(() => api.requests.length >= requestCount + 5);
    await phone.services.session.signOut();

    resumeResponses();
    await refresh;

    expect(listCachedKeys()).toEqual([]);
  });

  test.each([
    ['a former scope', 'users/collector/cache/collector:420683:'],
    ['a user who signed out of the first release', 'users/collector2/cache/collector:421182:'],
  ])('of %s are erased at launch', async (_, prefix) => {
    const { phone } = scenario;
    const record = buildCase({ id: randomUUID() });
    phone.state.storage.set(`${prefix}/cases/${record.id}`, JSON.stringify(record));

    await phone.restart();

    await waitUntil(() => !listCachedKeys().includes(record.id));
  });

  test('keep the case of an unsent write', async () => {
    const { api, phone, seedCase } = scenario;
    const { id } = await seedCase('on_site');
    api.setReachable(false);
    await phone.addWrites(id, buildInspection(id));

    await phone.services.session.signOut();

    expect(listCachedKeys()).toEqual([id]);
  });

  test('keep the case of a draft', async () => {
    const { phone, seedCase } = scenario;
    const { id } = await seedCase('on_site');
    await phone.userServices.drafts.save(`inspection:${id}`, { values: { head: '3' }, initialValues: {} });

    await phone.services.session.signOut();

    expect(listCachedKeys()).toEqual([id]);
  });

  test('are filled again by the next sign-in', async () => {
    const { phone } = scenario;
    const expected = phone.select(selectCases);
    void phone.services.session.signOut();

    await phone.signIn('collector');
    scenario.api.setReachable(false);
    await phone.restart();

    expect(phone.select(selectCases)).toEqual(expected);
  });
});

test('the reason for the end of a session is shown after a restart', async () => {
  const { api, phone } = scenario;
  api.expireTokens();
  phone.emitSystemEvent('foreground');
  await waitUntil(() => phone.state.storage.has('session/end'));

  await phone.restart();

  expect(phone.select(selectSession)).toEqual({ status: 'signedOut', expiredUsername: 'collector' });
});

describe('a sign-out without signal', () => {
  let token: string;

  beforeEach(async () => {
    const { api, phone, listStatuses } = scenario;
    token = phone.state.token!;
    api.setReachable(false);
    await phone.services.session.signOut();
    await waitUntil(() => listStatuses('POST /auth/logout').length > 0);
  });

  async function expectSessionEnded() {
    await waitUntil(() => scenario.phone.state.signedOutTokens.length === 0);
    const profile = createApiClient({ baseUrl: scenario.api.url, getToken: () => token }).get('/auth/me');
    await expect(profile).rejects.toMatchObject({ failure: { code: 'unauthenticated' } });
  }

  test('ends the session on the server when the signal returns', async () => {
    scenario.api.setReachable(true);

    scenario.phone.emitSystemEvent('networkChange');

    await expectSessionEnded();
  });

  test('ends the session on the server after a restart', async () => {
    scenario.phone.kill();
    scenario.api.setReachable(true);

    await scenario.phone.restart();

    await expectSessionEnded();
  });

  test('is not undone by a restart', async () => {
    await scenario.phone.restart();

    expect(scenario.phone.select(selectUser)).toBeUndefined();
  });

  test('forgets a token that has expired meanwhile', async () => {
    scenario.api.expireTokens();
    scenario.api.setReachable(true);

    await scenario.phone.restart();

    await expectSessionEnded();
  });

  test('leaves the next session alone', async () => {
    const { api, phone } = scenario;
    api.setReachable(true);
    await phone.services.session.signIn(getCredentials('collector'));

    await expectSessionEnded();

    await expect(phone.userServices.api.get('/auth/me')).resolves.toMatchObject({ id: 'collector' });
  });
});
