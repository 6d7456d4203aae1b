import { Location } from 'expo-location/next';

import { location } from './location';

jest.mock('expo-location/next', () => ({
  LocationAccuracy: { REDUCED: 'reduced' },
  LocationProfile: {},
  Location: { getPosition: jest.fn(async () => null), getForegroundPermissions: jest.fn() },
}));

test('the timeout is passed in seconds', async () => {
  await location.getFix(10_000);

  expect(Location.getPosition).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10 }));
});

test('a fix keeps its own time and the mock-location flag', async () => {
  const position = { coordinates: { latitude: 30, longitude: 115 }, timestamp: 1_000, mocked: true };
  (Location.getPosition as jest.Mock).mockResolvedValueOnce(position);
  const expected = { lat: 30, lng: 115, timestamp: 1_000, isMocked: true };

  const actual = await location.getFix(0);

  expect(actual).toEqual(expected);
});

test('no known position gives no fix', async () => {
  const actual = await location.getFix(0);

  expect(actual).toBeUndefined();
});

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
  [{ granted: true, canAskAgain: true, accuracy: 'reduced' }, 'blocked'],
])('the permission response %j is %s', async (response, expected) => {
  (Location.getForegroundPermissions as jest.Mock).mockResolvedValue(response);

  const actual = await location.getPermission();

  expect(actual).toBe(expected);
});
