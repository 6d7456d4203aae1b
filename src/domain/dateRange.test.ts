import { countDays, getRecentDays, toDateRange, toTimeRange } from './dateRange';

test('the last 7 days end on the business day, which starts at 16:00 UTC', () => {
  const actual = getRecentDays(7, Date.parse('2027-01-09T16:00:00Z'));

  expect(actual).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

test('a range counts both of its ends', () => {
  expect(countDays({ from: '2026-12-31', to: '2027-01-06' })).toBe(7);
});

test('a range of dates survives the conversion to times and back', () => {
  const expected = { from: '2026-12-31', to: '2027-01-06' };

  expect(toDateRange(toTimeRange(expected))).toEqual(expected);
});
