import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ErrorHint, Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { formatFailure } from '@/format/failureText';
import { useRead } from '@/screens/shared/useRead';
import { ANOMALY_PREVIEW_COUNT, reads } from '@/services/reads';
import type { DatedReport } from '@/services/reports';

import { AnomalyRow } from './AnomalyRow';

/** The newest open anomalies of a report. */
export function OpenAnomalies({ datedReport: { query, report } }: { datedReport: DatedReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCount = report.openAnomalyCount;
  const {
    result: anomalies,
    isLoading,
    failure,
  } = useRead(reads.previewOpenAnomalies, openCount > 0 ? { query, openCount } : skipToken);
  // The list is the later answer, so it stands if the last anomalies were resolved after the report was made.
  const count = anomalies?.length === 0 ? 0 : openCount;

  return (
    <Section
      title={t('caseDetail.sections.anomalies')}
      accessory={count > 0 && <Badge icon="alert" tone="danger" label={t('reports.openCount', { count })} />}
    >
      {count === 0 && <Hint icon="check-circle-outline" color="success" text={t('reports.noOpenAnomalies')} />}
      {isLoading && <Skeleton rowCount={Math.min(count, ANOMALY_PREVIEW_COUNT)} />}
      <ErrorHint text={failure && formatFailure(failure)} />
      {anomalies && count > 0 && (
        <RowCard>
          {anomalies.map((anomaly) => (
            <AnomalyRow key={anomaly.id} anomaly={anomaly} />
          ))}
        </RowCard>
      )}
      <Button
        isCompact
        variant="tint"
        label={t('reports.allAnomalies')}
        onPress={() => navigation.navigate('Anomalies', { query })}
      />
    </Section>
  );
}
