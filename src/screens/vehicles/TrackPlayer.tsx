import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { BottomPanel } from '@/components/ToastLayout';
import { useIsNarrow } from '@/components/useIsNarrow';
import { createPlayback, isOffDuty, listSignalLosses, measureOnDutyMs } from '@/domain/playback';
import { formatClockTime, formatDay, formatTime } from '@/format/timeText';
import { TiledMap } from '@/screens/shared/TiledMap';
import type { Track } from '@/types/api';

import { PlaybackSlider } from './PlaybackSlider';
import { StopCasesDialog } from './StopCasesDialog';
import { buildTrackLines, buildTrackMarkers, type CaseStop, listCaseStops } from './trackLayers';
import { TrackTotals } from './TrackTotals';
import { type Player, SPEEDS, usePlayer } from './usePlayer';

/** Plays a track that has at least one point. */
export function TrackPlayer({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // On a small phone the controls come first, so that they are in view with the map.
  const isNarrow = useIsNarrow();
  const playback = useMemo(() => createPlayback(track), [track]);
  const stops = listCaseStops(track);
  const signalLosses = useMemo(() => listSignalLosses(track), [track]);
  const layers = useMemo(() => {
    const viewpoint = {
      positions: track.points.map(({ lat, lng }) => ({ lat, lng })),
    };
    return { viewpoint, lines: buildTrackLines(track), markers: buildTrackMarkers(track, t) };
  }, [track, t]);
  const player = usePlayer(playback.durationMs);
  const [pressedStops, setPressedStops] = useState<CaseStop[]>();
  const { time, speedKmh, ...cursor } = playback.getFrame(player.offset);
  const timestamp = new Date(time).toISOString();
  const nextStop = stops.find(({ startedAt }) => Date.parse(startedAt) > time);
  const [startTime = '', endTime = ''] = [track.points[0]?.ts, track.points.at(-1)?.ts];

  function openCase(caseId: string): void {
    setPressedStops(undefined);
    navigation.dispatch(StackActions.push('CaseDetail', { caseId }));
  }

  function openStops(group: CaseStop[]): void {
    const [onlyCase, secondCase] = group.flatMap(({ cases }) => cases);
    if (secondCase) setPressedStops(group);
    else if (onlyCase) openCase(onlyCase.id);
  }

  const totals = (
    <TrackTotals track={track} durationMs={measureOnDutyMs(track, { startedAt: startTime, endedAt: endTime })} />
  );
  const gapText = t(isOffDuty(track, time) ? 'playback.offDuty' : 'playback.noSignal');

  return (
    <View className="flex-1 bg-panel">
      <View className="min-h-40 flex-1">
        <TiledMap
          {...layers}
          cursor={cursor}
          onPressStops={(ids) => openStops(stops.filter(({ number }) => ids.includes(String(number))))}
        />
      </View>
      <BottomPanel className="shrink overflow-hidden rounded-t-3xl bg-white">
        <ScrollView contentContainerClassName="gap-2 px-4 pb-3 pt-4">
          {!isNarrow && totals}
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">
              {formatClockTime(timestamp)}
              <Text variant="label" color="secondary">
                {`  ${formatDay(timestamp, now)} · ${speedKmh === undefined ? gapText : t('vehicles.speed', { value: speedKmh })}`}
              </Text>
            </Text>
            <Text variant="caption" color="secondary">
              {nextStop && t('playback.nextStop', { number: nextStop.number, village: nextStop.villageName })}
            </Text>
          </View>
          <View className="flex-row items-end gap-3">
            <View className="pb-1">
              <IconButton
                size={56}
                icon={player.isPlaying ? 'pause' : 'play'}
                color="white"
                background="action"
                accessibilityLabel={t(player.isPlaying ? 'playback.pause' : 'playback.play')}
                onPress={player.togglePlaying}
              />
            </View>
            <View className="flex-1">
              <PlaybackSlider
                playback={playback}
                player={player}
                stops={stops}
                gaps={signalLosses}
                onPressStops={openStops}
              />
              <View className="flex-row justify-between">
                {[startTime, endTime].map((edgeTime, index) => (
                  <Text key={index} variant="caption" color="secondary">
                    {formatTime(edgeTime, now)}
                  </Text>
                ))}
              </View>
            </View>
          </View>
          <SpeedChips player={player} />
          {isNarrow && totals}
        </ScrollView>
      </BottomPanel>
      {pressedStops && (
        <StopCasesDialog stops={pressedStops} onSelect={openCase} onClose={() => setPressedStops(undefined)} />
      )}
    </View>
  );
}

function SpeedChips({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('playback.speed')} className="flex-row items-center gap-2">
      <Text variant="label" color="secondary" className="w-[60px]">
        {t('playback.speed')}
      </Text>
      {SPEEDS.map((speed) => (
        <Chip
          key={speed}
          label={`${speed}×`}
          isSelected={speed === player.speed}
          onPress={() => player.setSpeed(speed)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
