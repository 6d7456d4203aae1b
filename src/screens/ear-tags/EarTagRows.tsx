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
import { formatEarTag, getTagSpecies } from '@/domain/earTag';
import { formatTagRefusal } from '@/format/failureText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useUserServices } from '@/services/ServicesContext';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import type { Case, EarTag } from '@/types/api';
import { UNSYNCED_VERSION } from '@/writes/item';

import type { TagRefusal } from './useEarTags';

export function RefusedTagRow({ tagNo, failure, dismiss }: TagRefusal): ReactNode {
  const { t } = useTranslation();
  // The server's refusal arrives after the scan has already vibrated as accepted.
  useEffect(() => vibrateForScan('refused'), []);

  return (
    <View role="alert" className="flex-row gap-3 rounded-2xl bg-danger-tint p-3">
      <IconCircle isFilled name="close" tone="danger" size={32} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color="danger" className="pr-6">
          {formatEarTag(tagNo)}
          <Text variant="captionStrong" color="danger">{`  ${t('earTags.refused')}`}</Text>
        </Text>
        <Text variant="label">{formatTagRefusal(tagNo, failure)}</Text>
        {failure.code === 'tag_duplicate' && (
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
          accessibilityLabel={t('earTags.dismiss', { tagNo })}
          onPress={dismiss}
        />
      </View>
    </View>
  );
}

export function EarTagRow({ record, tag }: { record: Case; tag: EarTag }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { outbox } = useUserServices();
  const isOffline = useAppSelector(selectIsOffline);
  const [isVoiding, setIsVoiding] = useState(false);
  const isChecked = tag.version !== UNSYNCED_VERSION;
  const tagSpecies = getTagSpecies(tag.tagNo);
  const voidLabel = t('earTags.void', { tagNo: formatEarTag(tag.tagNo) });
  const details = joinDetails(
    t(`earTags.method.${tag.method}`, { time: formatTime(tag.scannedAt, now) }),
    tag.isSpare && t('earTags.spare'),
    !isChecked && t(isOffline ? 'earTags.notChecked' : 'earTags.checking'),
  );

  return (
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
      title={formatEarTag(tag.tagNo)}
      trailing={
        <IconButton
          icon="close"
          color="secondary"
          background="transparent"
          accessibilityLabel={voidLabel}
          onPress={() => setIsVoiding(true)}
        />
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
      {isVoiding && (
        <ReasonDialog
          draftKey={buildDraftKey('reason', record.id, tag.id)}
          tone="danger"
          title={voidLabel}
          message={t('earTags.voidDetail')}
          suggestions={Object.values(t('earTags.voidReasons', { returnObjects: true }))}
          confirmLabel={t('earTags.voidConfirm')}
          onConfirm={(voidReason) =>
            outbox.add(record.id, { type: 'voidEarTag', recordId: tag.id, body: { version: tag.version, voidReason } })
          }
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Row>
  );
}
