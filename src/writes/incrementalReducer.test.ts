import { createIncrementalReducer } from './incrementalReducer';

function createConcatenator() {
  const reduceValues = jest.fn((text: string, values: readonly string[]) => text + values.join(''));
  return { reduceValues, concatenate: createIncrementalReducer(() => '', reduceValues) };
}

test('a list that extends the previous one has only its new values reduced', () => {
  const { reduceValues, concatenate } = createConcatenator();
  concatenate(['a', 'b']);

  expect(concatenate(['a', 'b', 'c'])).toBe('abc');
  expect(reduceValues).toHaveBeenLastCalledWith('ab', ['c']);
});

test.each([
  ['shorter', ['a'], 'a'],
  ['changed', ['x', 'b', 'c'], 'xbc'],
])('a %s list is reduced from the start', (_, values, expected) => {
  const { concatenate } = createConcatenator();
  concatenate(['a', 'b']);

  expect(concatenate(values)).toBe(expected);
});
