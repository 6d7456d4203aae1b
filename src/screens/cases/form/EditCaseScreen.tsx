import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { canEditCase } from '@/domain/caseAccess';
import { pickChangedFields } from '@/domain/changedFields';
import { formatCaseNo } from '@/format/caseText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useDraftForm } from '@/screens/shared/useDraftForm';
import { useUserServices } from '@/services/ServicesContext';
import type { Case, CaseEdit } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { CaseFields } from './CaseFields';
import { type CaseFormInput, type CaseFormOutput, caseFormSchema, toCaseFormInput } from './caseFormSchema';
import { useVillageNames } from './useVillageNames';

export function EditCaseScreen({ route }: ScreenProps<'EditCase'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('caseForm.editTitle')} isAllowed={canEditCase}>
      {(record) => <EditCaseForm record={record} />}
    </CaseLoader>
  );
}

/** Returns only what the user changed, so that applying it over a conflict keeps the other user's fields. */
function buildCaseEdit(record: Case, { pin, ...values }: CaseFormOutput, initialValues: CaseFormInput): CaseEdit {
  const { pin: initialPin, ...initial } = caseFormSchema.parse(initialValues);
  const changedFields = pickChangedFields(initial, values);
  const hasPinMoved = pin.lat !== initialPin.lat || pin.lng !== initialPin.lng;
  // The form has one number for the reporter and their call, so a correction applies to both.
  const isCallCorrected = changedFields.reporterPhone !== undefined && record.sourceCallPhone === initial.reporterPhone;
  return {
    ...changedFields,
    ...(hasPinMoved && pin),
    ...(isCallCorrected && { sourceCallPhone: values.reporterPhone }),
    version: values.version,
  };
}

function EditCaseForm({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useUserServices();
  const getVillageNames = useVillageNames();

  async function saveEdit(values: CaseFormOutput, initialValues: CaseFormInput): Promise<void> {
    const body = buildCaseEdit(record, values, initialValues);
    await outbox.add(record.id, {
      type: 'editCase',
      body,
      names: body.regionId ? getVillageNames(body.regionId) : undefined,
    });
    showToast({ title: t('caseForm.saved') });
    navigation.goBack();
  }

  const draftForm = useDraftForm({
    draftKey: `editCase:${record.id}`,
    schema: caseFormSchema,
    defaultValues: toCaseFormInput(record),
    onSave: saveEdit,
  });

  return (
    <FormScreen
      title={t('caseForm.editTitle')}
      subtitle={formatCaseNo(record)}
      saveLabel={t('common.saveChanges')}
      draftForm={draftForm}
    >
      <CaseFields form={draftForm.form} />
    </FormScreen>
  );
}
