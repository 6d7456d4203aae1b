import { randomUUID } from 'node:crypto';

import { selectCases } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { selectSession, selectUser } from '@/store/session';

import { getCredentials } from '../../dev/testing/credentials';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import {
  buildArrival,
  buildAssignment,
  buildCaseCreation,
  buildEarTag,
  buildInspection,
  buildPhoto,
} from '../../dev/testing/writes';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

async function signOutWithTwoItems() {
  const { api, phone, listStatuses } = scenario;
  const caseId = randomUUID();
  api.addFault('lostRequest');
  await phone.addWrites(caseId, buildCaseCreation(caseId), buildAssignment(0));
  await phone.services.session.signOut();
  await waitUntil(() => listStatuses('POST /cases').length > 0);
}

test('a disabled account is refused and leaves no token', async () => {
  const { phone } = scenario;
  await phone.services.session.signOut();

  await expect(phone.signIn('disabled')).rejects.toMatchObject({ failure: { code: 'account_not_enabled' } });

  expect(phone.state.token).toBeNull();
});

test('the app starts without a server, from the cached profile and cases', async () => {
  const { api, phone, seedCase } = scenario;
  const expected = await seedCase('assigned');
  api.setReachable(false);

  await phone.restart();

  expect(phone.select(selectUser)?.id).toBe('collector');
  expect(phone.select(selectCases)).toEqual([expected]);
});

test('a restart after sign-out stays signed out', async () => {
  const { phone } = scenario;
  await phone.services.session.signOut();

  await phone.restart();

  expect(phone.select(selectSession)).toEqual({ status: 'signedOut' });
});

test('an expired token returns to sign-in with the username', async () => {
  const { api, phone } = scenario;
  api.expireTokens();

  phone.emitSystemEvent('foreground');
  await waitUntil(() => !phone.select(selectUser));

  expect(phone.select(selectSession)).toEqual({ status: 'signedOut', expiredUsername: 'collector' });
});

test('3 items and 2 photos that meet an expired token are all sent after sign-in', async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('assigned');
  const photos = [buildPhoto(id, 'carcass'), buildPhoto(id, 'site')];
  api.expireTokens();
  await phone.addWrites(id, buildArrival(2), buildInspection(id), buildEarTag(id), ...photos);
  await waitUntil(() => !phone.select(selectUser));

  await phone.signIn('collector');
  await phone.drainOutbox();

  expect(phone.listItems()).toEqual([]);
  expect(getServerCase(id)).toMatchObject({ status: 'on_site', inspection: {}, earTags: [{}], photos: [{}, {}] });
});

test("the next user does not see the previous user's unsent items", async () => {
  const { phone } = scenario;
  await signOutWithTwoItems();

  await phone.signIn('collector2');

  expect(phone.listItems()).toEqual([]);
});

test("unsent items outlast another user's session and are sent by their owner", async () => {
  const { api, phone } = scenario;
  await signOutWithTwoItems();
  await phone.signIn('collector2');
  await phone.services.session.signOut();

  await phone.signIn('collector');
  await phone.drainOutbox();

  expect(api.cases.committedWrites.map(({ userId }) => userId)).toEqual(['collector', 'collector']);
});

test("a sign-in that fails while loading leaves none of that user's items to the next user", async () => {
  const { api, phone } = scenario;
  await signOutWithTwoItems();
  // A value of the wrong shape fails the loading of the drafts, after that of the outbox.
  phone.state.storage.set('users/collector/drafts/newCase', 'null');
  await expect(phone.signIn('collector')).rejects.toThrow();

  await phone.signIn('collector2');
  await phone.drainOutbox();

  expect(api.cases.committedWrites).toEqual([]);
});

test("the next user sees none of the previous user's cases and drafts", async () => {
  const { phone, seedCase } = scenario;
  await seedCase('assigned');
  await phone.userServices.drafts.save('newCase', { reporterName: 'Wang' });
  await phone.services.session.signOut();

  await phone.signIn('other-collector');

  expect(phone.select(selectCases)).toEqual([]);
  expect(phone.select(selectDrafts)).toEqual({});
});

test("a colleague of the same county does not get the previous user's cache", async () => {
  const { api, phone, seedCase } = scenario;
  await seedCase('assigned');
  await phone.services.session.signOut();
  api.addFault('lostRequest', { route: 'GET /cases', count: Infinity });

  await phone.services.session.signIn(getCredentials('collector2'));

  expect(phone.select(selectCases)).toEqual([]);
});

test("a user who was moved to another county no longer sees the old county's cases", async () => {
  const { api, phone, seedCase } = scenario;
  await seedCase('assigned');
  api.updateUser('collector', { regionId: '420683' });

  await phone.restart();
  await waitUntil(() => phone.select(selectUser)?.regionId === '420683');

  expect(phone.select(selectCases)).toEqual([]);
});

test('a draft survives a restart', async () => {
  const { phone } = scenario;
  const expected = { reporterName: 'Wang', reportedHead: '3' };
  await phone.userServices.drafts.save('newCase', expected);

  await phone.restart();

  expect(phone.select(selectDrafts).newCase?.values).toEqual(expected);
});

test('a removed draft stays removed after a restart', async () => {
  const { phone } = scenario;
  await phone.userServices.drafts.save('newCase', { reporterName: 'Wang' });
  await phone.userServices.drafts.remove('newCase');

  await phone.restart();

  expect(phone.select(selectDrafts)).toEqual({});
});
