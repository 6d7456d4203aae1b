import { createDeviceProcess, createPhoneState, type PhoneState } from '../../dev/testing/memoryDevice';
import { PIN } from '../../dev/testing/writes';
import { createClock } from './clock';
import { createPositionReader } from './position';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createReader(state: Partial<PhoneState>) {
  const { device } = createDeviceProcess({ ...createPhoneState(), ...state });
  const clock = createClock(device.storage);
  return { clock, ...createPositionReader({ device, clock }) };
}

const buildFix = (ageMs: number) => ({ ...PIN, timestamp: Date.now() - ageMs, isMocked: false });

test('a fresh fix is returned', async () => {
  const expected = buildFix(5_000);

  const actual = await createReader({ getFix: async () => expected }).getCurrentFix();

  expect(actual).toEqual(expected);
});

test.each<[string, Partial<PhoneState>]>([
  ['never resolves', { getFix: () => new Promise(() => undefined) }],
  ['gives an hour-old fix', { getFix: async () => buildFix(60 * MINUTE_MS) }],
  ['gives a fix that can be over 500 m off', { getFix: async () => ({ ...buildFix(0), accuracyM: 501 }) }],
  ['fails', { getFix: () => Promise.reject(new Error('location is off')) }],
  ['is denied', { getFix: async () => buildFix(0), locationPermission: 'blocked' }],
])('there is no position within 15 s when location %s', async (_, state) => {
  const onResult = jest.fn();

  void createReader(state).getCurrentFix().then(onResult);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(onResult.mock.calls).toEqual([[undefined]]);
});

test('a satellite fix is fresh on a phone that is 25 h slow', async () => {
  const expected = buildFix(-25 * 60 * MINUTE_MS);
  const { clock, getCurrentFix } = createReader({ getFix: async () => expected });
  clock.setServerTime(expected.timestamp);

  expect(await getCurrentFix()).toEqual(expected);
});

test('a fix that is dated 1,024 weeks early proves an arrival at the corrected time', async () => {
  const { getCurrentFix } = createReader({ getFix: async () => buildFix(1024 * 7 * 24 * 60 * MINUTE_MS) });

  expect(await getCurrentFix()).toEqual(buildFix(0));
});

test('a five-minute-old fix marks evidence but does not prove an arrival', async () => {
  const fix = buildFix(5 * MINUTE_MS);
  const reader = createReader({ getFix: async () => fix });

  expect(await reader.getRecentFix()).toEqual(fix);
  expect(await reader.getCurrentFix()).toBeUndefined();
});
