import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ScreenBannerContext } from '@/components/Screen';
import { BottomPanel } from '@/components/ToastLayout';
import type { ShownVehicle } from '@/domain/vehicleStatus';
import { formatFailure } from '@/format/failureText';
import { TiledMap } from '@/screens/shared/TiledMap';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import { toneColors } from '@/theme';

import { useVehicleMap } from './useVehicleMap';
import { VehicleList } from './VehicleList';
import { VehicleSheet } from './VehicleSheet';
import { vehicleStyles } from './vehicleText';

export function VehicleMapScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const vehicleMap = useVehicleMap();
  const { download, allVehicles, vehicles, status, setStatus, selectedVehicle, selectVehicle, mapState } = vehicleMap;
  const isOffline = useAppSelector(selectIsOffline);
  const hasVehicles = allVehicles.length > 0;
  const [isListShown, setIsListShown] = useState(false);
  const hasSheet = selectedVehicle !== undefined && !isListShown;

  function showOnMap(vehicle: ShownVehicle): void {
    Keyboard.dismiss();
    setIsListShown(false);
    vehicleMap.showVehicle(vehicle);
  }

  function openMarker(id: string): void {
    if (vehicles.some((vehicle) => vehicle.id === id)) selectVehicle(id);
    else navigation.navigate('CaseDetail', { caseId: id });
  }

  return (
    <View className="flex-1 bg-panel">
      <View className="flex-1">
        <TiledMap {...mapState} onPressMarker={openMarker} onPickPosition={() => selectVehicle()} />
        <View
          pointerEvents="box-none"
          className={`absolute inset-0 gap-2 ${isListShown ? 'bg-white' : 'bg-transparent'}`}
          style={{ paddingTop: insets.top + 8 }}
        >
          <ChipBar label={t('caseList.statusFilter')}>
            <Chip
              label={`${t('vehicles.all')} ${allVehicles.length}`}
              isSelected={!status}
              onPress={() => setStatus()}
              isDense
              className="grow"
            />
            {vehicleMap.statuses.map((choice) => (
              <Chip
                key={choice}
                icon={{ name: vehicleStyles[choice].icon, color: toneColors[vehicleStyles[choice].tone].foreground }}
                label={`${t(`vehicles.status.${choice}`)} ${allVehicles.filter((vehicle) => vehicle.status === choice).length}`}
                isSelected={choice === status}
                onPress={() => setStatus(choice)}
                isDense
                className="grow"
              />
            ))}
          </ChipBar>
          {banner}
          {/* Offline, the banner already says that the vehicles are the phone's copy. */}
          {download.failure && !(isOffline && hasVehicles) && (
            <View className="px-4">
              <Notice
                tone="danger"
                icon="cloud-alert-outline"
                title={t(hasVehicles ? 'vehicles.refreshFailed' : 'common.loadFailed')}
                message={formatFailure(download.failure)}
                action={<Button isCompact variant="outline" label={t('common.retry')} onPress={download.reload} />}
              />
            </View>
          )}
          {!isListShown && !download.isLoading && !download.failure && mapState.vehicles?.length === 0 && (
            <View className="px-4">
              <Notice tone="info" icon="information-outline" title={t('vehicles.noPositions')} />
            </View>
          )}
          {isListShown && <VehicleList vehicles={vehicles} onSelect={showOnMap} />}
        </View>
        <BottomPanel pointerEvents="box-none" className="absolute inset-x-4 bottom-0 flex-row justify-between pb-7">
          <Button
            isCompact
            variant="floating"
            icon={isListShown ? 'map-outline' : 'magnify'}
            label={t(isListShown ? 'vehicles.showMap' : 'vehicles.showList')}
            onPress={() => setIsListShown(!isListShown)}
          />
          {!isListShown && (
            <IconButton
              isFloating
              icon="fit-to-screen-outline"
              background="white"
              accessibilityLabel={t('vehicles.showAll')}
              onPress={vehicleMap.showAllVehicles}
            />
          )}
        </BottomPanel>
      </View>
      {hasSheet && (
        <VehicleSheet vehicle={selectedVehicle} casesRead={vehicleMap.casesRead} onClose={() => selectVehicle()} />
      )}
    </View>
  );
}
