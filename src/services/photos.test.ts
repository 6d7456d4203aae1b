import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PHOTO_CONTENT } from '../../dev/testing/phone';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import { buildEarTag } from '../../dev/testing/writes';

const UPLOAD_ROUTE = 'POST /photos';

let scenario: Scenario;
let caseId: string;
beforeEach(async () => {
  scenario = await startScenario();
  caseId = (await scenario.seedCase('on_site')).id;
});
afterEach(() => scenario.stop());

async function takeFailingPhoto() {
  scenario.api.addFault('serverError', { route: UPLOAD_ROUTE, count: 4 });
  const photoId = await scenario.phone.takePhoto(caseId, 'site');
  await scenario.phone.drainOutbox();
  return photoId;
}

test('the server receives the file, and the local one is removed', async () => {
  const { api, phone } = scenario;

  const photoId = await phone.takePhoto(caseId, 'site');
  await phone.drainOutbox();

  expect(readFileSync(path.join(api.photoDirectory, photoId), 'utf8')).toBe(PHOTO_CONTENT);
  expect(phone.state.photoFiles.has(photoId)).toBe(false);
});

test('the local file stays until the server has confirmed it', async () => {
  const { api, phone, listStatuses } = scenario;
  api.addFault('lostResponse', { count: Infinity });

  const photoId = await phone.takePhoto(caseId, 'site');
  await phone.retryUntil(() => listStatuses(UPLOAD_ROUTE).length >= 2);

  expect(phone.state.photoFiles.has(photoId)).toBe(true);
});

test('a photo fails after 3 retries and keeps its file', async () => {
  const { phone, listStatuses } = scenario;

  const photoId = await takeFailingPhoto();

  expect(listStatuses(UPLOAD_ROUTE)).toEqual([500, 500, 500, 500]);
  expect(phone.listItems()).toMatchObject([{ state: 'failed', lastError: { code: 'upload_failed' } }]);
  expect(phone.state.photoFiles.has(photoId)).toBe(true);
});

test('Retry gives a failed photo all its retries again', async () => {
  const { api, phone, getServerCase } = scenario;
  const photoId = await takeFailingPhoto();
  api.addFault('serverError', { route: UPLOAD_ROUTE, count: 3 });

  await phone.userServices.outbox.retry(phone.listItems()[0]?.id ?? '');
  await phone.drainOutbox();

  expect(getServerCase(caseId).photos).toMatchObject([{ id: photoId }]);
});

test('a photo arrives whole after the server has had a full disk through several Retries and restarts', async () => {
  const { api, phone } = scenario;
  const retryPhoto = () => phone.userServices.outbox.retry(phone.listItems()[0]?.id ?? '');
  api.addFault('serverError', { route: UPLOAD_ROUTE, count: Infinity });
  const photoId = await phone.takePhoto(caseId, 'site');
  for (let round = 0; round < 5; round++) {
    await retryPhoto();
    await phone.drainOutbox();
    await phone.restart();
  }

  api.clearFaults();
  await retryPhoto();
  await phone.drainOutbox();

  expect(readFileSync(path.join(api.photoDirectory, photoId), 'utf8')).toBe(PHOTO_CONTENT);
});

test.each(['throttling', 'outage'] as const)("%s uses none of a photo's retries", async (fault) => {
  const { api, phone, getServerCase } = scenario;
  api.addFault(fault, { route: UPLOAD_ROUTE, count: 10 });

  const photoId = await phone.takePhoto(caseId, 'site');
  await phone.drainOutbox();

  expect(getServerCase(caseId).photos).toMatchObject([{ id: photoId }]);
});

test('photos outlast a cleared system cache and an hour offline with all retries unused', async () => {
  const { api, phone, listStatuses, getServerCase } = scenario;
  // At the longest backoff delay, an hour holds about 80 attempts for each photo.
  const attemptCount = 2 * 80;
  api.setReachable(false);
  await phone.takePhoto(caseId, 'carcass');
  await phone.takePhoto(caseId, 'site');
  phone.state.temporaryFiles.clear();

  await phone.retryUntil(() => listStatuses(UPLOAD_ROUTE).length >= attemptCount);
  const itemsWhileOffline = phone.listItems();
  api.setReachable(true);
  await phone.drainOutbox();

  expect(itemsWhileOffline.map(({ attempts }) => attempts)).toEqual([0, 0]);
  expect(getServerCase(caseId).photos).toHaveLength(2);
});

test('a tag does not wait for a slow upload', async () => {
  const { api, phone } = scenario;
  api.pauseResponses(UPLOAD_ROUTE);
  await phone.takePhoto(caseId, 'site');

  await phone.addWrites(caseId, buildEarTag(caseId));
  await waitUntil(() => phone.listItems().length === 1);

  expect(phone.listItems()).toMatchObject([{ write: { type: 'createPhoto' } }]);
});

test('a photo that cannot be queued leaves no file', async () => {
  const { phone } = scenario;
  phone.state.refusedWriteKeys = /outbox/;

  await expect(phone.takePhoto(caseId, 'site')).rejects.toThrow();

  expect(phone.state.photoFiles.size).toBe(0);
});
