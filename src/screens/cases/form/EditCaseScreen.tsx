import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditCase } from '@/domain/caseAccess';
import { findEvent } from '@/domain/caseFacts';
import { pickChangedFields } from '@/domain/changedFields';
import { buildDraftKey } from '@/domain/drafts';
import { formatCaseNo } from '@/format/caseText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useDraftForm } from '@/screens/shared/useDraftForm';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useUserServices } from '@/services/ServicesContext';
import type { Case, CaseEdit } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { buildCaseEditWrite } from '@/writes/kinds/report';

import { CaseFields } from './CaseFields';
import { type CaseFormInput, type CaseFormOutput, toCaseFormInput, useCaseFormSchema } from './caseFormSchema';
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
function getChanges(
  record: Case,
  { pin, ...values }: CaseFormOutput,
  { pin: initialPin, ...initial }: CaseFormOutput,
): Omit<CaseEdit, 'version'> {
  const changedFields = pickChangedFields(initial, values);
  const hasPinMoved = pin.lat !== initialPin.lat || pin.lng !== initialPin.lng;
  // The form has one number for the reporter and their call, so a correction applies to both.
  const isCallCorrected = changedFields.reporterPhone !== undefined && record.sourceCallPhone === initial.reporterPhone;
  return {
    ...changedFields,
    ...(hasPinMoved && pin),
    ...(isCallCorrected && { sourceCallPhone: values.reporterPhone }),
  };
}

function EditCaseForm({ record: currentRecord }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useUserServices();
  const getVillageNames = useVillageNames();
  const showSaveToast = useSaveToast();
  // The edit applies to the case as the user saw it. If it changes meanwhile, the server reports the conflict.
  const [record] = useState(currentRecord);
  const draftKey = buildDraftKey('editCase', record.id);
  const schema = useCaseFormSchema(draftKey, record);

  async function saveEdit(values: CaseFormOutput, initialValues: CaseFormInput): Promise<void> {
    const changes = getChanges(record, values, schema.parse(initialValues));
    const names = changes.regionId ? getVillageNames(changes.regionId) : undefined;
    showSaveToast(await outbox.add(record.id, buildCaseEditWrite(record, changes, names)), t('caseForm.saved'));
    navigation.goBack();
  }

  const draftForm = useDraftForm({
    draftKey,
    schema,
    defaultValues: toCaseFormInput(record),
    restoration: 'offer',
    onSave: saveEdit,
  });

  return (
    <FormScreen
      title={t('caseForm.editTitle')}
      subtitle={formatCaseNo(currentRecord)}
      saveLabel={t('common.saveChanges')}
      draftForm={draftForm}
    >
      <CaseFields form={draftForm.form} isOriginFixed={findEvent(record, 'collected') !== undefined} />
    </FormScreen>
  );
}
