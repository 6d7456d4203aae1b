import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { ErrorHint, Hint } from '@/components/Hint';
import { Text } from '@/components/Text';
import { getLoad, listValidTags } from '@/domain/caseFacts';
import { hasWeightGap } from '@/domain/receiptGaps';
import { formatHeadGap, formatWeightGap } from '@/format/anomalyText';
import { formatAnimals } from '@/format/caseText';
import { formatWeight } from '@/format/numberText';
import type { Case } from '@/types/api';

import { compareTags, countOutcome } from './tagComparison';
import type { ReceiptOutput } from './useReceiptForm';

interface ReceiptConfirmationProps {
  record: Case;
  values: ReceiptOutput;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** A receipt is final, so it is confirmed with every difference from the inspection in view. */
export function ReceiptConfirmation({ record, values, onConfirm, onClose }: ReceiptConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { receivedHead, receivedWeightKg, disposalMethod, tagNos } = values;
  const { species, head, weightKg } = getLoad(record);
  const tags = compareTags(
    listValidTags(record).map(({ tagNo }) => tagNo),
    tagNos,
  );
  const missingCount = countOutcome(tags, 'notScanned');
  const extraCount = countOutcome(tags, 'unexpected');
  const differences = [
    hasWeightGap(weightKg, receivedWeightKg) && formatWeightGap(weightKg, receivedWeightKg),
    receivedHead !== head && formatHeadGap(head, receivedHead),
    missingCount > 0 && t('receipt.missingTags', { count: missingCount }),
    extraCount > 0 && t('receipt.extraTags', { count: extraCount }),
  ].filter((text) => text !== false);

  return (
    <Dialog
      icon="scale"
      tone={differences.length > 0 ? 'warning' : 'success'}
      title={t('receipt.confirmQuestion')}
      message={t('receipt.confirmDetail')}
      confirmation={{ label: t('common.confirm'), onPress: () => onConfirm().then(onClose) }}
      onClose={onClose}
    >
      <Text variant="bodyStrong" className="rounded-2xl bg-mist p-3 text-center">
        {[
          formatAnimals({ species, head: receivedHead }),
          formatWeight(receivedWeightKg),
          t(`terms.disposalMethod.${disposalMethod}`),
        ].join(' · ')}
      </Text>
      {differences.map((text) => (
        <ErrorHint key={text} text={text} />
      ))}
      {differences.length === 0 && (
        <Hint isCentered icon="check-circle" color="success" text={t('receipt.noDifferences')} />
      )}
    </Dialog>
  );
}
