import { type ReactNode, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldPair } from '@/components/fields/FieldPair';
import { PickerButton } from '@/components/fields/PickerButton';
import { HeadField, WeightField } from '@/components/fields/QuantityFields';
import { SpeciesField } from '@/components/fields/SpeciesField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { useNow } from '@/components/NowContext';
import { canRecordEvidence } from '@/domain/caseAccess';
import type { Load } from '@/domain/caseFacts';
import { isWeightPlausible } from '@/domain/plausibleWeight';
import { formatWeightPerHead } from '@/format/anomalyText';
import { CAUSES, formatCause, formatVillageWithTownship } from '@/format/caseText';
import { formatNumber } from '@/format/numberText';
import { formatDayAndTime } from '@/format/timeText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { InspectionPhotos } from './InspectionPhotos';
import { type InspectionInput, type InspectionOutput, useInspectionForm } from './useInspectionForm';

export function InspectionScreen({ route }: ScreenProps<'Inspection'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('inspection.title')} isAllowed={canRecordEvidence}>
      {(record) => <InspectionForm record={record} />}
    </CaseLoader>
  );
}

function InspectionForm({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const draftForm = useInspectionForm(record);
  const { control, handleSubmit } = draftForm.form;
  const [implausibleLoad, setImplausibleLoad] = useState<Load>();
  // An implausible weight is usually a typing error, so it is queried before it becomes an anomaly.
  const submitForm = handleSubmit((values) =>
    isWeightPlausible(values) ? draftForm.submitForm() : setImplausibleLoad(values),
  );
  const closeDialog = (): void => setImplausibleLoad(undefined);

  return (
    <FormScreen
      title={t('inspection.title')}
      subtitle={formatVillageWithTownship(record)}
      saveLabel={t('inspection.save')}
      draftForm={{ ...draftForm, submitForm }}
    >
      <SpeciesField control={control} name="species" label={t('terms.field.species')} />
      <FieldPair>
        <HeadField hasNextInput control={control} name="head" label={t('terms.field.head')} />
        <WeightField
          control={control}
          name="weightKg"
          label={t('terms.field.weightKg')}
          placeholder={t('inspection.estimate', { weight: formatNumber(record.estimatedWeightKg) })}
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="cause"
        label={t('terms.field.cause')}
        choices={CAUSES.map((value) => ({ value, label: formatCause(value) }))}
      />
      <SourceCallFields control={control} />
      <InspectionPhotos record={record} />
      <SwitchField
        control={control}
        name="isEpidemicSuspected"
        label={t('epidemic.title')}
        hint={t('epidemic.switchHint')}
        icon="biohazard"
      />

      <TextField multiline control={control} name="notes" label={t('inspection.notes')} icon="note-text-outline" />
      {implausibleLoad && (
        <Dialog
          icon="weight-kilogram"
          tone="warning"
          title={t('inspection.weightQuestion')}
          message={formatWeightPerHead(implausibleLoad)}
          closeLabel={t('inspection.correctWeight')}
          confirmation={{ label: t('inspection.keepWeight'), onPress: () => draftForm.submitForm().then(closeDialog) }}
          onClose={closeDialog}
        />
      )}
    </FormScreen>
  );
}

/** The call is carried over from the case and rarely changes, so it takes one line until it is edited. */
function SourceCallFields({ control }: { control: Control<InspectionInput, unknown, InspectionOutput> }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const [phone, callTime] = useWatch({ control, name: ['sourceCallPhone', 'sourceCallAt'] });
  const { errors } = useFormState({ control, name: 'sourceCallPhone' });
  const label = t('terms.field.sourceCallPhone');

  if (isEditing || errors.sourceCallPhone) {
    return (
      <FieldPair>
        <TextField
          control={control}
          name="sourceCallPhone"
          label={label}
          icon="phone-incoming-outline"
          inputMode="tel"
          onFocus={() => setIsEditing(true)}
        />
        <DateTimeField control={control} name="sourceCallAt" label={t('terms.field.sourceCallAt')} />
      </FieldPair>
    );
  }
  return (
    <FieldFrame label={label}>
      <PickerButton
        label={label}
        icon="phone-incoming-outline"
        trailingIcon="pencil-outline"
        text={phone}
        suffix={formatDayAndTime(callTime, now)}
        onPress={() => setIsEditing(true)}
      />
    </FieldFrame>
  );
}
