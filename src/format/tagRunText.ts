import { formatEarTag } from '@/domain/earTag';
import type { Failure } from '@/domain/failure';
import { type Fold, getRunEnds, type RunEnds } from '@/domain/tagRuns';
import { i18n } from '@/i18n';

import { formatFailure } from './failureText';
import { formatNumber, formatWeight } from './numberText';

/** "B0001–B0200" */
export function formatRun({ firstTagNo, lastTagNo }: RunEnds): string {
  return `${firstTagNo}–${lastTagNo}`;
}

/** One tag's number, or the two ends of a run. */
export function formatFold(fold: Fold<{ tagNo: string }>): string {
  return fold.length === 1 ? formatEarTag(fold[0].tagNo) : formatRun(getRunEnds(fold.map(({ tagNo }) => tagNo)));
}

/** "200 tags" for a run, and for one tag its animal's weight if it has one. */
export function formatFoldQuantity(fold: Fold<{ tagNo: string; weightKg?: number }>): string | undefined {
  if (fold.length > 1) return i18n.t('tagRuns.length', { number: formatNumber(fold.length) });
  const [{ weightKg }] = fold;
  return weightKg === undefined ? undefined : formatWeight(weightKg);
}

export function formatRunRefusal(failure: Failure): string {
  const reason = formatFailure(failure);
  return failure.tagNo ? i18n.t('tagRuns.usedTag', { tagNo: failure.tagNo, reason }) : reason;
}
