import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { speciesIcons } from '@/components/caseIcons';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { Section } from '@/components/Section';
import { SPECIES } from '@/domain/caseFacts';
import { hasFields } from '@/domain/changedFields';
import { buildDraftKey, getDraftChanges } from '@/domain/drafts';
import { LocationFields } from '@/screens/cases/form/LocationFields';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useDraftForm } from '@/screens/shared/useDraftForm';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUserServices } from '@/services/ServicesContext';
import type { Farm } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { buildFarmEditWrite } from '@/writes/kinds/farms';

import {
  buildFarmFormSchema,
  FARM_KINDS,
  type FarmFormInput,
  type FarmFormOutput,
  toFarmChanges,
  toFarmFormInput,
} from './farmFormSchema';
import { FarmLoader } from './FarmLoader';

export function EditFarmScreen({ route }: ScreenProps<'EditFarm'>): ReactNode {
  const { t } = useTranslation();
  const { farmId } = route.params;
  return (
    <FarmLoader farmId={farmId} title={t('farms.edit')}>
      {(farm) => <EditFarmForm farm={farm} draftKey={buildDraftKey('editFarm', farmId)} />}
    </FarmLoader>
  );
}

function EditFarmForm({ farm: currentFarm, draftKey }: { farm: Farm; draftKey: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { outbox } = useUserServices();
  const showSaveToast = useSaveToast();
  // The edit applies to the farm as the user saw it. If it changes meanwhile, the server reports the conflict.
  const [farm] = useState(currentFarm);
  const schema = buildFarmFormSchema(farm);

  async function saveEdit(values: FarmFormOutput, initialValues: FarmFormInput): Promise<void> {
    const changes = toFarmChanges(getDraftChanges({ values, initialValues: schema.parse(initialValues) }));
    if (hasFields(changes)) {
      const write = buildFarmEditWrite(farm, { ...changes, at: clock.getTimestamp() });
      showSaveToast(await outbox.add(farm.id, write), t('farms.saved'));
    }
    navigation.goBack();
  }

  const draftForm = useDraftForm({
    draftKey,
    schema,
    defaultValues: toFarmFormInput(farm),
    restoration: 'offer',
    onSave: saveEdit,
  });
  const { control, setValue } = draftForm.form;
  const phones = useWatch({ control, name: 'phones' });

  return (
    <FormScreen
      title={t('farms.edit')}
      subtitle={farm.keeperName}
      saveLabel={t('common.saveChanges')}
      draftForm={draftForm}
    >
      <TextField
        hasNextInput
        control={control}
        name="keeperName"
        label={t('terms.field.keeperName')}
        icon="account-outline"
        autoCapitalize="words"
      />
      {phones.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`phones.${index}`}
          label={t('farms.phoneLabel', { number: index + 1 })}
          icon="phone-outline"
          inputMode="tel"
        />
      ))}
      {phones.at(-1) !== '' && (
        <Button
          isCompact
          variant="tint"
          icon="plus"
          label={t('farms.addPhone')}
          onPress={() => setValue('phones', [...phones, ''])}
        />
      )}
      <LocationFields form={draftForm.form} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('terms.field.kind')}
        choices={FARM_KINDS.map((value) => ({ value, label: t(`farms.kind.${value}`) }))}
      />
      <Section title={t('terms.field.herdSizes')} subtitle={t('farms.herdHint')}>
        <View className="flex-row flex-wrap gap-3">
          {SPECIES.map((species) => (
            <View key={species} className="grow basis-[40%]">
              <TextField
                hasNextInput
                control={control}
                name={`herdSizes.${species}`}
                label={t(`terms.species.${species}`)}
                icon={speciesIcons[species]}
                inputMode="numeric"
              />
            </View>
          ))}
        </View>
      </Section>
      <Section title={t('farms.registration')}>
        <TextField
          hasNextInput
          control={control}
          name="registrationNo"
          label={t('terms.field.registrationNo')}
          icon="card-account-details-outline"
          autoCapitalize="characters"
        />
        <TextField
          hasNextInput
          control={control}
          name="insurer"
          label={t('terms.field.insurer')}
          icon="shield-outline"
        />
        <TextField
          control={control}
          name="policyNo"
          label={t('terms.field.policyNo')}
          icon="file-document-outline"
          autoCapitalize="characters"
        />
      </Section>
    </FormScreen>
  );
}
