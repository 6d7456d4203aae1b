import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Playback } from '@/domain/playback';
import { colors } from '@/theme';
import type { TrackGap } from '@/types/api';

import type { CaseStop } from './trackLayers';
import type { Player } from './usePlayer';

interface PlaybackSliderProps {
  playback: Playback;
  player: Player;
  stops: CaseStop[];
  gaps: TrackGap[];
  onPressStop: (stop: CaseStop) => void;
}

/** The slider, with the case stops above it and the gaps in red. */
export function PlaybackSlider({ playback, player, stops, gaps, onPressStop }: PlaybackSliderProps): ReactNode {
  const { t } = useTranslation();
  const durationMs = Math.max(1, playback.durationMs);
  const getPercent = (time: string): number => (playback.getOffset(Date.parse(time)) / durationMs) * 100;

  return (
    <View>
      <View className="mx-2.5 h-9">
        {stops.map((stop) => {
          const isPassed = playback.getOffset(Date.parse(stop.startedAt)) <= player.offset;
          return (
            <Pressable
              key={stop.number}
              role="button"
              aria-label={t('playback.stop', { number: stop.number, village: stop.villageName })}
              onPress={() => onPressStop(stop)}
              className="absolute -top-3 -ml-6 size-touch items-center justify-end active:opacity-70"
              style={{ left: `${getPercent(stop.startedAt)}%` }}
            >
              <View
                className={`size-6 items-center justify-center rounded-full border border-action ${isPassed ? 'bg-action' : 'bg-white'}`}
              >
                <Text variant="captionStrong" color={isPassed ? 'white' : 'ink'} allowFontScaling={false}>
                  {stop.number}
                </Text>
              </View>
              <View className="h-2 w-0.5 bg-action" />
            </Pressable>
          );
        })}
        {gaps.map(({ startedAt }) => (
          <View
            key={startedAt}
            className="absolute bottom-0 h-2 w-1 rounded-full bg-danger"
            style={{ left: `${getPercent(startedAt)}%` }}
          />
        ))}
      </View>
      <Slider
        accessibilityLabel={t('playback.position')}
        style={{ height: 32 }}
        maximumValue={durationMs}
        value={player.offset}
        onValueChange={player.seekTo}
        tapToSeek
        thumbSize={24}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors['input-border']}
        thumbTintColor={colors.brand}
      />
    </View>
  );
}
