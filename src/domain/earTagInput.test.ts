import { MAX_TAG_COUNT, parseNewEarTag, parseNextEarTag } from './earTagInput';

test.each([
  ['1 421826 8280219', '14218268280219'],
  ['B0001-B0040', 'B0001B0040'],
  ['7d9f3c1e-52ab-4c07-9e64-0b8a1f2d3c4e', '7D9F3C1E52AB4C079E640B8A1F2D3C4E'],
])('%s is accepted where the case has stored it', (text, expected) => {
  expect(parseNewEarTag(text, [expected])).toEqual({ tagNo: expected });
});

test.each([
  ['the last free position', MAX_TAG_COUNT - 1, 'B1000', { tagNo: 'B1000' }],
  ['a repeat on a full case', MAX_TAG_COUNT, 'A1000', { tagNo: 'A1000' }],
  ['a new number on a full case', MAX_TAG_COUNT, 'B1000', { refusal: { code: 'tag_limit_reached' } }],
])('the tag limit and %s', (_, tagCount, text, expected) => {
  const tagNos = Array.from({ length: tagCount }, (_, index) => `A${1000 + index}`);

  expect(parseNextEarTag(text, tagNos, [])).toEqual(expected);
});
