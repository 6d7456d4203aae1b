import * as sections from './sections';

/** Returns every text of tree by its dotted key. */
function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return (text.match(/{{\w+}}/g) ?? []).sort();
}

describe.each(Object.entries(sections))('%s', (_, section) => {
  const english = flattenTexts(section.en).filter(([key]) => !key.endsWith('_one'));
  const chinese = new Map(flattenTexts(section.zh));

  test('every English text has a Chinese one', () => {
    const actual = english.filter(([key]) => !chinese.get(key));

    expect(actual).toEqual([]);
  });

  test('a Chinese text keeps every placeholder of the English one', () => {
    const actual = english.filter(([key, text]) =>
      listPlaceholders(text).some((name) => !chinese.get(key)?.includes(name)),
    );

    expect(actual).toEqual([]);
  });
});
