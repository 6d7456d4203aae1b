import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { PickerButton } from '@/components/fields/PickerButton';
import { useField } from '@/components/fields/useField';
import { formatRegion, formatVillage } from '@/format/caseText';
import { useAppSelector } from '@/store/hooks';
import { selectRegionTree } from '@/store/regions';

import type { LocationControl, LocationValues } from './caseFormSchema';
import { VillagePicker } from './VillagePicker';

interface VillageFieldProps {
  control: LocationControl;
  /** Called when the user replaces a village with another. */
  onReplace: (villageId: string) => void;
}

export function VillageField({ control, onReplace }: VillageFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('terms.field.regionId');
  const { value, onChange, focusRef, errorText } = useField<string, LocationValues, LocationValues>({
    control,
    name: 'regionId',
    label,
  });
  const entry = useAppSelector((state) => selectRegionTree(state).villagesById.get(value));
  const [isOpen, setIsOpen] = useState(false);

  function pickVillage(villageId: string): void {
    if (value && villageId !== value) onReplace(villageId);
    onChange(villageId);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} errorText={errorText} focusRef={focusRef}>
      <PickerButton
        label={label}
        icon="home-group"
        trailingIcon="chevron-down"
        text={entry ? formatVillage(entry.village) : t('caseForm.chooseVillage')}
        suffix={entry?.township && formatRegion(entry.township)}
        isPlaceholder={!entry}
        isInvalid={errorText !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <VillagePicker onPick={pickVillage} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
