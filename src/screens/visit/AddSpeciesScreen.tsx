import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldPair } from '@/components/fields/FieldPair';
import { HeadField, WeightField } from '@/components/fields/QuantityFields';
import { SpeciesField } from '@/components/fields/SpeciesField';
import { Hint } from '@/components/Hint';
import { getLoad } from '@/domain/caseFacts';
import { buildDraftKey } from '@/domain/drafts';
import { headSchema, measurementSchema, speciesSchema } from '@/domain/fieldSchemas';
import { canAddSpecies } from '@/domain/visit';
import { formatCaseSummary } from '@/format/caseText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useDraftForm } from '@/screens/shared/useDraftForm';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { planOtherSpecies } from '@/writes/otherSpecies';

import { useVisitCases } from './useVisitCases';

export function AddSpeciesScreen({ route }: ScreenProps<'AddSpecies'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('visit.addSpecies')} isAllowed={canAddSpecies}>
      {(record) => <AddSpeciesForm record={record} />}
    </CaseLoader>
  );
}

function AddSpeciesForm({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { device } = useServices();
  const { outbox } = useUserServices();
  const showSaveToast = useSaveToast();
  const [id] = useState(device.system.createId);
  const otherCases = useVisitCases(record).filter(({ status }) => status !== 'cancelled');
  const visitSpecies = [getLoad(record), ...otherCases].map(({ species }) => species);

  const draftForm = useDraftForm({
    draftKey: buildDraftKey('addSpecies', record.id),
    schema: z.object({
      species: speciesSchema.refine((species) => !visitSpecies.includes(species), 'speciesInVisit'),
      reportedHead: headSchema,
      estimatedWeightKg: measurementSchema,
    }),
    defaultValues: { species: '', reportedHead: '1', estimatedWeightKg: '' },
    restoration: 'whole',
    async onSave(values) {
      showSaveToast(await outbox.add(id, ...planOtherSpecies(record, { ...values, id }, user)), t('visit.saved'));
      // The new case goes under its inspection, which returns to it.
      navigation.dispatch(StackActions.replace('CaseDetail', { caseId: id }));
      navigation.navigate('Inspection', { caseId: id });
    },
  });
  const { control } = draftForm.form;

  return (
    <FormScreen
      title={t('visit.addSpecies')}
      subtitle={formatCaseSummary(record)}
      saveLabel={t('visit.save')}
      draftForm={draftForm}
    >
      <SpeciesField control={control} name="species" label={t('terms.field.species')} />
      <FieldPair>
        <HeadField hasNextInput control={control} name="reportedHead" label={t('terms.field.reportedHead')} />
        <WeightField control={control} name="estimatedWeightKg" label={t('terms.field.estimatedWeightKg')} />
      </FieldPair>
      <Hint icon="link-variant" text={t('visit.explanation')} />
    </FormScreen>
  );
}
