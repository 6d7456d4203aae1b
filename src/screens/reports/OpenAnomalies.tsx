import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ErrorHint, Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { isArrivalNote } from '@/domain/anomalies';
import { formatFailure } from '@/format/failureText';
import { useLoad } from '@/screens/shared/useLoad';
import type { DatedReport } from '@/services/reports';
import { useUserServices } from '@/services/ServicesContext';

import { AnomalyRow } from './AnomalyRow';

const PREVIEW_COUNT = 3;

/** The newest open anomalies of a report. */
export function OpenAnomalies({ datedReport: { query, report } }: { datedReport: DatedReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useUserServices();
  const count = report.openAnomalyCount;
  const { result, isLoading, failure } = useLoad(
    useCallback(
      async () => (count > 0 ? api.listAnomalies({ ...query, state: 'open' }) : undefined),
      [api, count, query],
    ),
  );

  return (
    <Section
      title={t('caseDetail.sections.anomalies')}
      accessory={count > 0 && <Badge icon="alert" tone="danger" label={t('reports.openCount', { count })} />}
    >
      {count === 0 && <Hint icon="check-circle-outline" color="success" text={t('reports.noOpenAnomalies')} />}
      {count > 0 && isLoading && <Skeleton rowCount={Math.min(count, PREVIEW_COUNT)} />}
      <ErrorHint text={failure && formatFailure(failure)} />
      {result && (
        <RowCard>
          {result.items
            .filter((anomaly) => !isArrivalNote(anomaly))
            .slice(0, PREVIEW_COUNT)
            .map((anomaly) => (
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
