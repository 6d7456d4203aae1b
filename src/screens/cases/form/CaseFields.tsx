import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { HeadField, WeightField } from '@/components/fields/QuantityFields';
import { SpeciesField } from '@/components/fields/SpeciesField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsNarrow } from '@/components/useIsNarrow';
import { normalizePhone } from '@/domain/phone';
import { useDialer } from '@/screens/shared/useDialer';
import { useUser } from '@/services/ServicesContext';
import type { CaseOrigin } from '@/types/api';

import { type CaseFormInput, type CaseFormOutput, ORIGINS } from './caseFormSchema';
import { LocationFields } from './LocationFields';

interface CaseFieldsProps {
  form: UseFormReturn<CaseFormInput, unknown, CaseFormOutput>;
  /** Shown under the phone number. */
  phoneNotice?: ReactNode;
  /** Called just before the reporter is dialled. */
  onCall?: () => void;
  isOriginFixed?: boolean;
}

export function CaseFields({ form, phoneNotice, onCall, isOriginFixed = false }: CaseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { dialPhone, dialerDialog } = useDialer();
  const user = useUser();
  const isNarrow = useIsNarrow();
  const { control } = form;
  const origin = useWatch({ control, name: 'origin' });
  const isOwnerless = origin === 'ownerless';

  function selectOrigin(selectedOrigin: CaseOrigin): void {
    form.setValue('origin', selectedOrigin);
    form.clearErrors('reporterName');
  }

  async function callReporter(): Promise<void> {
    await form.trigger('reporterPhone', { shouldFocus: true });
    const phone = normalizePhone(form.getValues('reporterPhone'));
    if (!phone) return;
    onCall?.();
    await dialPhone(phone);
  }

  return (
    <>
      {!isOriginFixed && (
        <SegmentedControl
          label={t('terms.field.origin')}
          segments={ORIGINS.map((value) => ({ value, label: t(`terms.origin.${value}`) }))}
          selectedValue={origin}
          onSelect={selectOrigin}
        />
      )}
      <TextField
        hasNextInput
        control={control}
        name="reporterPhone"
        label={t(isOwnerless ? 'caseForm.finderPhone' : 'terms.field.reporterPhone')}
        icon="phone-incoming-outline"
        inputMode="tel"
        action={
          isNarrow ? (
            <IconButton icon="phone" accessibilityLabel={t('common.call')} onPress={callReporter} />
          ) : (
            <Button variant="outline" icon="phone" label={t('common.call')} onPress={callReporter} />
          )
        }
      />
      {phoneNotice}
      <FieldPair>
        <DateTimeField control={control} name="sourceCallAt" label={t('terms.field.sourceCallAt')} />
        <TextField
          control={control}
          name="reporterName"
          label={t(isOwnerless ? 'caseForm.finderName' : 'terms.field.reporterName')}
          icon="account-outline"
          autoCapitalize="words"
        />
      </FieldPair>
      <LocationFields form={form} />
      <SpeciesField control={control} name="species" label={t('terms.field.species')} />
      <FieldPair>
        <HeadField hasNextInput control={control} name="reportedHead" label={t('terms.field.reportedHead')} />
        <WeightField control={control} name="estimatedWeightKg" label={t('terms.field.estimatedWeightKg')} />
      </FieldPair>
      <SwitchField
        control={control}
        name="isEpidemicSuspected"
        label={t('epidemic.title')}
        hint={t('epidemic.switchHint')}
        icon="biohazard"
      />
      {user.role === 'dispatcher' && (
        <SwitchField
          control={control}
          name="isBroughtInByKeeper"
          label={t('terms.field.isBroughtInByKeeper')}
          hint={t('caseForm.broughtInHint')}
          icon="factory"
          tone="info"
        />
      )}
      {dialerDialog}
    </>
  );
}
