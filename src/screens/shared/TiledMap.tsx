import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAcceptTap } from '@/components/DoubleTap';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/DeviceContext';
import type { MapViewProps } from '@/device/map/types';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';

type TiledMapProps = Omit<MapViewProps, 'tiles' | 'accessibilityLabel' | 'onTileAvailabilityChange'>;

/** The map with the server's tile settings, and a note while the tiles do not load. */
export function TiledMap({ onPressMarker, onPressStops, ...props }: TiledMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const tiles = useAppSelector((state) => selectReference(state).settings);
  const [hasTiles, setHasTiles] = useState(true);
  const acceptTap = useAcceptTap();

  function handlePressMarker(id: string): void {
    if (acceptTap({})) onPressMarker?.(id);
  }

  function handlePressStops(ids: string[]): void {
    if (acceptTap({})) onPressStops?.(ids);
  }

  return (
    <View className="flex-1">
      <MapView
        {...props}
        tiles={tiles}
        onPressMarker={onPressMarker && handlePressMarker}
        onPressStops={onPressStops && handlePressStops}
        accessibilityLabel={t('map.title')}
        onTileAvailabilityChange={setHasTiles}
      />
      {!hasTiles && (
        <View pointerEvents="none" className="absolute inset-x-0 bottom-0 bg-warning-tint px-3 py-0.5">
          <Text variant="caption" color="warning" className="text-center">
            {t('map.noTiles')}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A map that does not take touches, so that the screen scrolls over it. children are drawn on top. */
export function MapPreview({
  height,
  children,
  ...mapProps
}: TiledMapProps & { height: number; children?: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-2xl border border-border" style={{ height }}>
      <View pointerEvents="none" className="flex-1">
        <TiledMap {...mapProps} />
      </View>
      {children}
    </View>
  );
}
