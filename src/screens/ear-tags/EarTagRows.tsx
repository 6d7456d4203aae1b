import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getLoad } from '@/domain/caseFacts';
import { buildDraftKey } from '@/domain/drafts';
import { getTagSpecies } from '@/domain/earTag';
import { type Fold, isIssued } from '@/domain/tagRuns';
import { joinDetails } from '@/format/listText';
import { formatNumber } from '@/format/numberText';
import { formatFold, formatFoldQuantity } from '@/format/tagRunText';
import { formatTime } from '@/format/timeText';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case, EarTag } from '@/types/api';
import { UNSYNCED_VERSION } from '@/writes/item';
import type { Write } from '@/writes/kinds';

import type { TagRefusal } from './useEarTags';

export function RefusedTagRow({ title, reason, isLogged, dismiss }: TagRefusal): ReactNode {
  const { t } = useTranslation();
  // The server's refusal arrives after the scan has already vibrated as accepted.
  useEffect(() => vibrateForScan('refused'), []);

  return (
    <View role="alert" className="flex-row gap-3 rounded-2xl bg-danger-tint p-3">
      <IconCircle isFilled name="close" tone="danger" size={32} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color="danger" className="pr-6">
          {title}
          <Text variant="captionStrong" color="danger">{`  ${t('earTags.refused')}`}</Text>
        </Text>
        <Text variant="label">{reason}</Text>
        {isLogged && (
          <Text variant="caption" color="danger">
            {t('earTags.logged')}
          </Text>
        )}
      </View>
      <View className="absolute right-0 top-0">
        <IconButton
          icon="close"
          color="danger"
          background="transparent"
          accessibilityLabel={t('earTags.dismiss', { tagNo: title.replaceAll(' ', '') })}
          onPress={dismiss}
        />
      </View>
    </View>
  );
}

/** One tag, or a run that opens into its tags. */
export function EarTagRow({ record, fold }: { record: Case; fold: Fold<EarTag> }): ReactNode {
  const [tag] = fold;
  const isRun = fold.length > 1;
  const [isOpen, setIsOpen] = useState(false);
  const { t } = useTranslation();
  const now = useNow();
  const { outbox } = useUserServices();
  const isOffline = useAppSelector(selectIsOffline);
  const [isVoiding, setIsVoiding] = useState(false);
  const isChecked = tag.version !== UNSYNCED_VERSION;
  const user = useUser();
  const { spareTagRanges } = useAppSelector(selectReference);
  const isUnissued =
    tag.isSpare &&
    tag.by.id === user.id &&
    spareTagRanges.length > 0 &&
    fold.some(({ tagNo }) => !isIssued(tagNo, spareTagRanges));
  const tagSpecies = getTagSpecies(tag.tagNo);
  const voidLabel = t('earTags.void', { tagNo: formatFold(fold) });
  const details = joinDetails(
    formatFoldQuantity(fold),
    t(`earTags.method.${tag.method}`, { time: formatTime(tag.scannedAt, now) }),
    tag.isSpare && t('earTags.spare'),
    !isChecked && t(isOffline ? 'earTags.notChecked' : 'earTags.checking'),
  );

  function voidTags(voidReason: string): Promise<unknown> {
    // The response to a run has no version for its tags. The server creates each at version 1.
    const getVersion = ({ version }: EarTag): number => (isRun ? Math.max(version, 1) : version);
    const writes = fold.map((voided): Write => ({
      type: 'voidEarTag',
      recordId: voided.id,
      body: { version: getVersion(voided), voidReason },
    }));
    return outbox.add(record.id, ...writes);
  }

  return (
    <>
      <Row
        className="pr-1"
        leading={
          <IconCircle
            isFilled={isChecked}
            name={isChecked ? 'check' : 'clock-outline'}
            tone={isChecked ? 'success' : 'warning'}
            size={32}
          />
        }
        title={formatFold(fold)}
        trailing={
          <View className="flex-row">
            {isRun && (
              <IconButton
                icon={isOpen ? 'chevron-up' : 'chevron-down'}
                color="secondary"
                background="transparent"
                accessibilityLabel={t(isOpen ? 'tagRuns.hideTags' : 'tagRuns.showTags', { run: formatFold(fold) })}
                onPress={() => setIsOpen(!isOpen)}
              />
            )}
            <IconButton
              icon="close"
              color="secondary"
              background="transparent"
              accessibilityLabel={voidLabel}
              onPress={() => setIsVoiding(true)}
            />
          </View>
        }
      >
        <Text variant="caption" color="secondary">
          {details}
        </Text>
        {tagSpecies && tagSpecies !== getLoad(record).species && !tag.isSpare && (
          <InlineStatus
            icon="alert-outline"
            tone="warning"
            label={t('earTags.speciesMismatch', { species: t(`terms.species.${tagSpecies}`) })}
          />
        )}
        {isUnissued && <InlineStatus icon="alert-outline" tone="warning" label={t('tagRuns.outsideRanges')} />}
        {isVoiding && (
          <ReasonDialog
            draftKey={buildDraftKey('reason', record.id, tag.id)}
            tone="danger"
            title={voidLabel}
            message={isRun ? t('tagRuns.voidDetail', { number: formatNumber(fold.length) }) : t('earTags.voidDetail')}
            suggestions={Object.values(t('earTags.voidReasons', { returnObjects: true }))}
            confirmLabel={t(isRun ? 'tagRuns.voidConfirm' : 'earTags.voidConfirm')}
            onConfirm={voidTags}
            onClose={() => setIsVoiding(false)}
          />
        )}
      </Row>
      {isRun && isOpen && (
        <View className="border-t border-border bg-mist">
          {fold.map((member) => (
            <EarTagRow key={member.id} record={record} fold={[member]} />
          ))}
        </View>
      )}
    </>
  );
}
