import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatCoordinates } from '@/format/numberText';
import { TiledMap } from '@/screens/shared/TiledMap';
import type { Position } from '@/types/position';

import { useMyPosition } from './useMyPosition';

export const FARM_ZOOM = 15;

export interface MapStart {
  center: Position;
  zoom: number;
  moveCount?: number;
}

interface PinPickerProps {
  start: MapStart;
  initialPin: Position | null;
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

export function PinPicker({ start, initialPin, onConfirm, onClose }: PinPickerProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState(start);
  // The map opens near the farm and not at it, so there is no pin until the user sets one.
  const [pin, setPin] = useState(initialPin);
  const [hasTriedWithoutPin, setHasTriedWithoutPin] = useState(false);
  const { findMyPosition, failureText, permissionModal } = useMyPosition((position) => {
    setPin(position);
    setView(({ moveCount = 0 }) => ({ center: position, zoom: FARM_ZOOM, moveCount: moveCount + 1 }));
  });

  return (
    <FullScreenModal title={t('terms.field.lat')} onClose={onClose}>
      <Screen
        header={
          <Header
            title={t('terms.field.lat')}
            subtitle={pin ? formatCoordinates(pin) : t('map.noPin')}
            onBack={onClose}
          />
        }
        isScrollable={false}
        hasBanner={false}
        footer={
          <>
            <ErrorHint text={failureText ?? (hasTriedWithoutPin && !pin ? t('map.tapFirst') : undefined)} />
            <Button label={t('map.confirmPin')} onPress={() => (pin ? onConfirm(pin) : setHasTriedWithoutPin(true))} />
          </>
        }
      >
        <TiledMap viewpoint={view} markers={pin ? [{ kind: 'pin', ...pin }] : []} onPickPosition={setPin} />
        <View pointerEvents="none" className="absolute top-3 self-center rounded-full bg-action px-4 py-2">
          <Text variant="label" color="white">
            {t(pin ? 'map.pickHint' : 'map.firstPickHint')}
          </Text>
        </View>
        <View className="absolute bottom-8 right-4">
          <Button
            isCompact
            variant="floating"
            icon="crosshairs-gps"
            label={t('map.useMyLocation')}
            onPress={findMyPosition}
          />
        </View>
        {permissionModal}
      </Screen>
    </FullScreenModal>
  );
}
