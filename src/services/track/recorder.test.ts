import { selectTracking } from '@/store/tracking';

import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { buildTransition } from '../../../dev/testing/writes';
import { INTERRUPTION_MS, POINT_INTERVAL_MS } from './recorder';

const DAY_MS = 24 * 3_600_000;

let scenario: Scenario;
let startTime: number;

beforeEach(async () => {
  scenario = await startScenario();
  startTime = Date.now();
});
afterEach(() => scenario.stop());

async function startTrip(status: 'assigned' | 'collected' = 'assigned') {
  const record = await scenario.seedCase(status);
  await waitUntil(() => scenario.phone.select(selectTracking).status === 'sharing');
  return record;
}

/** Delivers a fix that was taken offsetMs after the test started. */
function deliverFix(offsetMs: number, accuracyM = 5) {
  const timestamp = startTime + offsetMs;
  return scenario.phone.state.handleFix!({ lat: 30, lng: 115, timestamp, accuracyM, isMocked: false });
}

async function reconnectAndEmptyBuffer() {
  const { api, phone } = scenario;
  api.setReachable(true);
  phone.emitSystemEvent('networkChange');
  await waitUntil(() => ![...phone.state.storage.keys()].some((key) => key.startsWith('users/collector/track/')));
}

function listUploadedOffsets() {
  return scenario.api.trackBatches.flatMap(({ points }) => points.map(({ ts }) => Date.parse(ts) - startTime));
}

test('nothing is recorded while the collector has no open case', async () => {
  await deliverFix(0);

  expect(scenario.phone.state.isTracking).toBe(false);
  expect(listUploadedOffsets()).toEqual([]);
});

test('fixes that come every second are thinned to one point every 15 seconds', async () => {
  await startTrip();

  for (let second = 0; second <= 30; second++) await deliverFix(second * 1000);

  expect(listUploadedOffsets()).toEqual([0, 15_000, 30_000]);
});

test('a good fix takes the turn of a poor one', async () => {
  await startTrip();
  await deliverFix(0);

  await deliverFix(15_000, 1500);
  await deliverFix(16_000);

  expect(listUploadedOffsets()).toEqual([0, 16_000]);
});

test('with only poor fixes there is a point every 30 seconds', async () => {
  await startTrip();

  for (let second = 0; second <= 60; second += 5) await deliverFix(second * 1000, 1500);

  expect(listUploadedOffsets()).toEqual([0, 30_000, 60_000]);
});

test('a fix that is dated 1,024 weeks early is recorded at the corrected time', async () => {
  await startTrip();

  await deliverFix(-1024 * 7 * DAY_MS);

  expect(listUploadedOffsets()).toEqual([0]);
});

test('recording stops at Deliver', async () => {
  const { id, version } = await startTrip('collected');

  await scenario.phone.addWrites(id, buildTransition(version, 'delivered'));

  await waitUntil(() => scenario.phone.select(selectTracking).status === 'off');
  expect(scenario.phone.state.isTracking).toBe(false);
});

test('recording stops at sign-out', async () => {
  await startTrip();

  await scenario.phone.services.session.signOut();

  expect(scenario.phone.state.isTracking).toBe(false);
});

test('without the permission the app says that location is not shared', async () => {
  scenario.phone.state.locationPermission = 'blocked';

  await scenario.seedCase('assigned');

  await waitUntil(() => scenario.phone.select(selectTracking).status === 'unavailable');
  expect(scenario.phone.state.isTracking).toBe(false);
});

test('points buffered over several hours survive a restart and upload in order', async () => {
  await startTrip();
  scenario.api.setReachable(false);
  const expected = [-7_200_000, -3_600_000, 0];
  for (const offsetMs of expected) await deliverFix(offsetMs);

  await scenario.phone.restart();
  await reconnectAndEmptyBuffer();

  expect(listUploadedOffsets()).toEqual(expected);
});

test('the buffer holds 7 days of points and drops older ones', async () => {
  await startTrip();
  scenario.api.setReachable(false);
  await deliverFix(-8 * DAY_MS);
  await deliverFix(-6.9 * DAY_MS);

  await reconnectAndEmptyBuffer();

  expect(listUploadedOffsets()).toEqual([Math.round(-6.9 * DAY_MS)]);
});

test('buffered points upload before Deliver', async () => {
  const { id, version } = await startTrip('collected');
  scenario.api.addFault('lostRequest', { route: 'POST /tracks', count: 1 });
  await deliverFix(0);

  await scenario.phone.addWrites(id, buildTransition(version, 'delivered'));
  await scenario.phone.drainOutbox();

  const actual = scenario.api.requests
    .filter(({ route, status }) => route.startsWith('POST') && status === 200)
    .map(({ route }) => route);
  expect(actual.slice(-2)).toEqual(['POST /tracks', 'POST /cases/{id}/transition']);
});

test("a Wi-Fi portal's answer does not make the phone drop a point", async () => {
  await startTrip();
  scenario.api.addFault('portalPage', { route: 'POST /tracks', count: 1 });
  await deliverFix(0);

  await deliverFix(POINT_INTERVAL_MS);

  expect(listUploadedOffsets()).toEqual([0, POINT_INTERVAL_MS]);
});

test('a point that gets a 429 is uploaded with the next one', async () => {
  await startTrip();
  scenario.api.addFault('throttling', { route: 'POST /tracks', count: 1 });
  await deliverFix(0);

  await deliverFix(POINT_INTERVAL_MS);

  expect(listUploadedOffsets()).toEqual([0, POINT_INTERVAL_MS]);
});

test('Deliver waits for points that get a 429', async () => {
  const { id, version } = await startTrip('collected');
  scenario.api.addFault('throttling', { route: 'POST /tracks', count: 3 });
  await deliverFix(0);

  await scenario.phone.addWrites(id, buildTransition(version, 'delivered'));
  await scenario.phone.drainOutbox();

  expect(listUploadedOffsets()).toEqual([0]);
});

test('a point is buffered and the user stays signed in when secure storage throws in the location task', async () => {
  const { phone } = scenario;
  await startTrip();
  phone.state.isKeychainLocked = true;
  await expect(phone.restart()).rejects.toThrow('keychain');

  await deliverFix(0);
  phone.state.isKeychainLocked = false;
  phone.emitSystemEvent('foreground');

  await waitUntil(() => listUploadedOffsets().length > 0);
  expect(phone.select((state) => state.session.status)).toBe('signedIn');
});

test('a silence of over 5 minutes is reported as an interruption', async () => {
  await startTrip();
  await deliverFix(-INTERRUPTION_MS - 60_000);
  await deliverFix(0);

  await scenario.phone.userServices.tracking.refresh();

  const expected = {
    from: new Date(startTime - INTERRUPTION_MS - 60_000).toISOString(),
    to: new Date(startTime).toISOString(),
  };
  expect(scenario.phone.select(selectTracking).interruption).toEqual(expected);
});
