import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFields } from '@/domain/changedFields';
import { getPosition } from '@/domain/distance';
import { buildDraftKey, parseDraftKey } from '@/domain/drafts';
import { isCallerOf } from '@/domain/farms';
import { listLikelyDuplicates } from '@/domain/likelyDuplicates';
import { formatPhone } from '@/domain/phone';
import { DraftList } from '@/screens/shared/DraftList';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useDraftForm } from '@/screens/shared/useDraftForm';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { selectFarm } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { CaseFields } from './CaseFields';
import { type CaseFormInput, type CaseFormOutput, useCaseFormSchema } from './caseFormSchema';
import { DuplicateDialog, DuplicateNotice } from './Duplicates';
import { KnownFarmNotice } from './KnownFarmNotice';
import { useVillageNames } from './useVillageNames';

export function NewCaseScreen({ navigation, route }: ScreenProps<'NewCase'>): ReactNode {
  const { t } = useTranslation();
  const { clock, device, store } = useServices();
  const { outbox, preferences } = useUserServices();
  const getVillageNames = useVillageNames();
  // Each caller has a draft of their own, so a blank form never starts with the values or the time of an earlier call.
  const [draftKey] = useState(() => route.params?.draftKey ?? buildDraftKey('newCase', device.system.createId()));
  // One id for the life of the draft makes a second tap on Save the same case.
  const [caseId] = useState(() => parseDraftKey(draftKey).targetId ?? device.system.createId());
  const farm = useAppSelector((state) => selectFarm(state, route.params?.farmId));
  const [unconfirmedDuplicates, setUnconfirmedDuplicates] = useState<Case[]>([]);
  const otherDrafts = Object.values(useAppSelector(selectDrafts)).filter(
    ({ key }) => parseDraftKey(key).formName === 'newCase' && key !== draftKey,
  );

  async function saveCase({ pin, farmId, ...values }: CaseFormOutput): Promise<void> {
    const chosenFarm = values.origin === 'ownerless' ? undefined : selectFarm(store.getState(), farmId);
    const body = {
      ...values,
      ...pin,
      id: caseId,
      farmId: chosenFarm && isCallerOf(chosenFarm, values) ? chosenFarm.id : undefined,
      sourceCallPhone: values.reporterPhone,
      createdAt: clock.getTimestamp(),
    };
    await outbox.add(caseId, { type: 'createCase', body, names: getVillageNames(values.regionId) });
    preferences.addRecentVillage(values.regionId);
    navigation.replace('CaseDetail', { caseId });
  }

  const draftForm = useDraftForm<CaseFormInput, CaseFormOutput>({
    draftKey,
    schema: useCaseFormSchema(draftKey),
    defaultValues: {
      origin: 'farm',
      farmId: farm?.id ?? '',
      reporterPhone: formatPhone(farm?.phones[0] ?? ''),
      sourceCallAt: clock.getTimestamp(),
      reporterName: farm?.keeperName ?? '',
      regionId: farm?.regionId ?? '',
      pin: getPosition(farm) ?? null,
      species: 'pig',
      reportedHead: '1',
      estimatedWeightKg: '',
      isEpidemicSuspected: false,
      isBroughtInByKeeper: false,
    },
    restoration: 'whole',
    onSave: saveCase,
  });

  const { form } = draftForm;

  async function saveOrAsk(values: CaseFormOutput): Promise<void> {
    const duplicates = listLikelyDuplicates(selectCases(store.getState()), values).filter(({ id }) => id !== caseId);
    if (duplicates.length > 0) setUnconfirmedDuplicates(duplicates);
    else await draftForm.submitForm();
  }

  function saveDespiteDuplicates(): Promise<unknown> {
    setUnconfirmedDuplicates([]);
    return draftForm.submitForm();
  }

  /** Leaves the form, so that the next caller gets a blank one. A draft of only the reporter adds nothing to the case. */
  async function openEarlierCase(earlierCaseId: string): Promise<void> {
    setUnconfirmedDuplicates([]);
    const { reporterPhone, reporterName, regionId, farmId, ...otherChanges } = draftForm.getChanges();
    if (!hasFields(otherChanges)) await draftForm.discardDraft();
    navigation.replace('CaseDetail', { caseId: earlierCaseId });
  }

  return (
    <FormScreen
      title={t('caseForm.newTitle')}
      saveLabel={t('caseForm.save')}
      draftForm={{ ...draftForm, submitForm: form.handleSubmit(saveOrAsk) }}
    >
      {!route.params && <DraftList isReplacing drafts={otherDrafts} />}
      <CaseFields
        form={form}
        onCall={() => form.setValue('sourceCallAt', clock.getTimestamp())}
        phoneNotice={
          <>
            <DuplicateNotice control={form.control} newCaseId={caseId} onOpenCase={openEarlierCase} />
            <KnownFarmNotice form={form} />
          </>
        }
      />
      {unconfirmedDuplicates.length > 0 && (
        <DuplicateDialog
          duplicates={unconfirmedDuplicates}
          onOpenCase={openEarlierCase}
          onSave={saveDespiteDuplicates}
          onClose={() => setUnconfirmedDuplicates([])}
        />
      )}
    </FormScreen>
  );
}
