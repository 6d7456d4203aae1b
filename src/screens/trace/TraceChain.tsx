import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { Hint } from '@/components/Hint';
import { IconCircle, type IconName } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { TimelineEntry } from '@/components/Timeline';
import { VerificationBadge } from '@/components/VerificationBadge';
import { needsReview } from '@/domain/anomalies';
import { getLoad } from '@/domain/caseFacts';
import { formatAnimals, formatCaseNo, formatRegion, formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { CaseNotices } from '@/screens/cases/detail/CaseNotices';
import { PhotoThumbnail } from '@/screens/photos/PhotoThumbnail';
import { TimeNotes } from '@/screens/shared/TimeNotes';
import { useUser } from '@/services/ServicesContext';
import { selectStoredCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { Tone } from '@/theme';
import type { Case, RefusedTag, Trace } from '@/types/api';

import { FlagButton, ReviewedAnomaly } from './AnomalyReview';
import { RefusedTagList } from './RefusedTagList';
import { listTraceSteps, type TraceStep } from './traceSteps';
import { TripCard } from './TripCard';

export function TraceChain({ trace, refusedTags }: { trace: Trace; refusedTags: RefusedTag[] }): ReactNode {
  const { role } = useUser();
  const { case: record, track } = trace;
  const storedCase = useAppSelector((state) => selectStoredCase(state, record));
  const steps = listTraceSteps(trace, storedCase, useNow());

  return (
    <>
      <CaseHeading record={record} />
      <CaseNotices record={record} />
      <RefusedTagList refusedTags={refusedTags} />
      {record.anomalies
        .filter(({ type }) => type === 'manual_flag')
        .map((flag) => (
          <ReviewedAnomaly key={flag.id} anomaly={flag} />
        ))}
      <View>
        {steps.map((step, index) => (
          <StepEntry
            key={step.name}
            step={step}
            isCancelled={record.status === 'cancelled'}
            isLast={index === steps.length - 1}
          >
            {step.name === 'track' && track && <TripCard track={track} />}
          </StepEntry>
        ))}
      </View>
      {role === 'supervisor' && <FlagButton caseId={record.id} />}
    </>
  );
}

function CaseHeading({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const load = getLoad(record);
  const count = record.anomalies.filter(needsReview).length;
  return (
    <Card>
      <Row
        className="gap-2 py-3 pr-1"
        leading={<IconCircle name={speciesIcons[load.species]} size={48} />}
        title={formatVillage(record.village)}
        subtitle={joinDetails(formatAnimals(load), record.township && formatRegion(record.township))}
        subtitleColor="ink"
        trailing={
          <View className="items-end gap-1">
            <StatusBadge status={record.status} />
            {record.verification && record.verification !== 'review' && (
              <VerificationBadge verification={record.verification} />
            )}
            {count > 0 && <Badge icon="alert" tone="danger" label={t('trace.anomalyCount', { count })} />}
          </View>
        }
        onPress={() => navigation.dispatch(StackActions.push('CaseDetail', { caseId: record.id }))}
      >
        <Text variant="caption" color="secondary">
          {formatCaseNo(record)}
        </Text>
      </Row>
    </Card>
  );
}

function getStepStyle({ name, icon, at, anomalies }: TraceStep): { icon: IconName; tone: Tone; isFilled: boolean } {
  if (anomalies.some(needsReview)) return { icon: 'alert', tone: 'danger', isFilled: true };
  if (!at) return { icon: 'dots-horizontal', tone: 'neutral', isFilled: false };
  if (name === 'disposal') return { icon, tone: 'success', isFilled: true };
  return { icon, tone: 'brand', isFilled: false };
}

interface StepEntryProps {
  step: TraceStep;
  isCancelled: boolean;
  isLast: boolean;
  children: ReactNode;
}

function StepEntry({ step, isCancelled, isLast, children }: StepEntryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { name, at, details, timeNotes, edits, photos, anomalies } = step;

  return (
    <TimelineEntry
      isProminent
      {...getStepStyle(step)}
      title={t(`trace.step.${name}`)}
      time={at ? formatTime(at, now) : t(isCancelled ? 'trace.never' : 'trace.notYet')}
      details={details}
      isLast={isLast}
    >
      <TimeNotes notes={timeNotes} />
      {edits.map((edit, index) => (
        <Hint key={index} icon="pencil-outline" color="warning" text={edit} />
      ))}
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {photos.map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} className="size-14" />
          ))}
        </View>
      )}
      {children}
      {anomalies.map((anomaly) => (
        <View key={anomaly.id} className="pt-1">
          <ReviewedAnomaly anomaly={anomaly} photo={photos.find(({ id }) => id === anomaly.figures.photoId)} />
        </View>
      ))}
    </TimelineEntry>
  );
}
