import { useTranslation } from 'react-i18next';

import { useNow } from '@/components/NowContext';
import type { FormValues } from '@/domain/drafts';
import { parseGroups } from '@/domain/sizeGroupRows';
import { type FieldValues, formatField, isFieldName } from '@/format/fieldText';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import { selectRegionTree } from '@/store/regions';
import type { Position } from '@/types/position';

/** Returns the function that gives one line for each changed field of a form, with its current value if that is given. */
export function useDraftText(): (changes: FormValues, currentValues?: FormValues) => string[] {
  const { t } = useTranslation();
  const now = useNow();
  const { villagesById } = useAppSelector(selectRegionTree);
  const { collectors, vehicles } = useAppSelector(selectReference);

  function toFieldValues({ pin, tagNos, groups, ...values }: FormValues): FieldValues {
    return {
      ...values,
      ...(pin as Position | undefined),
      ...(Array.isArray(tagNos) && { tagNo: t('receipt.tagsScanned', { count: tagNos.length }) }),
      ...(Array.isArray(groups) && { groups: parseGroups(groups) }),
      ...villagesById.get(String(values.regionId)),
      collectorName: collectors.find(({ id }) => id === values.collectorId)?.name,
      vehiclePlate: vehicles.find(({ id }) => id === values.vehicleId)?.plate,
    };
  }

  return (changes, currentValues) => {
    const changedValues = toFieldValues(changes);
    return Object.keys(changedValues)
      .filter(isFieldName)
      .map((name) => {
        const field = t(`terms.field.${name}`);
        if (name === 'photoId') return t('drafts.newPhoto');
        const formatValue = (values: FieldValues): string => formatField(name, values, now) ?? t('history.noValue');
        const after = formatValue(changedValues);
        return currentValues
          ? t('history.change', { field, before: formatValue(toFieldValues(currentValues)), after })
          : t('drafts.value', { field, value: after });
      });
  };
}
