import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ComparisonBars } from '@/components/ComparisonBars';
import { FieldPair } from '@/components/fields/FieldPair';
import { HeadField, WeightField } from '@/components/fields/QuantityFields';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Load } from '@/domain/caseFacts';
import { headSchema, measurementSchema } from '@/domain/fieldSchemas';
import { getWeightGapPercent, hasWeightGap } from '@/domain/receiptGaps';
import { formatPercent, formatWeight } from '@/format/numberText';

import type { ReceiptControl } from './useReceiptForm';

/** The received head and weight. Each difference from expected that would be an anomaly shows as it is typed. */
export function ReceivedLoadFields({ control, expected }: { control: ReceiptControl; expected?: Load }): ReactNode {
  const { t } = useTranslation();
  const [headText, weightText] = useWatch({ control, name: ['receivedHead', 'receivedWeightKg'] });
  const head = headSchema.safeParse(headText).data;
  const weightKg = measurementSchema.safeParse(weightText).data;
  const hasHeadMismatch = expected !== undefined && head !== undefined && head !== expected.head;
  const hasWeightMismatch =
    expected !== undefined && weightKg !== undefined && hasWeightGap(expected.weightKg, weightKg);

  return (
    <>
      <FieldPair>
        <HeadField
          hasNextInput
          control={control}
          name="receivedHead"
          label={t('terms.field.receivedHead')}
          isInvalid={hasHeadMismatch}
        />
        <WeightField
          control={control}
          name="receivedWeightKg"
          label={t('terms.field.receivedWeightKg')}
          isInvalid={hasWeightMismatch}
        />
      </FieldPair>
      {hasWeightMismatch && <WeightMismatch expectedKg={expected.weightKg} receivedKg={weightKg} />}
      {hasHeadMismatch && (
        <Notice
          tone="danger"
          icon="alert"
          title={t('receipt.headMismatch')}
          message={t('receipt.headMismatchDetail', { received: head, expected: expected.head })}
        />
      )}
    </>
  );
}

function WeightMismatch({ expectedKg, receivedKg }: { expectedKg: number; receivedKg: number }): ReactNode {
  const { t } = useTranslation();
  const difference = `${receivedKg < expectedKg ? '−' : '+'}${formatWeight(Math.abs(receivedKg - expectedKg))}`;

  return (
    <Notice
      tone="danger"
      icon="alert"
      title={t('receipt.weightMismatch')}
      action={
        <Text variant="bodyStrong" color="danger" className="max-w-[45%] text-right">
          {difference} · {formatPercent(getWeightGapPercent(expectedKg, receivedKg))}
        </Text>
      }
    >
      <ComparisonBars
        expected={{ label: t('receipt.expected'), value: expectedKg, text: formatWeight(expectedKg) }}
        actual={{ label: t('receipt.received'), value: receivedKg, text: formatWeight(receivedKg) }}
      />
      <Text variant="caption" color="danger">
        {t('receipt.overLimit')}
      </Text>
    </Notice>
  );
}
