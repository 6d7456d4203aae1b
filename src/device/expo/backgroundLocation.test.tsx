import { startLocationUpdatesAsync } from 'expo-location';
import { Location, LocationUpdatesHandle } from 'expo-location/next';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import { backgroundLocation } from './backgroundLocation';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => true),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({ Accuracy: {}, ActivityType: {}, startLocationUpdatesAsync: jest.fn() }));
jest.mock('expo-location/next', () => {
  const handle = { withProfile: jest.fn().mockReturnThis(), start: jest.fn(), hasStarted: async () => true };
  return {
    LocationAccuracy: { REDUCED: 'reduced' },
    LocationProfile: {},
    LocationUpdatesHandle: jest.fn(() => handle),
    Location: {
      getBackgroundPermissions: jest.fn(),
      requestForegroundPermissions: jest.fn(),
      requestBackgroundPermissions: jest.fn(),
      ensureBackgroundSessionStarted: jest.fn(),
      stopBackgroundSession: jest.fn(),
      hasLocationServicesEnabled: jest.fn(() => true),
    },
  };
});

const NOTICE = { title: 'Sharing', body: 'Until delivery' };
const POSITION = { coordinates: { latitude: 30, longitude: 115 }, timestamp: 1_000, mocked: false };
const FIX = { lat: 30, lng: 115, timestamp: 1_000, isMocked: false };

/** Runs the task as the system would, and returns the fixes that reached the handler. */
async function runTask(data: object | null, error: { code: string; message: string } | null = null) {
  const fixes: object[] = [];
  backgroundLocation.setFixHandler(async (fix) => void fixes.push(fix));
  const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0]!;
  await executeTask({ data, error, executionInfo: { eventId: 'event', taskName } });
  return fixes;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('a fix has its speed in km/h', async () => {
  const expected = [{ ...FIX, speedKmh: 36, headingDegrees: 90, accuracyM: 5 }];

  const actual = await runTask({ ...POSITION, speed: 10, heading: 90, horizontalAccuracy: 5 });

  expect(actual).toEqual(expected);
});

test.each([
  ['are absent', {}],
  ['are null', { speed: null, heading: null, horizontalAccuracy: null }],
])('a fix leaves out the measurements that %s', async (_, measurements) => {
  const actual = await runTask({ ...POSITION, ...measurements });

  expect(actual).toEqual([FIX]);
});

test("each location of iOS's batch is a fix", async () => {
  const coords = { ...POSITION.coordinates, speed: 10, heading: 0, accuracy: 5 };
  const measurements = { speedKmh: 36, headingDegrees: 0, accuracyM: 5 };
  const expected = [
    { ...FIX, ...measurements },
    { ...FIX, ...measurements, timestamp: 2_000, isMocked: true },
  ];

  const actual = await runTask({
    locations: [
      { coords, timestamp: 1_000, mocked: false },
      { coords, timestamp: 2_000, mocked: true },
    ],
  });

  expect(actual).toEqual(expected);
});

test('a fix leaves out the measurements that iOS reports as negative', async () => {
  const coords = { ...POSITION.coordinates, speed: -1, heading: -1, accuracy: -1 };

  const actual = await runTask({ locations: [{ coords, timestamp: 1_000, mocked: false }] });

  expect(actual).toEqual([FIX]);
});

test('a task error delivers no fix', async () => {
  const actual = await runTask(null, { code: 'E_LOCATION', message: 'no provider' });

  expect(actual).toEqual([]);
});

test('start requests updates again when the task is already registered', async () => {
  await backgroundLocation.start(NOTICE);

  expect(new LocationUpdatesHandle().start).toHaveBeenCalled();
});

test('start shows the notice in the foreground service on Android', async () => {
  const expected = { notificationTitle: NOTICE.title, notificationBody: NOTICE.body };

  await backgroundLocation.start(NOTICE);

  expect(Location.ensureBackgroundSessionStarted).toHaveBeenCalledWith(expected);
});

test('start asks for no foreground service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await backgroundLocation.start(NOTICE);

  expect(Location.ensureBackgroundSessionStarted).not.toHaveBeenCalled();
});

test('start tells iOS not to pause the updates of a parked vehicle', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const expected = expect.objectContaining({ pausesUpdatesAutomatically: false });

  await backgroundLocation.start(NOTICE);

  expect(startLocationUpdatesAsync).toHaveBeenCalledWith('vehicle-track', expected);
});

test('start rejects while location services are disabled', async () => {
  jest.mocked(Location.hasLocationServicesEnabled).mockReturnValueOnce(false);

  await expect(backgroundLocation.start(NOTICE)).rejects.toThrow('location services are disabled');
});

test('stop ends the updates and the foreground service', async () => {
  await backgroundLocation.stop();

  expect(unregisterTaskAsync).toHaveBeenCalledWith('vehicle-track');
  expect(Location.stopBackgroundSession).toHaveBeenCalled();
});

test('stop leaves a task that is not registered alone', async () => {
  jest.mocked(isTaskRegisteredAsync).mockResolvedValueOnce(false);

  await backgroundLocation.stop();

  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

test('a permission for approximate positions only is blocked', async () => {
  (Location.getBackgroundPermissions as jest.Mock).mockResolvedValue({ granted: true, accuracy: 'reduced' });

  const actual = await backgroundLocation.getPermission();

  expect(actual).toBe('blocked');
});

test('background permission is not requested after foreground permission is refused', async () => {
  (Location.requestForegroundPermissions as jest.Mock).mockResolvedValue({ granted: false, canAskAgain: false });

  const actual = await backgroundLocation.requestPermission();

  expect(actual).toBe('blocked');
  expect(Location.requestBackgroundPermissions).not.toHaveBeenCalled();
});

test('a release build for Android keeps the constructors of task consumers', () => {
  const extraProguardRules = expect.stringContaining('TaskConsumer { <init>(...); }');

  expect(appConfig.expo.plugins).toContainEqual(['expo-build-properties', { android: { extraProguardRules } }]);
});
