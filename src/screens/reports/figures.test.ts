import { formatTonnes, getTonneDecimalCount } from './figures';

test.each([
  { totalWeightKg: 178, expected: ['0.100', '0.078', '0.178'] },
  { totalWeightKg: 250_000, expected: ['0.10', '0.08', '250.00'] },
  { totalWeightKg: 2_500_000, expected: ['0.1', '0.1', '2,500.0'] },
])('a column that totals $totalWeightKg kg has the same decimals in every row', ({ totalWeightKg, expected }) => {
  const decimalCount = getTonneDecimalCount(totalWeightKg);

  const actual = [100, 78, totalWeightKg].map((weightKg) => formatTonnes(weightKg, decimalCount));

  expect(actual).toEqual(expected);
});
