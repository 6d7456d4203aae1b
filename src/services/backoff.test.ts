import { getBackoffDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  { random: 1, expected: [1_000, 2_000, 4_000, 60_000, 60_000] },
  { random: 0, expected: [500, 1_000, 2_000, 30_000, 30_000] },
])('the delay doubles up to its limit when the jitter is $random', ({ random, expected }) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);

  const actual = [1, 2, 3, 7, 5_000].map(getBackoffDelayMs);

  expect(actual).toEqual(expected);
});
