import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { verificationStyles } from '@/components/caseIcons';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { dismissAlerts } from '@/components/Toast';
import { type Total, TotalsCard } from '@/components/TotalsCard';
import { isRejected } from '@/domain/anomalies';
import { getNextStep } from '@/domain/caseAccess';
import { findEvent } from '@/domain/caseFacts';
import { parseDraftKey } from '@/domain/drafts';
import { isOpen } from '@/domain/transitions';
import { formatCaseNo, formatVillage } from '@/format/caseText';
import { splitDuration } from '@/format/timeText';
import { i18n } from '@/i18n';
import { AnomalyNotice } from '@/screens/shared/AnomalyNotice';
import { CallDispatcherButton } from '@/screens/shared/CallDispatcherButton';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { CaseSyncStatus } from '@/screens/shared/CaseSyncStatus';
import { DraftList } from '@/screens/shared/DraftList';
import { buildLoadTotals } from '@/screens/shared/loadTotals';
import { useFocusedSelector } from '@/screens/shared/useFocusedSelector';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import { SlipRow } from '@/screens/slip/SlipRow';
import { TrackingWarning } from '@/screens/vehicles/TrackingBanner';
import { VisitSection } from '@/screens/visit/VisitSection';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectIsUnread } from '@/store/assignments';
import { selectDrafts } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';
import { selectSyncState } from '@/store/outbox';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { CaseMap } from './CaseMap';
import { CaseNotices } from './CaseNotices';
import { CaseTimeline } from './CaseTimeline';
import { CollectChecklist } from './CollectChecklist';
import { CollectorCard } from './CollectorCard';
import { DisinfectionSection, EarTagSection, InspectionSection, PhotoSection } from './EvidenceSections';
import { NextStepAction } from './NextStepAction';
import { OtherActions } from './OtherActions';
import { ProgressSteps } from './ProgressSteps';
import { ReceiptSection } from './ReceiptSection';
import { ReporterCard } from './ReporterCard';

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const { assignments } = useUserServices();
  const isUnread = useAppSelector((state) => selectIsUnread(state, caseId));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isUnread && isFocused) assignments.markRead(caseId);
  }, [assignments, caseId, isFocused, isUnread]);

  // The toast of the case's assignment would only cover the case itself.
  useEffect(() => dismissAlerts(caseId), [caseId]);

  return (
    <CaseLoader caseId={caseId} title={t('caseDetail.title')}>
      {(record, reload) => <CaseDetail record={record} reload={reload} />}
    </CaseLoader>
  );
}

/** How long an open case has been in its status, or how long a closed one took. */
function buildDurationTotal(record: Case, now: number): Total {
  const statusTime = Date.parse(findEvent(record, record.status)?.at ?? record.updatedAt);
  const isCaseOpen = isOpen(record.status);
  const { value, unit } = splitDuration(isCaseOpen ? now - statusTime : statusTime - Date.parse(record.createdAt));
  return {
    icon: 'timer-outline',
    label: isCaseOpen ? i18n.t(`terms.status.${record.status}`) : i18n.t('caseDetail.totalTime'),
    value: String(value),
    unit,
  };
}

function hasLateEvidence({ lateInspections, earTags, photos, disinfections }: Case): boolean {
  return [...lateInspections, ...earTags, ...photos, ...disinfections].some(({ isLate }) => isLate);
}

function CaseDrafts({ record }: { record: Case }): ReactNode {
  const targetIds = [record, ...record.disinfections].map(({ id }) => id);
  // A reason's dialog opens over this screen, and shows its own draft.
  const drafts = Object.values(useFocusedSelector(selectDrafts)).filter(({ key }) => {
    const { formName, targetId = '' } = parseDraftKey(key);
    return formName !== 'reason' && targetIds.includes(targetId);
  });
  return <DraftList drafts={drafts} />;
}

interface CaseDetailProps {
  record: Case;
  reload: () => Promise<void>;
}

const CaseDetail = memo(function CaseDetail({ record, reload }: CaseDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const refreshControl = usePullToRefresh(reload);
  const syncState = useAppSelector((state) => selectSyncState(state, record.id));
  const step = getNextStep(user, record);

  const codeButton = (
    <IconButton
      icon="qrcode"
      accessibilityLabel={t('caseCode.title')}
      onPress={() => navigation.navigate('CaseCode', { caseId: record.id })}
    />
  );

  return (
    <Screen
      header={
        <Header title={formatVillage(record.village)} subtitle={formatCaseNo(record)} action={codeButton}>
          {syncState && <CaseSyncStatus state={syncState} />}
        </Header>
      }
      footer={step && <NextStepAction key={step} record={record} step={step} />}
      refreshControl={refreshControl}
    >
      {record.status !== 'cancelled' && <ProgressSteps status={record.status} />}
      <CaseNotices record={record} />
      {record.verification && (
        <Notice
          {...verificationStyles[record.verification]}
          title={t(`verification.${record.verification}`)}
          message={t(`verification.detail.${record.verification}`)}
        />
      )}
      <CaseDrafts record={record} />
      {record.collectorId === user.id && <TrackingWarning />}
      <TotalsCard totals={[...buildLoadTotals(record), buildDurationTotal(record, now)]} />
      <ReporterCard record={record} />
      {record.collectorId !== undefined && record.collectorId !== user.id && <CollectorCard record={record} />}
      <OtherActions record={record} />
      {step === 'collect' && <CollectChecklist record={record} />}
      <VisitSection record={record} />
      {record.anomalies
        .filter((anomaly) => !anomaly.resolved || isRejected(anomaly))
        .map((anomaly) => (
          <AnomalyNotice key={anomaly.id} anomaly={anomaly} />
        ))}
      {record.inspection && record.status !== 'cancelled' && <SlipRow record={record} />}
      <CaseMap record={record} />
      {(step === 'arrive' || (step === 'collect' && !record.inspection)) && (
        <View className="pt-1">
          <Section title={t('caseDetail.nothingOnSite')} accessory={<CallDispatcherButton />} />
        </View>
      )}
      <ReceiptSection record={record} />
      <InspectionSection record={record} />
      <PhotoSection record={record} />
      <EarTagSection record={record} />
      <DisinfectionSection record={record} />
      {hasLateEvidence(record) && <Hint icon="history" text={t('caseDetail.lateEvidence')} />}
      <CaseTimeline record={record} />
    </Screen>
  );
});
