import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateRangeDialog } from '@/components/DateRangeDialog';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { FieldPair } from '@/components/fields/FieldPair';
import { PickerButton } from '@/components/fields/PickerButton';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { getRecentDays, toDateRange, toTimeRange } from '@/domain/dateRange';
import { formatDateRange } from '@/format/timeText';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import type { ScreenProps } from '@/types/navigation';

import { TrackPlayer } from './TrackPlayer';
import { useVehicles } from './useVehicles';
import { VehicleList } from './VehicleList';

const MAX_DAY_COUNT = 7;

export function PlaybackScreen({ route }: ScreenProps<'Playback'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const vehicles = useVehicles();
  const [vehicleId, setVehicleId] = useState(route.params.vehicleId);
  const [range, setRange] = useState(route.params.range ?? toTimeRange(getRecentDays(1, now)));
  const [openPicker, setOpenPicker] = useState<'vehicle' | 'dates'>();
  const { result: track, isLoading, failure, reload } = useRead(reads.getTrack, { vehicleId, ...range });
  // The picker shows each vehicle's status, so it needs a current copy.
  useRead(reads.refreshVehicles, openPicker === 'vehicle' ? undefined : skipToken);
  const closePicker = (): void => setOpenPicker(undefined);

  return (
    <Screen header={<Header title={t('playback.title')} />} isScrollable={false}>
      <View className="px-4 pb-3 pt-1">
        <FieldPair>
          <PickerButton
            label={t('terms.field.vehicleId')}
            icon="truck"
            trailingIcon="chevron-down"
            text={
              track?.vehiclePlate ?? vehicles.find(({ id }) => id === vehicleId)?.plate ?? t('terms.field.vehicleId')
            }
            onPress={() => setOpenPicker('vehicle')}
          />
          <PickerButton
            label={t('playback.dates')}
            icon="calendar-blank-outline"
            text={formatDateRange(toDateRange(range), now)}
            onPress={() => setOpenPicker('dates')}
          />
        </FieldPair>
      </View>
      {isLoading && (
        <View className="flex-1 gap-4 pb-4">
          <View className="flex-1 bg-mist" />
          <View className="px-4">
            <Skeleton hasTotals rowCount={2} />
          </View>
        </View>
      )}
      {failure && <ErrorState failure={failure} onRetry={reload} />}
      {track?.points.length === 0 && (
        <EmptyState icon="map-marker-path" title={t('playback.empty')} message={t('playback.emptyHint')} />
      )}
      {track && track.points.length > 0 && <TrackPlayer track={track} />}
      {openPicker === 'dates' && (
        <DateRangeDialog
          value={toDateRange(range)}
          maxDayCount={MAX_DAY_COUNT}
          onConfirm={(dates) => {
            setRange(toTimeRange(dates));
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
      {openPicker === 'vehicle' && (
        <FullScreenModal title={t('vehicles.title')} onClose={closePicker}>
          <Screen
            header={<Header title={t('vehicles.title')} onBack={closePicker} />}
            isScrollable={false}
            hasBanner={false}
          >
            <VehicleList
              vehicles={vehicles}
              onSelect={({ id }) => {
                setVehicleId(id);
                closePicker();
              }}
            />
          </Screen>
        </FullScreenModal>
      )}
    </Screen>
  );
}
