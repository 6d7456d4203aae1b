import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { DateRangeDialog } from '@/components/DateRangeDialog';
import { PickerButton } from '@/components/fields/PickerButton';
import { formatRegion } from '@/format/caseText';
import type { Region } from '@/types/api';
import type { DateRange } from '@/types/ranges';

import { ScopePicker } from './ScopePicker';
import type { Period } from './useReport';

const PRESET_DAY_COUNTS = [1, 7, 30];
/** The API's limit. */
const MAX_DAY_COUNT = 1830;

interface ReportFiltersProps {
  scopePath: Region[];
  setScopePath: (path: Region[]) => void;
  period: Period;
  setPeriod: (period: Period) => void;
  range: DateRange;
}

export function ReportFilters({ scopePath, setScopePath, period, setPeriod, range }: ReportFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<'scope' | 'dates'>();
  const closePicker = (): void => setOpenPicker(undefined);

  return (
    <View className="gap-2">
      <PickerButton
        label={t('reports.scope')}
        icon="map-marker-outline"
        trailingIcon="chevron-down"
        text={scopePath.map(formatRegion).join(' › ')}
        onPress={() => setOpenPicker('scope')}
      />
      <View className="-mx-4">
        <ChipBar label={t('playback.dates')}>
          {PRESET_DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={count === 1 ? t('reports.today') : t('reports.days', { count })}
              isSelected={count === period}
              onPress={() => setPeriod(count)}
              className="grow"
            />
          ))}
          <Chip
            icon={{ name: 'calendar-blank-outline' }}
            label={t('reports.custom')}
            isSelected={typeof period !== 'number'}
            onPress={() => setOpenPicker('dates')}
            className="grow"
          />
        </ChipBar>
      </View>
      {openPicker === 'scope' && (
        <ScopePicker
          scopePath={scopePath}
          onPick={(path) => {
            setScopePath(path);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
      {openPicker === 'dates' && (
        <DateRangeDialog
          value={{ from: range.from, to: range.to }}
          maxDayCount={MAX_DAY_COUNT}
          onConfirm={(dates) => {
            setPeriod(dates);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
