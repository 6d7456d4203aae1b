import { type ReactNode, useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldPair } from '@/components/fields/FieldPair';
import { TextField } from '@/components/fields/TextField';
import { useField } from '@/components/fields/useField';
import { canEditOwnRecord, canRecordDisinfection } from '@/domain/caseAccess';
import { listValidPhotos } from '@/domain/caseFacts';
import { formatVillageWithTownship } from '@/format/caseText';
import { MissingPhotoTile, PhotoTile, PhotoTileGrid } from '@/screens/photos/PhotoTiles';
import { useCamera } from '@/screens/photos/useCamera';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useUser } from '@/services/ServicesContext';
import type { Case, Disinfection, User } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import {
  type DisinfectionInput,
  type DisinfectionOutput,
  METHODS,
  PLACES,
  useDisinfectionForm,
} from './useDisinfectionForm';

export function DisinfectionScreen({ route }: ScreenProps<'Disinfection'>): ReactNode {
  const { t } = useTranslation();
  const { caseId, disinfectionId } = route.params;
  const findEdited = (record: Case): Disinfection | undefined =>
    record.disinfections.find(({ id }) => id === disinfectionId);

  function isAllowed(user: User, record: Case): boolean {
    const edited = findEdited(record);
    return edited ? canEditOwnRecord(user, record, edited) : canRecordDisinfection(user, record);
  }

  return (
    <CaseLoader caseId={caseId} title={t('disinfection.title')} isAllowed={isAllowed}>
      {(record) => <DisinfectionForm record={record} edited={findEdited(record)} />}
    </CaseLoader>
  );
}

function DisinfectionForm({ record, edited }: { record: Case; edited?: Disinfection }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const draftForm = useDisinfectionForm(record, edited);
  const { control, setValue } = draftForm.form;
  const agent = useWatch({ control, name: 'agent' });
  const places = PLACES.filter((place) => place !== 'site' || user.role === 'collector');

  return (
    <FormScreen
      title={t('disinfection.title')}
      subtitle={formatVillageWithTownship(record)}
      saveLabel={t('disinfection.save')}
      draftForm={draftForm}
    >
      <ChoiceField
        control={control}
        name="place"
        label={t('terms.field.place')}
        choices={places.map((value) => ({ value, label: t(`terms.place.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('terms.field.method')}
        choices={METHODS.map((value) => ({ value, label: t(`terms.disinfectionMethod.${value}`) }))}
      />
      <TextField hasNextInput control={control} name="agent" label={t('terms.field.agent')} icon="spray-bottle" />
      {agent === '' && (
        <View role="radiogroup" aria-label={t('disinfection.usualAgents')} className="flex-row flex-wrap gap-1.5">
          {Object.values(t('disinfection.agents', { returnObjects: true })).map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={false}
              onPress={() => setValue('agent', name, { shouldValidate: true })}
              className="grow"
            />
          ))}
        </View>
      )}
      <FieldPair>
        <TextField
          selectTextOnFocus
          control={control}
          name="areaM2"
          label={t('terms.field.areaM2')}
          icon="ruler-square"
          inputMode="decimal"
          unit={t('terms.squareMetres')}
        />
        <DateTimeField control={control} name="at" label={t('terms.field.at')} />
      </FieldPair>
      <PhotoField control={control} record={record} />
    </FormScreen>
  );
}

function PhotoField({
  control,
  record,
}: {
  control: Control<DisinfectionInput, unknown, DisinfectionOutput>;
  record: Case;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('terms.field.photoId');
  const { value, onChange, focusRef, errorText } = useField<string, DisinfectionInput, DisinfectionOutput>({
    control,
    name: 'photoId',
    label,
  });
  const { openCamera, cameraModal } = useCamera({ caseId: record.id, kinds: ['disinfection'], onPhotoAdded: onChange });
  const photo = listValidPhotos(record).find(({ id }) => id === value);
  const takePhoto = (): Promise<void> => openCamera('disinfection');

  // A photo that was voided or discarded after it was taken can no longer be this record's evidence.
  useEffect(() => {
    if (value !== '' && !photo) onChange('');
  }, [onChange, photo, value]);

  return (
    <FieldFrame label={label} errorText={errorText} focusRef={focusRef}>
      <PhotoTileGrid>
        {photo ? <PhotoTile photo={photo} /> : <MissingPhotoTile kind="disinfection" onPress={takePhoto} />}
        {photo && (
          <Button
            isCompact
            variant="outline"
            icon="camera-outline"
            label={t('photos.retake')}
            onPress={takePhoto}
            className="my-auto px-1"
          />
        )}
      </PhotoTileGrid>
      {cameraModal}
    </FieldFrame>
  );
}
