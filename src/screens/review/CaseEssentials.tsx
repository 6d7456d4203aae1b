import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineStatus } from '@/components/Badge';
import { RowCard } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { needsReview } from '@/domain/anomalies';
import { getLoad } from '@/domain/caseFacts';
import { formatPhone } from '@/domain/phone';
import { formatAnimals, formatCaseNo, formatReporter, formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatWeight } from '@/format/numberText';
import { useDialer } from '@/screens/shared/useDialer';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Anomaly, Case } from '@/types/api';

import { CasePhotos } from './evidence/photos';

/** The case of an anomaly with its photos, the two people who can explain it, and the way to its trace. */
export function CaseEssentials({ record, shownAnomalies }: { record: Case; shownAnomalies: Anomaly[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialPhone, dialerDialog } = useDialer();
  const collectorPhone = useAppSelector(
    (state) => selectReference(state).collectors.find(({ id }) => id === record.collectorId)?.phone,
  );
  const isNarrow = useIsNarrow();
  const load = getLoad(record);
  const otherCount = record.anomalies.filter((other) => needsReview(other) && !shownAnomalies.includes(other)).length;

  const traceLabel = (
    <Text variant="labelStrong" color="brand">
      {t('trace.title')}
    </Text>
  );
  const renderCallButton = (name: string, phone: string): ReactNode => (
    <IconButton
      icon="phone"
      color="brand"
      background="brand-tint"
      accessibilityLabel={t('caseDetail.callPerson', { name })}
      onPress={() => dialPhone(phone)}
    />
  );

  return (
    <Section title={t('review.caseSection')} accessory={<StatusBadge status={record.status} />}>
      <RowCard>
        <Row
          className="pr-1"
          leading={<IconCircle name={speciesIcons[load.species]} />}
          title={formatVillage(record.village)}
          subtitle={joinDetails(formatAnimals(load), formatWeight(load.weightKg))}
          subtitleColor="ink"
          trailing={!isNarrow && traceLabel}
          onPress={() => navigation.dispatch(StackActions.push('CaseTrace', { caseId: record.id }))}
        >
          <Text variant="caption" color="secondary">
            {formatCaseNo(record)}
          </Text>
          {otherCount > 0 && (
            <InlineStatus icon="alert" tone="danger" label={t('review.otherOpen', { count: otherCount })} />
          )}
          {isNarrow && traceLabel}
        </Row>
        <Row
          leading={<IconCircle name="account-outline" />}
          title={formatReporter(record)}
          subtitle={joinDetails(
            t(record.origin === 'ownerless' ? 'terms.finder' : 'review.evidence.keeper'),
            formatPhone(record.reporterPhone),
          )}
          trailing={renderCallButton(formatReporter(record), record.reporterPhone)}
        />
        {record.collectorName !== undefined && (
          <Row
            leading={<IconCircle name="truck" />}
            title={record.collectorName}
            subtitle={joinDetails(t('terms.role.collector'), record.vehiclePlate)}
            trailing={collectorPhone !== undefined && renderCallButton(record.collectorName, collectorPhone)}
          />
        )}
      </RowCard>
      <CasePhotos record={record} />
      {dialerDialog}
    </Section>
  );
}
