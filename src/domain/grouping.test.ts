import { groupNearItems } from './grouping';

const areNear = (first: number, second: number) => Math.abs(first - second) < 10;

test('a chain of near items is split where it leaves the first of its group', () => {
  expect(groupNearItems([0, 6, 12, 18], areNear)).toEqual([
    [0, 6],
    [12, 18],
  ]);
});

test('an item joins an earlier group than the last', () => {
  expect(groupNearItems([0, 50, 1], areNear)).toEqual([[0, 1], [50]]);
});
