import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog } from '@/components/Dialog';
import { WeightField } from '@/components/fields/QuantityFields';
import { formatEarTag } from '@/domain/earTag';
import { measurementSchema } from '@/domain/fieldSchemas';

export interface WeightQuestion {
  tagNo: string;
  /** Receives undefined if the animal was not weighed. */
  submitAnswer: (weightKg: number | undefined) => void;
}

const schema = z.object({ weightKg: measurementSchema });

/** Closing it adds the tag without a weight. */
export function TagWeightDialog({ tagNo, submitAnswer }: WeightQuestion): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { weightKg: '' } });
  const submitWeight = handleSubmit(({ weightKg }) => submitAnswer(weightKg));

  return (
    <Dialog
      icon="shield-check-outline"
      tone="info"
      title={formatEarTag(tagNo)}
      message={t('earTags.insuredFarm')}
      closeLabel={t('earTags.skipWeight')}
      confirmation={{ label: t('earTags.ownNumberConfirm'), onPress: () => submitWeight() }}
      onClose={() => submitAnswer(undefined)}
    >
      <WeightField
        autoFocus
        control={control}
        name="weightKg"
        label={t('earTags.animalWeight')}
        onSubmitEditing={() => submitWeight()}
      />
    </Dialog>
  );
}
