import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { formatTimeRange } from '@/format/timeText';
import { MapPreview } from '@/screens/shared/TiledMap';
import { buildTrackLines } from '@/screens/vehicles/trackLayers';
import { useUser } from '@/services/ServicesContext';
import type { TripLeg, TripTrack } from '@/types/api';

/** The trip on a map, and the way to each vehicle's playback. */
export function TripCard({ track }: { track: TripTrack }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const canPlayBack = useUser().role !== 'plant';
  const { legs, points } = track;
  const onlyLeg = legs.length === 1 ? legs[0] : undefined;
  const openPlayback = ({ vehicleId, from, to }: TripLeg): void =>
    navigation.dispatch(StackActions.push('Playback', { vehicleId, range: { from, to } }));

  return (
    <View className="gap-2 pt-1">
      {points.length > 0 && (
        <TripMap track={track}>
          {canPlayBack && onlyLeg && (
            <Button
              isCompact
              variant="floating"
              icon="play"
              label={t('vehicles.playback')}
              onPress={() => openPlayback(onlyLeg)}
              className="absolute right-2 top-2 px-3"
            />
          )}
        </TripMap>
      )}
      {!onlyLeg && (
        <RowCard>
          {legs.map((leg) => (
            <Row
              key={leg.from}
              className="pr-2"
              title={leg.vehiclePlate}
              subtitle={formatTimeRange(leg, now)}
              trailing={
                canPlayBack && (
                  <IconButton
                    icon="play"
                    accessibilityLabel={t('trace.playLeg', { plate: leg.vehiclePlate })}
                    onPress={() => openPlayback(leg)}
                  />
                )
              }
            />
          ))}
        </RowCard>
      )}
    </View>
  );
}

function TripMap({ track, children }: { track: TripTrack; children: ReactNode }): ReactNode {
  const layers = useMemo(() => {
    const positions = track.points.map(({ lat, lng }) => ({ lat, lng }));
    const markers = [...positions.slice(0, 1), ...positions.slice(-1)].map((position) => ({
      kind: 'start' as const,
      ...position,
    }));
    return {
      viewpoint: { positions, paddingPixels: { top: -20, bottom: -20 } },
      lines: buildTrackLines(track),
      markers,
    };
  }, [track]);

  return (
    <MapPreview height={132} {...layers}>
      {children}
    </MapPreview>
  );
}
