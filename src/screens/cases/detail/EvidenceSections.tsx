import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Icon, IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { canEditOwnRecord, canRecordDisinfection, canRecordEvidence } from '@/domain/caseAccess';
import { findEvent, isValidRecord, listValidTags } from '@/domain/caseFacts';
import { getRequiredTagCount } from '@/domain/collectRequirements';
import { listSizeGroups } from '@/domain/sizeClasses';
import { type Fold, foldEarTags } from '@/domain/tagRuns';
import { formatAnimals, formatCause } from '@/format/caseText';
import { formatDisinfection, listOtherTimes, listSubjectTimes } from '@/format/historyText';
import { joinDetails } from '@/format/listText';
import { formatWeight } from '@/format/numberText';
import { formatFold, formatFoldQuantity } from '@/format/tagRunText';
import { formatTime } from '@/format/timeText';
import { PhotoImage } from '@/screens/photos/PhotoImage';
import { PhotoThumbnail } from '@/screens/photos/PhotoThumbnail';
import { SizeGroupList } from '@/screens/shared/SizeGroupList';
import { TimeNotes } from '@/screens/shared/TimeNotes';
import { useUser } from '@/services/ServicesContext';
import type { Case, EarTag } from '@/types/api';
import { UNSYNCED_VERSION } from '@/writes/item';

interface SectionProps {
  record: Case;
}

function HistoryBadge({ evidence }: { evidence: { voidReason?: string; isLate?: boolean } }): ReactNode {
  const { t } = useTranslation();
  if (isValidRecord(evidence)) return null;
  return <Badge icon="history" tone="neutral" label={t(evidence.voidReason ? 'terms.voided' : 'terms.late')} />;
}

export function InspectionSection({ record }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const canEdit = canRecordEvidence(useUser(), record);
  const inspections = [...(record.inspection ? [record.inspection] : []), ...record.lateInspections];
  if (inspections.length === 0) return null;

  return (
    <Section title={t('caseDetail.sections.inspection')}>
      <RowCard>
        {inspections.map((inspection) => (
          <Row
            key={inspection.id}
            leading={<IconCircle name="clipboard-text-outline" tone="brand" />}
            title={`${formatAnimals(inspection)} · ${formatWeight(inspection.weightKg)}`}
            subtitle={[formatCause(inspection.cause), inspection.by.name, formatTime(inspection.at, now)].join(' · ')}
            trailing={<HistoryBadge evidence={inspection} />}
            onPress={
              canEdit && !inspection.isLate ? () => navigation.navigate('Inspection', { caseId: record.id }) : undefined
            }
          >
            <SizeGroupList groups={listSizeGroups(inspection)} />
            {inspection.notes !== '' && <Text variant="label">{inspection.notes}</Text>}
            <TimeNotes notes={listOtherTimes(inspection, now)} />
            <TimeNotes
              notes={listSubjectTimes([[t('trace.step.call'), [{ sentAt: inspection.sourceCallSentAt }]]], now)}
            />
          </Row>
        ))}
      </RowCard>
    </Section>
  );
}

export function PhotoSection({ record: { photos } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (photos.length === 0) return null;
  const unsentCount = photos.filter(({ version }) => version === UNSYNCED_VERSION).length;
  const status =
    unsentCount > 0 ? (
      <InlineStatus
        icon="cloud-upload-outline"
        tone="warning"
        label={t('caseDetail.unsentCount', { count: unsentCount })}
      />
    ) : (
      <InlineStatus
        icon="cloud-check-outline"
        tone="success"
        label={t('caseDetail.uploadedCount', { count: photos.length })}
      />
    );

  return (
    <Section title={t('caseDetail.sections.photos')} accessory={status}>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo) => (
          <View key={photo.id} className="w-1/4 p-1">
            <PhotoThumbnail photo={photo} className="h-[68px]" />
          </View>
        ))}
      </View>
      <TimeNotes notes={listOtherTimes(photos, now)} />
    </Section>
  );
}

function TagLine({ fold }: { fold: Fold<EarTag> }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [tag] = fold;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
      <Icon
        name={fold.length > 1 ? 'tag-multiple-outline' : 'tag-outline'}
        color={isValidRecord(tag) ? 'brand' : 'secondary'}
      />
      <Text selectable variant="labelStrong" color={isValidRecord(tag) ? 'ink' : 'secondary'} className="grow">
        {formatFold(fold)}
      </Text>
      <HistoryBadge evidence={tag} />
      <Text variant="caption" color="secondary">
        {joinDetails(
          formatFoldQuantity(fold),
          tag.isSpare && t('earTags.spare'),
          t(`earTags.method.${tag.method}`, { time: formatTime(tag.scannedAt, now) }),
        )}
      </Text>
      <TimeNotes notes={listOtherTimes(tag, now)} />
    </View>
  );
}

export function EarTagSection({ record }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = canRecordEvidence(useUser(), record) && record.status !== 'on_site';
  const count = listValidTags(record).length;
  const required = getRequiredTagCount(record) ?? count;
  // Until Collect the checklist asks for the first tag. Afterwards a corrected species can make tags required.
  const hasTags = record.earTags.length > 0;
  if (!hasTags && (required === 0 || !findEvent(record, 'collected'))) return null;
  const isComplete = count === required;

  return (
    <Section
      title={t('caseDetail.sections.earTags')}
      accessory={
        <InlineStatus
          icon={isComplete ? 'check' : 'alert-circle-outline'}
          tone={isComplete ? 'success' : 'warning'}
          label={t('caseDetail.tagCount', { count, required })}
        />
      }
    >
      {hasTags && (
        <RowCard>
          {foldEarTags(record.earTags).map((fold) => (
            <TagLine key={fold[0].id} fold={fold} />
          ))}
        </RowCard>
      )}
      {canEdit && (
        <Button
          isCompact
          variant="tint"
          icon="barcode-scan"
          label={t(hasTags ? 'caseDetail.correctTags' : 'earTags.title')}
          onPress={() => navigation.navigate('EarTags', { caseId: record.id })}
        />
      )}
    </Section>
  );
}

export function DisinfectionSection({ record }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  if (record.disinfections.length === 0) return null;
  const openForm = (disinfectionId?: string): void =>
    navigation.navigate('Disinfection', { caseId: record.id, disinfectionId });

  return (
    <Section title={t('caseDetail.sections.disinfection')}>
      <RowCard>
        {record.disinfections.map((disinfection) => (
          <Row
            key={disinfection.id}
            leading={
              <View className="size-10 overflow-hidden rounded-xl bg-mist">
                <PhotoImage
                  photo={{ id: disinfection.photoId, caseId: disinfection.caseId, kind: 'disinfection' }}
                  size="thumbnail"
                />
              </View>
            }
            title={formatDisinfection(disinfection)}
            subtitle={`${disinfection.agent} · ${formatTime(disinfection.at, now)}`}
            trailing={<HistoryBadge evidence={disinfection} />}
            onPress={
              canEditOwnRecord(user, record, disinfection) && !disinfection.isLate
                ? () => openForm(disinfection.id)
                : undefined
            }
          >
            <TimeNotes notes={listOtherTimes(disinfection, now)} />
          </Row>
        ))}
      </RowCard>
      {canRecordDisinfection(user, record) && (
        <Button
          isCompact
          variant="tint"
          icon="plus"
          label={t('caseDetail.addDisinfection')}
          onPress={() => openForm()}
        />
      )}
    </Section>
  );
}
