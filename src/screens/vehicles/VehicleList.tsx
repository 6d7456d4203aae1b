import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { SearchInput } from '@/components/SearchInput';
import type { ShownVehicle } from '@/domain/vehicleStatus';

import { formatDriverAndAge, searchVehicles, vehicleStyles } from './vehicleText';

/** Vehicles with a search by plate or driver. */
export function VehicleList({
  vehicles,
  onSelect,
}: {
  vehicles: ShownVehicle[];
  onSelect: (vehicle: ShownVehicle) => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  return (
    <View className="flex-1">
      <View className="px-4 py-2">
        <SearchInput placeholder={t('vehicles.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        data={searchVehicles(vehicles, searchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: vehicle }) => (
          <Row
            isFlush
            title={vehicle.plate}
            subtitle={formatDriverAndAge(vehicle, now)}
            trailing={<Badge {...vehicleStyles[vehicle.status]} label={t(`vehicles.status.${vehicle.status}`)} />}
            onPress={() => onSelect(vehicle)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 80 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('vehicles.noMatch')} message={t('vehicles.noMatchHint')} />
        }
      />
    </View>
  );
}
