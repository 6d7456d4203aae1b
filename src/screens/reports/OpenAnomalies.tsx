import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ErrorHint, Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { formatFailure } from '@/format/failureText';
import { usePagedRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import type { DatedReport } from '@/services/reports';

import { AnomalyRow } from './AnomalyRow';

const PREVIEW_COUNT = 3;

/** The newest open anomalies of a report's cases. */
export function OpenAnomalies({ datedReport: { query, report } }: { datedReport: DatedReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, isLoading, failure } = usePagedRead(reads.listAnomalies, {
    ...query,
    state: 'open',
    severity: 'alarm',
  });
  // The list is the later answer, so it stands if the last anomalies were resolved after the report was made.
  const count = items.length === 0 && !isLoading && !failure ? 0 : report.openAnomalyCount;

  return (
    <Section
      title={t('caseDetail.sections.anomalies')}
      accessory={count > 0 && <Badge icon="alert" tone="danger" label={t('reports.openCount', { count })} />}
    >
      {count === 0 && <Hint icon="check-circle-outline" color="success" text={t('reports.noOpenAnomalies')} />}
      {isLoading && count > 0 && <Skeleton rowCount={Math.min(count, PREVIEW_COUNT)} />}
      {count > 0 && <ErrorHint text={failure && formatFailure(failure)} />}
      {items.length > 0 && count > 0 && (
        <RowCard>
          {items.slice(0, PREVIEW_COUNT).map((anomaly) => (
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
