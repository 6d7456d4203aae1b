import { type ReactNode, useEffect } from 'react';
import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { FieldPair } from '@/components/fields/FieldPair';
import { HeadField, WeightField } from '@/components/fields/QuantityFields';
import { TextField } from '@/components/fields/TextField';
import { Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { headSchema, measurementSchema, speciesSchema } from '@/domain/fieldSchemas';
import { findAverageClass, isAverageInClass, sumGroups } from '@/domain/sizeClasses';
import { buildGroupRows, type GroupRow, parseGroups } from '@/domain/sizeGroupRows';
import { formatAnimals } from '@/format/caseText';
import { formatNumber, formatWeight } from '@/format/numberText';
import { formatClassName, formatClassRange } from '@/format/sizeText';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { SizeClass } from '@/types/api';

import type { InspectionInput, InspectionOutput } from './useInspectionForm';

interface LoadFieldsProps {
  form: UseFormReturn<InspectionInput, unknown, InspectionOutput>;
  estimatedWeightKg: number;
}

/** The head count and the weight: as one total or, where the species has size classes, by class. */
export function LoadFields({ form: { control, setValue }, estimatedWeightKg }: LoadFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { sizeClasses } = useAppSelector(selectReference);
  const [speciesText, headText, weightText, isSplit, rows] = useWatch({
    control,
    name: ['species', 'head', 'weightKg', 'isSplit', 'groups'],
  });
  const species = speciesSchema.parse(speciesText);
  const hasRowsOfSpecies = rows[0]?.species === species;

  useEffect(() => {
    if (isSplit && !hasRowsOfSpecies) setValue('isSplit', false);
  }, [isSplit, hasRowsOfSpecies, setValue]);

  if (isSplit) {
    const totals = sumGroups(parseGroups(rows));
    const mergeGroups = (): void => {
      if (totals.head > 0) {
        setValue('head', String(totals.head));
        setValue('weightKg', String(totals.weightKg));
      }
      setValue('isSplit', false);
    };
    return (
      <Section
        title={t('terms.field.groups')}
        accessory={
          <Button isCompact variant="tint" label={t('sizes.merge')} onPress={mergeGroups} className="shrink" />
        }
      >
        <RowCard>
          {rows.map((row, index) => (
            <GroupFields
              key={row.sizeClassId}
              control={control}
              index={index}
              row={row}
              sizeClass={sizeClasses.find(({ id }) => id === row.sizeClassId)}
            />
          ))}
          <View className="flex-row flex-wrap justify-between gap-x-3 bg-slate p-3">
            <Text color="white">{t('sizes.total')}</Text>
            <Text aria-live="polite" variant="bodyStrong" color="white">
              {`${formatAnimals({ species, head: totals.head })} · ${formatWeight(totals.weightKg)}`}
            </Text>
          </View>
        </RowCard>
      </Section>
    );
  }

  const [head, weightKg] = [headSchema.safeParse(headText).data, measurementSchema.safeParse(weightText).data];
  const averageClass = head && weightKg ? findAverageClass(sizeClasses, { species, head, weightKg }) : undefined;
  function splitLoad(): void {
    if (!hasRowsOfSpecies) setValue('groups', buildGroupRows(sizeClasses, species));
    setValue('isSplit', true);
  }

  return (
    <>
      <FieldPair>
        <HeadField hasNextInput control={control} name="head" label={t('terms.field.head')} />
        <WeightField
          control={control}
          name="weightKg"
          label={t('terms.field.weightKg')}
          placeholder={t('inspection.estimate', { weight: formatNumber(estimatedWeightKg) })}
        />
      </FieldPair>
      {sizeClasses.some((sizeClass) => sizeClass.species === species) && (
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="grow basis-[140px]">
            <Hint
              icon="ruler"
              text={
                averageClass
                  ? t('sizes.averageClass', { name: formatClassName(averageClass) })
                  : t('sizes.mixedQuestion')
              }
            />
          </View>
          <Button isCompact variant="tint" label={t('sizes.split')} onPress={splitLoad} />
        </View>
      )}
    </>
  );
}

interface GroupFieldsProps {
  control: Control<InspectionInput, unknown, InspectionOutput>;
  index: number;
  row: GroupRow;
  /** Undefined for a class that has been retired. */
  sizeClass?: SizeClass;
}

function GroupFields({ control, index, row, sizeClass }: GroupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const name = formatClassName(row);
  const [group] = parseGroups([row]);
  return (
    <View className="gap-1 p-3">
      <Text variant="bodyStrong">
        {name}
        {sizeClass && <Text variant="label" color="secondary">{` · ${formatClassRange(sizeClass)}`}</Text>}
      </Text>
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <TextField
            hasNextInput
            selectTextOnFocus
            control={control}
            name={`groups.${index}.head`}
            label={t('sizes.head')}
            accessibilityLabel={t('sizes.headOf', { name })}
            inputMode="numeric"
          />
        </View>
        <View className="flex-[3]">
          <WeightField
            control={control}
            name={`groups.${index}.weightKg`}
            label={t('sizes.weight')}
            accessibilityLabel={t('sizes.weightOf', { name })}
            icon={undefined}
          />
        </View>
      </View>
      {group && sizeClass && !isAverageInClass(sizeClass, group) && (
        <Hint
          icon="alert-outline"
          color="warning"
          text={t('sizes.outsideClass', { each: formatWeight(group.weightKg / group.head) })}
        />
      )}
    </View>
  );
}
