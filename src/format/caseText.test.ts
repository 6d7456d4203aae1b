import { i18n } from '@/i18n';

import { formatVillage } from './caseText';

test.each([
  ['zh', '吴畈村村民委员会', '吴畈村'],
  ['en', '吴畈村村民委员会', 'Wufan village'],
  ['en', '吴畈社区居民委员会', 'Wufan community'],
  ['en', '吴畈居委会（社区）', 'Wufan community'],
])('in %s, the official name %s is shown as %s', async (language, name, expected) => {
  await i18n.changeLanguage(language);

  expect(formatVillage({ id: 'wufan', name, pinyinName: 'Wufan' })).toBe(expected);
});
