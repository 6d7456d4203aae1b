import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { formatTime, formatTimeRange } from '@/format/timeText';
import { MapPreview } from '@/screens/shared/TiledMap';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

import { buildMapScene, type Landmark } from './mapScene';
import type { EvidenceProps } from './types';

/** The positions that an anomaly is about, on a map with the trip's track and a legend. */
export function TrackMap({ anomaly, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, failure, reload } = useRead(reads.traceCases, { caseId: record.id });
  const track = result?.items[0]?.track;
  const { landmarks, ...scene } = useMemo(
    () => buildMapScene({ anomaly, record, track, t }),
    [anomaly, record, track, t],
  );
  const leg = track?.legs.find(({ vehiclePlate }) => vehiclePlate === anomaly.figures.vehiclePlate) ?? track?.legs[0];
  const isOffline = useAppSelector(selectIsOffline);
  const hasMissedTrack = failure?.code === 'unreachable' || failure?.code === 'timeout';

  useEffect(() => {
    if (hasMissedTrack && !isOffline) void reload();
  }, [hasMissedTrack, isOffline, reload]);

  return (
    <View className="gap-2">
      <MapPreview height={240} {...scene} />
      {landmarks.map((landmark, index) => (
        <LegendRow key={index} landmark={landmark} />
      ))}
      {failure && <Hint icon="cloud-off-outline" text={t('trace.trackNeedsSignal')} />}
      {track?.points.length === 0 && <Hint icon="signal-off" text={t('trace.noTrack')} />}
      {leg && track && track.points.length > 0 && (
        <Button
          isCompact
          variant="tint"
          icon="play"
          label={t('vehicles.playback')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Playback', { vehicleId: leg.vehicleId, range: { from: leg.from, to: leg.to } }),
            )
          }
        />
      )}
    </View>
  );
}

function LegendRow({ landmark: { title, at, endedAt, number } }: { landmark: Landmark }): ReactNode {
  const now = useNow();
  return (
    <View accessible className="flex-row items-center gap-2">
      {number === undefined ? (
        <IconCircle name="clock-outline" size={24} />
      ) : (
        <View className="min-h-badge min-w-6 items-center justify-center rounded-full bg-action">
          <Text variant="captionStrong" color="white">
            {number}
          </Text>
        </View>
      )}
      <Text variant="labelStrong" className="flex-1">
        {title}
      </Text>
      {at && (
        <Text variant="label" color="secondary" className="max-w-[55%] text-right">
          {endedAt ? formatTimeRange({ from: at, to: endedAt }, now) : formatTime(at, now)}
        </Text>
      )}
    </View>
  );
}
