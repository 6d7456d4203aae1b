import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSYNCED_VERSION } from '@/domain/outbox/item';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useDraftForm } from '@/screens/shared/useDraftForm';
import { useServices, useUserServices } from '@/services/ServicesContext';
import type { ScreenProps } from '@/types/navigation';

import { CaseFields } from './CaseFields';
import { type CaseFormOutput, caseFormSchema } from './caseFormSchema';
import { KnownFarmNotice } from './KnownFarmNotice';
import { useVillageNames } from './useVillageNames';

export function NewCaseScreen({ navigation }: ScreenProps<'NewCase'>): ReactNode {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const { outbox, preferences } = useUserServices();
  const getVillageNames = useVillageNames();
  // One id for the life of the screen makes a second tap on Save the same case.
  const [caseId] = useState(device.system.createId);

  async function saveCase({ pin, version: _version, ...values }: CaseFormOutput): Promise<void> {
    const body = {
      ...values,
      ...pin,
      id: caseId,
      sourceCallPhone: values.reporterPhone,
      createdAt: clock.getTimestamp(),
    };
    await outbox.add(caseId, { type: 'createCase', body, names: getVillageNames(values.regionId) });
    preferences.addRecentVillage(values.regionId);
    navigation.replace('CaseDetail', { caseId });
  }

  const draftForm = useDraftForm({
    draftKey: 'newCase',
    schema: caseFormSchema,
    defaultValues: {
      reporterPhone: '',
      sourceCallAt: clock.getTimestamp(),
      reporterName: '',
      regionId: '',
      pin: null,
      species: 'pig',
      reportedHead: '1',
      estimatedWeightKg: '',
      isEpidemicSuspected: false,
      version: UNSYNCED_VERSION,
    },
    onSave: saveCase,
  });

  return (
    <FormScreen title={t('caseForm.newTitle')} saveLabel={t('caseForm.save')} draftForm={draftForm}>
      <CaseFields form={draftForm.form} phoneNotice={<KnownFarmNotice form={draftForm.form} newCaseId={caseId} />} />
    </FormScreen>
  );
}
