import type { SizeClass } from '@/types/api';

import { areSameGroups, findAverageClass, isAverageInClass, sumGroups } from './sizeClasses';

const piglet: SizeClass = { id: 'piglet', name: '仔猪', species: 'pig', minWeightKg: 0, maxWeightKg: 30 };
const sow: SizeClass = { id: 'sow', name: '种猪', species: 'pig', minWeightKg: 30 };

test.each([
  ['pig', 89.99, piglet],
  ['pig', 90, sow],
  ['cattle', 90, undefined],
] as const)('three of species %s at %d kg take the class of their average', (species, weightKg, expected) => {
  expect(findAverageClass([piglet, sow], { species, head: 3, weightKg })).toBe(expected);
});

test('a group exactly at the upper limit is within its class', () => {
  expect(isAverageInClass(piglet, { head: 3, weightKg: 90 })).toBe(true);
  expect(isAverageInClass(piglet, { head: 3, weightKg: 90.01 })).toBe(false);
});

test('groups add up without a binary rounding error', () => {
  const actual = sumGroups([
    { head: 1, weightKg: 0.1 },
    { head: 2, weightKg: 0.2 },
  ]);

  expect(actual).toEqual({ head: 3, weightKg: 0.3 });
});

test('a renamed class does not make another split', () => {
  const group = { sizeClassId: 'sow', head: 1, weightKg: 200 };

  expect(areSameGroups([{ ...group, name: 'Old' }], [{ ...group, name: 'New' }])).toBe(true);
});
