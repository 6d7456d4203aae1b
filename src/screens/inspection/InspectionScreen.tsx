import { type ReactNode, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldPair } from '@/components/fields/FieldPair';
import { PickerButton } from '@/components/fields/PickerButton';
import { SpeciesField } from '@/components/fields/SpeciesField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { useNow } from '@/components/NowContext';
import { canRecordEvidence } from '@/domain/caseAccess';
import { isWeightPlausible } from '@/domain/plausibleWeight';
import { isAverageInClass } from '@/domain/sizeClasses';
import { formatWeightPerHead } from '@/format/anomalyText';
import { CAUSES, formatCause, formatVillageWithTownship } from '@/format/caseText';
import { formatClassMismatch } from '@/format/sizeText';
import { formatDayAndTime } from '@/format/timeText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case, SizeClass } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { InspectionPhotos } from './InspectionPhotos';
import { LoadFields } from './LoadFields';
import { type InspectionInput, type InspectionOutput, useInspectionForm } from './useInspectionForm';

export function InspectionScreen({ route }: ScreenProps<'Inspection'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('inspection.title')} isAllowed={canRecordEvidence}>
      {(record) => <InspectionForm record={record} />}
    </CaseLoader>
  );
}

/** Returns the empty string if the weights would raise no anomaly. */
function formatWeightWarning(values: InspectionOutput, sizeClasses: readonly SizeClass[]): string {
  if (!isWeightPlausible(values)) return formatWeightPerHead(values);
  return values.groups
    .flatMap((group) => {
      const sizeClass = sizeClasses.find(({ id }) => id === group.sizeClassId);
      return sizeClass && !isAverageInClass(sizeClass, group) ? formatClassMismatch(group, sizeClass) : [];
    })
    .join('\n');
}

function InspectionForm({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const draftForm = useInspectionForm(record);
  const { control, handleSubmit } = draftForm.form;
  const { sizeClasses } = useAppSelector(selectReference);
  const [queriedValues, setQueriedValues] = useState<InspectionOutput>();
  // An implausible weight is usually a typing error, so it is queried before it becomes an anomaly.
  const submitForm = handleSubmit((values) =>
    formatWeightWarning(values, sizeClasses) ? setQueriedValues(values) : draftForm.submitForm(),
  );
  const closeDialog = (): void => setQueriedValues(undefined);

  return (
    <FormScreen
      title={t('inspection.title')}
      subtitle={formatVillageWithTownship(record)}
      saveLabel={t('inspection.save')}
      draftForm={{ ...draftForm, submitForm }}
    >
      <SpeciesField control={control} name="species" label={t('terms.field.species')} />
      <LoadFields form={draftForm.form} estimatedWeightKg={record.estimatedWeightKg} />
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
      {queriedValues && (
        <Dialog
          icon="weight-kilogram"
          tone="warning"
          title={t('inspection.weightQuestion')}
          message={formatWeightWarning(queriedValues, sizeClasses)}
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
