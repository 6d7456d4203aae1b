import { parseNewEarTag } from './earTagInput';

test.each([
  ['1 421826 8280219', '14218268280219'],
  ['B0001-B0040', 'B0001B0040'],
  ['7d9f3c1e-52ab-4c07-9e64-0b8a1f2d3c4e', '7D9F3C1E52AB4C079E640B8A1F2D3C4E'],
])('%s is accepted where the case has stored it', (text, expected) => {
  expect(parseNewEarTag(text, [expected])).toEqual({ tagNo: expected });
});
