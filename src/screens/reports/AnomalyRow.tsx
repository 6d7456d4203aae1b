import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { findAnomaly, isRejected, listResolutions } from '@/domain/anomalies';
import { formatAnomalyDetail, formatAnomalyTitle, formatResolution } from '@/format/anomalyText';
import { formatRegion } from '@/format/caseText';
import { formatDayAndTime } from '@/format/timeText';
import { getAnomalyStyle } from '@/screens/shared/AnomalyNotice';
import { useUser } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { ListedAnomaly } from '@/types/api';

export function AnomalyRow({ anomaly: listed }: { anomaly: ListedAnomaly }): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  const now = useNow();
  // The phone's copy of the case shows a resolution that was made after this page was fetched.
  const cached = useAppSelector((state) => findAnomaly(selectCase(state, listed.caseId), listed.id));
  const isCachedNewer = cached !== undefined && listResolutions(cached).length > listResolutions(listed).length;
  const anomaly = isCachedNewer ? { ...listed, ...cached } : listed;
  const { caseId, id: anomalyId } = anomaly;
  const { icon, tone } = getAnomalyStyle(anomaly);
  return (
    <Row
      className="pr-1"
      leading={<IconCircle name={icon} tone={tone} />}
      title={formatAnomalyTitle(anomaly)}
      subtitle={formatAnomalyDetail(anomaly)}
      subtitleColor="ink"
      onPress={() =>
        role === 'supervisor'
          ? navigation.navigate('Anomaly', { caseId, anomalyId })
          : navigation.navigate('CaseTrace', { caseId })
      }
    >
      <Text variant="caption" color="secondary">
        {[formatRegion(anomaly.county), anomaly.caseNo, formatDayAndTime(anomaly.createdAt, now)].join(' · ')}
      </Text>
      {anomaly.resolved && (
        <Text variant="caption" color={isRejected(anomaly) ? 'danger' : 'success'}>
          {formatResolution(anomaly)}
        </Text>
      )}
    </Row>
  );
}
