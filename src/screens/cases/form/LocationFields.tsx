import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Position } from '@/types/position';

import type { LocationValues } from './caseFormSchema';
import { PinField } from './PinField';
import { VillageField } from './VillageField';

/** The village and the pin. Another village removes the pin, which the user can restore if only the village was wrong. */
export function LocationFields<Values extends LocationValues, Output>(props: {
  form: UseFormReturn<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  // A form is invariant in its values, although these fields touch only their own two.
  const form = props.form as unknown as UseFormReturn<LocationValues>;
  const { control } = form;
  const [pin, villageId] = useWatch({ control, name: ['pin', 'regionId'] });
  const [removal, setRemoval] = useState<{ pin?: Position; newVillageId: string }>();
  // A discarded draft resets the village, and its pin is then no longer offered.
  const removedPin = removal?.newVillageId === villageId ? removal.pin : undefined;

  function setPin(position: Position | null): void {
    form.setValue('pin', position, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function removePin(newVillageId: string): void {
    setRemoval({ pin: pin ?? removedPin, newVillageId });
    setPin(null);
  }

  return (
    <>
      <VillageField control={control} onReplace={removePin} />
      {removedPin && !pin && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t('map.pinRemoved')}
          message={t('map.pinRemovedDetail')}
          action={<Button isCompact variant="outline" label={t('map.restorePin')} onPress={() => setPin(removedPin)} />}
        />
      )}
      <PinField control={control} />
    </>
  );
}
