import type { TFunction } from 'i18next';

import type { MapLine, MapMarker } from '@/device/map/types';
import { listSignalLosses, splitAtGaps } from '@/domain/playback';
import { measureDurationMs } from '@/domain/tripGaps';
import { formatRegion } from '@/format/caseText';
import { formatClockTime, formatDuration } from '@/format/timeText';
import type { Track, TrackStop } from '@/types/api';

export interface CaseStop extends TrackStop {
  /** From 1, in the order of the visits. It is also the id of the stop's marker. */
  number: number;
  villageName: string;
}

export function listCaseStops({ stops }: Track): CaseStop[] {
  return stops
    .filter(({ kind }) => kind === 'case')
    .map((stop, index) => ({
      ...stop,
      number: index + 1,
      villageName: stop.cases[0] ? formatRegion(stop.cases[0].village) : '',
    }));
}

export function buildTrackLines(track: Track): MapLine[] {
  return [
    ...splitAtGaps(track).map((positions) => ({ positions, isGap: false })),
    ...listSignalLosses(track).map(({ from, to }) => ({ positions: [from, to], isGap: true })),
  ];
}

export function buildTrackMarkers(track: Track, t: TFunction): MapMarker[] {
  const { points, stops } = track;
  // A vehicle returns to the same plant again and again, so only its last visit is labelled.
  const plantStops = stops.filter(({ kind }) => kind === 'plant');
  const startsAtStop = stops.some(({ startedAt }) => startedAt === points[0]?.ts);

  return [
    ...points.slice(0, startsAtStop ? 0 : 1).map(({ lat, lng, ts }): MapMarker => ({
      kind: 'start',
      lat,
      lng,
      label: t('playback.start', { time: formatClockTime(ts) }),
    })),
    ...stops
      .filter(({ kind }) => kind === 'other')
      .map((stop): MapMarker => ({
        kind: 'otherStop',
        lat: stop.lat,
        lng: stop.lng,
        label: t('playback.otherStop', { duration: formatDuration(measureDurationMs(stop)) }),
      })),
    ...plantStops.map(({ lat, lng, startedAt }, index): MapMarker => {
      const label =
        index === plantStops.length - 1 ? t('playback.plant', { time: formatClockTime(startedAt) }) : undefined;
      return { kind: 'plant', lat, lng, label };
    }),
    ...listSignalLosses(track)
      .filter(({ from, to }) => from.lat !== to.lat || from.lng !== to.lng)
      .map((gap): MapMarker => {
        const middle = { lat: (gap.from.lat + gap.to.lat) / 2, lng: (gap.from.lng + gap.to.lng) / 2 };
        return { kind: 'gap', ...middle, label: t('playback.gap', { duration: formatDuration(gap.durationMs) }) };
      }),
    ...listCaseStops(track).map(({ number, lat, lng, villageName, startedAt }): MapMarker => {
      return {
        kind: 'caseStop',
        id: String(number),
        text: String(number),
        lat,
        lng,
        label: `${villageName} ${formatClockTime(startedAt)}`,
      };
    }),
  ];
}
