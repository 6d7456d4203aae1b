import { createDeviceProcess, createPhoneState } from '../../dev/testing/memoryDevice';
import { startScenario } from '../../dev/testing/scenario';
import { createClock } from './clock';

const CLOCK_ERROR_MS = 25 * 3_600_000;

let trueTime: number;
const createStorage = () => createDeviceProcess(createPhoneState()).device.storage;

// Node's HTTP server takes its Date header from the real clock.
beforeEach(() => {
  trueTime = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(trueTime - CLOCK_ERROR_MS);
});
afterEach(() => jest.restoreAllMocks());

test("a phone that is 25 h slow stamps a photo with the server's time, also offline after a restart", async () => {
  const { api, phone, seedCase, stop } = await startScenario();
  const { id } = await seedCase('on_site');
  api.setReachable(false);
  await phone.restart();

  await phone.takePhoto(id, 'site');

  const actual = Date.parse(phone.findCase(id)?.photos[0]?.takenAt ?? '');
  await stop();
  expect(Math.abs(actual - trueTime)).toBeLessThan(60_000);
});

test('a difference of a few seconds is ignored', () => {
  const clock = createClock(createStorage());

  clock.setServerTime(Date.now() + 5_000);

  expect(clock.getTime()).toBe(Date.now());
});

test("the correction ends with the first response after the phone's clock is set right", () => {
  const clock = createClock(createStorage());
  clock.setServerTime(trueTime);
  jest.spyOn(Date, 'now').mockReturnValue(trueTime);

  clock.setServerTime(trueTime);

  expect(clock.getTime()).toBe(trueTime);
});
