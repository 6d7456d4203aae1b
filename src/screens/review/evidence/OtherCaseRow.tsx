import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { findEvent } from '@/domain/caseFacts';
import { formatCaseSummary } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { useCase } from '@/screens/shared/useCase';

/** The case that an anomaly compares its own with. It leads to that case's trace. */
export function OtherCaseRow({ caseId, caseNo }: { caseId: string; caseNo?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { record } = useCase(caseId);
  const statusTime = record && (findEvent(record, record.status)?.at ?? record.createdAt);

  return (
    <Row
      className="border-t border-border pr-1"
      leading={<IconCircle name="link-variant" />}
      title={t('review.evidence.otherCase')}
      subtitle={record ? formatCaseSummary(record) : caseNo}
      subtitleColor="ink"
      onPress={() => navigation.dispatch(StackActions.push('CaseTrace', { caseId }))}
    >
      {record && statusTime && (
        <Text variant="caption" color="secondary">
          {joinDetails(
            record.reporterName,
            record.collectorName,
            `${t(`terms.status.${record.status}`)} ${formatTime(statusTime, now)}`,
          )}
        </Text>
      )}
    </Row>
  );
}
