import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineStatus } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { isWithCollector } from '@/domain/transitions';
import { formatTime } from '@/format/timeText';
import { useDialer } from '@/screens/shared/useDialer';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case } from '@/types/api';

/** Who has the case, and whether they have seen it. A suspended app hears nothing, so the dispatcher may need to call. */
export function CollectorCard({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { dialPhone, dialerDialog } = useDialer();
  const collector = useAppSelector((state) =>
    selectReference(state).collectors.find(({ id }) => id === record.collectorId),
  );
  const { collectorName = '', acceptedAt, status } = record;

  const callButton = collector && (
    <IconButton
      icon="phone"
      color="brand"
      background="brand-tint"
      accessibilityLabel={t('caseDetail.callPerson', { name: collectorName })}
      onPress={() => dialPhone(collector.phone)}
    />
  );
  return (
    <Card>
      <Row
        leading={<IconCircle name="truck" />}
        title={collectorName}
        subtitle={record.vehiclePlate}
        trailing={callButton}
      >
        {isWithCollector(status) && !acceptedAt && (
          <InlineStatus icon="timer-sand" tone="warning" label={t('caseList.notAccepted')} />
        )}
        {status === 'assigned' && acceptedAt && (
          <InlineStatus
            icon="check"
            tone="success"
            label={t('caseDetail.acceptedAt', { time: formatTime(acceptedAt, now) })}
          />
        )}
      </Row>
      {dialerDialog}
    </Card>
  );
}
