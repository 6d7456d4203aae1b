import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TimelineEntry } from '@/components/Timeline';
import { canCreateCase } from '@/domain/caseAccess';
import type { LostCase } from '@/domain/lostWork';
import { type FieldName, formatField } from '@/format/fieldText';
import { formatTime } from '@/format/timeText';
import { PhotoImage } from '@/screens/photos/PhotoImage';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectLostCase } from '@/store/lostWork';
import type { Case, Photo } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { listTimelineRows, type TimelineRow } from './timelineRows';

/** In the order of the New case form. */
const REPORT_FIELDS: FieldName[] = [
  'origin',
  'reporterPhone',
  'sourceCallAt',
  'reporterName',
  'regionId',
  'lat',
  'species',
  'reportedHead',
  'estimatedWeightKg',
];

/** What was lost of one case, read-only. */
export function LostCaseScreen({ route, navigation }: ScreenProps<'LostCase'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const user = useUser();
  const { lostWork } = useUserServices();
  const { caseId } = route.params;
  // A removed entry stays on the screen while that slides away.
  const lostCase = useAppSelector(
    (state) => selectLostCase(state, caseId),
    (previous, next) => !next || previous === next,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  if (!lostCase) return null;
  const rows = listTimelineRows(lostCase, now);

  function renderMainAction({ isWholeCase }: LostCase): ReactNode {
    if (!isWholeCase)
      return <Button label={t('lostWork.openCase')} onPress={() => navigation.push('CaseDetail', { caseId })} />;
    return (
      canCreateCase(user) && <Button label={t('caseList.newCase')} onPress={() => navigation.navigate('NewCase')} />
    );
  }

  return (
    <Screen
      header={<Header title={t('lostWork.title')} subtitle={lostCase.heldCopy.caseNo} />}
      footer={renderMainAction(lostCase)}
      isScrollable={false}
      hasBanner={false}
    >
      <FlashList
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => <RecordEntry row={item} isLast={index === rows.length - 1} />}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          <View className="gap-3 pb-2 pt-1">
            <LossNotice lostCase={lostCase} />
            {lostCase.isWholeCase && <ReportSection record={lostCase.heldCopy} />}
            <Section title={t('lostWork.records')} />
          </View>
        }
        ListFooterComponent={
          <View className="gap-4">
            {!lostCase.isWholeCase && <ReportSection record={lostCase.heldCopy} />}
            <Button
              variant="outline"
              icon="trash-can-outline"
              label={t('lostWork.remove')}
              onPress={() => setIsConfirming(true)}
            />
          </View>
        }
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('lostWork.removeQuestion')}
          message={t('lostWork.removeDetail')}
          confirmLabel={t('lostWork.confirmRemoval')}
          onConfirm={() => lostWork.remove(caseId).then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function LossNotice({ lostCase: { id, isWholeCase, heldCopy } }: { lostCase: LostCase }): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectCase(state, id)?.status);
  if (isWholeCase) {
    return (
      <Notice
        tone="danger"
        icon="file-remove-outline"
        title={t('lostWork.wholeCaseTitle')}
        message={t('lostWork.wholeCaseDetail')}
      />
    );
  }
  const message =
    status && status !== heldCopy.status
      ? t('lostWork.statusChange', { current: t(`terms.status.${status}`), held: t(`terms.status.${heldCopy.status}`) })
      : t('lostWork.recordsDetail');
  return <Notice tone="warning" icon="history" title={t('lostWork.recordsTitle')} message={message} />;
}

function ReportSection({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const fields: FieldName[] = record.isEpidemicSuspected ? [...REPORT_FIELDS, 'isEpidemicSuspected'] : REPORT_FIELDS;
  return (
    <Section title={t('lostWork.report')}>
      <RowCard>
        {fields.map((field) => (
          <View accessible key={field} className="flex-row flex-wrap justify-between gap-x-3 px-3 py-2">
            <Text variant="label" color="secondary">
              {t(`terms.field.${field}`)}
            </Text>
            <Text selectable variant="labelStrong" className="shrink">
              {formatField(field, record, now)}
            </Text>
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

function RecordEntry({
  row: { key, at, picture, ...entry },
  isLast,
}: {
  row: TimelineRow;
  isLast: boolean;
}): ReactNode {
  const now = useNow();
  return (
    <TimelineEntry isProminent {...entry} time={formatTime(at, now)} isLast={isLast}>
      {picture && <LostPicture key={key} {...picture} label={entry.title} />}
    </TimelineEntry>
  );
}

/** The phone has the picture if it is a signature, is unsent, or is still in the image cache. */
function LostPicture({ photo, dataUri, label }: { photo: Photo; dataUri?: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [isMissing, setIsMissing] = useState(false);
  if (isMissing) return <Hint icon="image-off-outline" text={t('lostWork.noPicture')} />;
  return (
    <View className="mt-1 size-28 overflow-hidden rounded-xl bg-mist">
      {dataUri ? (
        <Image accessibilityLabel={label} source={dataUri} contentFit="contain" style={{ flex: 1 }} />
      ) : (
        <PhotoImage photo={photo} size="thumbnail" onError={() => setIsMissing(true)} />
      )}
    </View>
  );
}
