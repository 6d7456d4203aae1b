import type { MapLine, MapMarker, MapState } from '@/device/map/types';
import { isArrivalNote } from '@/domain/anomalies';
import { findEvent } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { formatMinutes } from '@/format/checkText';
import { formatDistance } from '@/format/numberText';
import { i18n } from '@/i18n';
import { buildTrackLines, buildTrackMarkers } from '@/screens/vehicles/trackLayers';
import type { Observation, Track } from '@/types/api';
import type { Position } from '@/types/position';

import type { EvidenceProps } from './types';

/** One line of the map's legend. One with a position has a numbered marker. */
export interface Landmark {
  title: string;
  at?: string;
  endedAt?: string;
  position?: Position;
}

export interface MapScene extends Pick<MapState, 'viewpoint' | 'markers' | 'lines'> {
  landmarks: Landmark[];
}

function toLandmark({ step, at, position }: Observation): Landmark {
  return { title: i18n.t(`checks.step.${step}`), at, position };
}

function listLandmarks({ anomaly, record }: EvidenceProps, track: Track | undefined): Landmark[] {
  const {
    observations = [],
    stopPosition,
    stopStartedAt,
    stopEndedAt,
    gapStartedAt,
    gapEndedAt,
    mockedStep,
  } = anomaly.figures;
  const pin = toLandmark({ step: 'pin', position: getPosition(record) });
  if (stopPosition) {
    const stop = {
      title: i18n.t('review.evidence.stop'),
      at: stopStartedAt,
      endedAt: stopEndedAt,
      position: stopPosition,
    };
    const places = observations.map(toLandmark);
    return [...places.slice(0, 1), stop, ...places.slice(1)];
  }
  if (observations.length > 0) return observations.map(toLandmark);
  if (gapStartedAt && gapEndedAt) {
    const findPoint = (at: string): Position | undefined =>
      track?.points.find(({ ts }) => Date.parse(ts) === Date.parse(at));
    return [
      { title: i18n.t('review.evidence.signalLost'), at: gapStartedAt, position: findPoint(gapStartedAt) },
      { title: i18n.t('review.evidence.signalBack'), at: gapEndedAt, position: findPoint(gapEndedAt) },
    ];
  }
  const arrival = findEvent(record, 'on_site');
  if (!arrival || (mockedStep !== 'arrival' && !isArrivalNote(anomaly))) return [pin];
  return [pin, toLandmark({ step: 'arrival', at: arrival.at, position: getPosition(arrival) })];
}

/** Joins two positions that should have been one place, with the distance between them. */
function buildDisagreement(from: Position, to: Position, distanceM: number): { line: MapLine; label: MapMarker } {
  const middle = { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 };
  return {
    line: { positions: [from, to], isGap: true },
    label: { kind: 'gap', ...middle, label: formatDistance(distanceM) },
  };
}

/** Returns what the map of an anomaly shows: the positions that it is about, over the trip's track if that has loaded. */
export function buildMapScene(props: EvidenceProps, track: Track | undefined): MapScene {
  const { stopPosition, durationMinutes, distanceM, arrivalDistanceM } = props.anomaly.figures;
  const landmarks = listLandmarks(props, track);
  const markers = landmarks.flatMap(({ position }, index): MapMarker[] => {
    const label = position && position === stopPosition ? formatMinutes(durationMinutes) : undefined;
    return position ? [{ kind: 'caseStop', lat: position.lat, lng: position.lng, text: String(index + 1), label }] : [];
  });
  const [from, to] = markers;
  const gapM = stopPosition ? undefined : (distanceM ?? arrivalDistanceM);
  const disagreement = from && to && gapM !== undefined ? buildDisagreement(from, to, gapM) : undefined;

  const trackMarkers = track ? buildTrackMarkers(track).filter(({ kind }) => kind === 'gap' || kind === 'plant') : [];
  // Two positions that disagree fill the map. Anything else is judged against the whole trip.
  const framed = disagreement ? markers : [...markers, ...(track?.points ?? [])];
  const positions = (framed.length > 0 ? framed : [props.record]).map(({ lat, lng }) => ({ lat, lng }));
  return {
    landmarks,
    viewpoint: { positions },
    lines: [...(track ? buildTrackLines(track) : []), ...(disagreement ? [disagreement.line] : [])],
    markers: [...(disagreement ? [disagreement.label] : trackMarkers), ...markers],
  };
}
