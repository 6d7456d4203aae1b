import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { useField } from '@/components/fields/useField';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { findConfirmedPin } from '@/domain/farms';
import { findNearestCentre } from '@/domain/regionTree';
import { formatCoordinates } from '@/format/numberText';
import { MapPreview } from '@/screens/shared/TiledMap';
import { useUser } from '@/services/ServicesContext';
import { selectFarms } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import { selectRegionTree } from '@/store/regions';
import type { Position } from '@/types/position';

import type { LocationControl, LocationValues } from './caseFormSchema';
import { FARM_ZOOM, type MapStart, PinPicker } from './PinPicker';
import { useMyPosition } from './useMyPosition';

const AREA_ZOOM = 13;
const WHOLE_COUNTRY: MapStart = { center: { lat: 34, lng: 108 }, zoom: 4 };

/** Where the map opens without a pin: at a confirmed farm of the village, else at the nearest known centre. */
function useMapStart(villageId: string): MapStart {
  const user = useUser();
  const farms = useAppSelector(selectFarms);
  const tree = useAppSelector(selectRegionTree);
  const { plants } = useAppSelector(selectReference);

  const farmPin = useMemo(() => findConfirmedPin(farms, villageId), [farms, villageId]);
  if (farmPin) return { center: farmPin, zoom: FARM_ZOOM };
  const centre = findNearestCentre(tree, villageId || user.regionId) ?? plants[0];
  return centre ? { center: { lat: centre.lat, lng: centre.lng }, zoom: AREA_ZOOM } : WHOLE_COUNTRY;
}

export function PinField({ control }: { control: LocationControl }): ReactNode {
  const { t } = useTranslation();
  const label = t('terms.field.lat');
  const {
    value: pin,
    onChange,
    focusRef,
    errorText,
  } = useField<Position | null, LocationValues, LocationValues>({ control, name: 'pin', label });
  const areaStart = useMapStart(useWatch({ control, name: 'regionId' }));
  const start = pin ? { center: pin, zoom: FARM_ZOOM } : areaStart;
  const { findMyPosition, failureText, permissionModal } = useMyPosition(onChange);
  const [isOpen, setIsOpen] = useState(false);

  function confirmPin(position: Position): void {
    onChange(position);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} errorText={errorText ?? (pin ? undefined : failureText)} focusRef={focusRef}>
      <MapPreview height={156} viewpoint={start} markers={pin ? [{ kind: 'pin', ...pin }] : []}>
        {pin && (
          <View className="absolute left-2 top-2 rounded-full bg-white px-2 py-1">
            <Text variant="captionStrong">{formatCoordinates(pin)}</Text>
          </View>
        )}
        <View pointerEvents="box-none" className="absolute inset-x-2 bottom-5 flex-row justify-between">
          <Button
            isCompact
            variant="floating"
            icon="map-marker-outline"
            label={t(pin ? 'map.movePin' : 'map.setPin')}
            onPress={() => setIsOpen(true)}
          />
          <IconButton
            isFloating
            icon="crosshairs-gps"
            background="white"
            accessibilityLabel={t('map.useMyLocation')}
            onPress={findMyPosition}
          />
        </View>
      </MapPreview>
      {isOpen && <PinPicker start={start} initialPin={pin} onConfirm={confirmPin} onClose={() => setIsOpen(false)} />}
      {permissionModal}
    </FieldFrame>
  );
}
