import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getLoad, listValidTags } from '@/domain/caseFacts';
import { formatAnimals } from '@/format/caseText';
import { listOtherTimes } from '@/format/historyText';
import { formatWeight } from '@/format/numberText';
import { formatTime } from '@/format/timeText';
import { TimeNotes } from '@/screens/shared/TimeNotes';
import type { Case } from '@/types/api';

export function ReceiptSection({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { receipt } = record;
  if (!receipt) return null;
  const tagCount = listValidTags(record).length;

  return (
    <Section title={t('caseDetail.sections.receipt')}>
      <Card>
        <Row
          leading={<IconCircle name="factory" tone="success" />}
          title={`${formatAnimals({ species: getLoad(record).species, head: receipt.receivedHead })} · ${formatWeight(receipt.receivedWeightKg)}`}
          subtitle={[
            t(`terms.disposalMethod.${receipt.disposalMethod}`),
            receipt.by.name,
            formatTime(receipt.disposedAt, now),
          ].join(' · ')}
        >
          <Text variant="label" color="secondary">
            {[
              record.plantName,
              tagCount > 0 && t('caseDetail.tagsMatched', { count: receipt.tagsMatched, total: tagCount }),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <TimeNotes notes={listOtherTimes(receipt, now)} />
        </Row>
      </Card>
    </Section>
  );
}
