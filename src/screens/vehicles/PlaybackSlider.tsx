import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { groupNearItems } from '@/domain/grouping';
import type { Playback } from '@/domain/playback';
import { colors } from '@/theme';
import type { TrackGap } from '@/types/api';

import { StopMark } from './StopMark';
import type { CaseStop } from './trackLayers';
import type { Player } from './usePlayer';

const TOUCH_TARGET_WIDTH = 48;

interface PlaybackSliderProps {
  playback: Playback;
  player: Player;
  stops: CaseStop[];
  gaps: TrackGap[];
  onPressStops: (stops: CaseStop[]) => void;
}

/** The slider, with the case stops above it and the gaps in red. Stops whose targets would overlap share a mark. */
export function PlaybackSlider({ playback, player, stops, gaps, onPressStops }: PlaybackSliderProps): ReactNode {
  const { t } = useTranslation();
  const durationMs = Math.max(1, playback.durationMs);
  const getPercent = (time: string): number => (playback.getOffset(Date.parse(time)) / durationMs) * 100;
  const [width, setWidth] = useState(0);
  const getX = ({ startedAt }: CaseStop): number => (getPercent(startedAt) / 100) * width;
  const stopGroups = groupNearItems(stops, (first, second) => getX(second) - getX(first) < TOUCH_TARGET_WIDTH);

  return (
    <View>
      <View className="mx-2.5 h-9" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {stopGroups.map((group) => {
          const [{ number, villageName, startedAt }] = group;
          const lastNumber = group.length > 1 ? group.at(-1)?.number : undefined;
          return (
            <Pressable
              key={number}
              role="button"
              aria-label={
                lastNumber
                  ? t('playback.stops', { first: number, last: lastNumber })
                  : t('playback.stop', { number, village: villageName })
              }
              onPress={() => onPressStops(group)}
              className="absolute -top-3 -ml-6 size-touch items-center justify-end active:opacity-70"
              style={{ left: `${getPercent(startedAt)}%` }}
            >
              <StopMark
                text={lastNumber ? `${number}–${lastNumber}` : String(number)}
                isFilled={playback.getOffset(Date.parse(startedAt)) <= player.offset}
              />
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
