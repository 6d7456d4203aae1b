import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { listValidTags } from '@/domain/caseFacts';
import { formatEarTag } from '@/domain/earTag';

import type { EvidenceProps } from './types';
import { ValuePanel } from './ValuePanel';

/** Trace lists them all. */
const MAX_SHOWN_TAG_COUNT = 8;

interface TagListProps {
  label: string;
  tagNos?: string[];
  /** For tagNos that are only the first of more. */
  tagCount?: number;
  isSuspect?: boolean;
}

function TagList({ label, tagNos = [], tagCount = tagNos.length, isSuspect = true }: TagListProps): ReactNode {
  const { t } = useTranslation();
  if (tagNos.length === 0) return null;
  const hiddenCount = tagCount - MAX_SHOWN_TAG_COUNT;
  return (
    <ValuePanel isSuspect={isSuspect} label={tagCount > 1 ? `${label} · ${tagCount}` : label}>
      {tagNos.slice(0, MAX_SHOWN_TAG_COUNT).map(formatEarTag).join('\n')}
      {hiddenCount > 0 && <Text variant="label">{`\n${t('review.evidence.moreTags', { count: hiddenCount })}`}</Text>}
    </ValuePanel>
  );
}

export function MismatchedTags({ anomaly: { figures }, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const counts = { matched: record.receipt?.tagsMatched ?? 0, total: listValidTags(record).length };
  return (
    <View className="gap-2">
      <Text>{t('review.evidence.tagsMatched', counts)}</Text>
      <TagList label={t('review.evidence.missingTags')} tagNos={figures.missingTagNos} />
      <TagList label={t('review.evidence.extraTags')} tagNos={figures.extraTagNos} />
    </View>
  );
}

/** A refused tag that was a typing slip resembles one that the case did get. */
export function RefusedTag({ anomaly: { figures }, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const tagNos = listValidTags(record).map(({ tagNo }) => tagNo);
  return (
    <View className="gap-2">
      <TagList label={t('review.evidence.refusedTag')} tagNos={[figures.tagNo ?? '']} />
      <TagList isSuspect={false} label={t('review.evidence.caseTags')} tagNos={tagNos} />
    </View>
  );
}

export function WrongSpeciesTags({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  return <TagList label={t('review.evidence.wrongSpeciesTags')} tagNos={figures.tagNos} />;
}

export function UnissuedTags({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  return <TagList label={t('tagRuns.unissuedTags')} tagNos={figures.tagNos} tagCount={figures.tagCount} />;
}

export function SimilarTags({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { tagNo = '', otherTagNo = '' } = figures;
  // Neither is grouped, so that their characters stand in columns.
  let sharedLength = 0;
  while (sharedLength < tagNo.length && tagNo[sharedLength] === otherTagNo[sharedLength]) sharedLength++;
  const renderTag = (text: string): ReactNode => (
    <>
      {text.slice(0, sharedLength)}
      <Text variant="title" color="danger" className="underline">
        {text.slice(sharedLength)}
      </Text>
    </>
  );
  return (
    <View className="gap-2">
      <ValuePanel label={t('review.evidence.otherCase')}>{renderTag(otherTagNo)}</ValuePanel>
      <ValuePanel isSuspect label={t('review.evidence.thisCase')}>
        {renderTag(tagNo)}
      </ValuePanel>
    </View>
  );
}
