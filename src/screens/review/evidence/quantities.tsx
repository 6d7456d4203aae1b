import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Bar, ComparisonBars } from '@/components/ComparisonBars';
import { getLoad } from '@/domain/caseFacts';
import { getHeadUnit } from '@/format/caseText';
import { formatMinutes } from '@/format/checkText';
import { formatNumber, formatWeight } from '@/format/numberText';

import type { EvidenceProps } from './types';

const MAX_TRANSIT_HOURS = 24;

function buildWeightBar(label: string, weightKg = 0): Bar {
  return { label, value: weightKg, text: formatWeight(weightKg) };
}

export function WeightBars({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ComparisonBars
      expected={buildWeightBar(t('review.evidence.inspected'), figures.inspectedWeightKg)}
      actual={buildWeightBar(t('review.evidence.received'), figures.receivedWeightKg)}
    />
  );
}

export function HeadBars({ anomaly: { figures }, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { inspectedHead, receivedHead, collectedHead } = figures;
  const unit = getHeadUnit(getLoad(record).species);
  const buildBar = (label: string, head = 0): Bar => ({ label, value: head, text: `${formatNumber(head)} ${unit}` });
  return (
    <ComparisonBars
      expected={buildBar(t('review.evidence.inspected'), inspectedHead)}
      actual={
        receivedHead === undefined
          ? buildBar(t('review.evidence.collected'), collectedHead)
          : buildBar(t('review.evidence.received'), receivedHead)
      }
    />
  );
}

export function WeightPerHeadBars({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { inspectedWeightKg = 0, inspectedHead = 1, minKgPerHead = 0, maxKgPerHead } = figures;
  const { head, weightKg } = figures.group ?? { head: inspectedHead, weightKg: inspectedWeightKg };
  const kgPerHead = weightKg / head;
  return (
    <ComparisonBars
      expected={
        kgPerHead < minKgPerHead
          ? buildWeightBar(t('review.evidence.lightest'), minKgPerHead)
          : buildWeightBar(t('review.evidence.heaviest'), maxKgPerHead)
      }
      actual={buildWeightBar(t('review.evidence.perHead'), kgPerHead)}
    />
  );
}

export function TransitBars({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { transitMinutes = 0 } = figures;
  return (
    <ComparisonBars
      expected={{
        label: t('review.evidence.limit'),
        value: MAX_TRANSIT_HOURS * 60,
        text: `${MAX_TRANSIT_HOURS} ${t('time.hourUnit')}`,
      }}
      actual={{ label: t('review.evidence.onVehicle'), value: transitMinutes, text: formatMinutes(transitMinutes) }}
    />
  );
}
