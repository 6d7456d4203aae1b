import { getLanguage, i18n } from '@/i18n';
import type { User } from '@/types/api';

import { formatRegion } from './caseText';

/** "Wuxue county", or 黄冈市武穴市 */
export function formatUserRegion({ regionPath }: User): string {
  const region = regionPath.at(-1);
  if (!region) return '';
  if (getLanguage() === 'zh') return regionPath.slice(-2).map(formatRegion).join('');
  return region.level === 'county' && region.pinyinName
    ? i18n.t('terms.countyName', { name: region.pinyinName })
    : formatRegion(region);
}

/** An address runs from the smallest unit in English and from the largest in Chinese. */
export function formatRegionPath({ regionPath }: User): string {
  const names = regionPath.map(formatRegion);
  return getLanguage() === 'zh' ? names.join('') : names.reverse().join(', ');
}
