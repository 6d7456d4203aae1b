import type { TFunction } from 'i18next';

import type { MapLine, MapMarker, MapState } from '@/device/map/types';
import { isArrivalNote } from '@/domain/anomalies';
import { findEvent } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { formatMinutes } from '@/format/checkText';
import { formatDistance } from '@/format/numberText';
import { buildTrackLines, buildTrackMarkers } from '@/screens/vehicles/trackLayers';
import type { Observation, Track } from '@/types/api';
import type { Position } from '@/types/position';

import type { EvidenceProps } from './types';

/** One line of the map's legend. */
export interface Landmark {
  title: string;
  at?: string;
  endedAt?: string;
  position?: Position;
  /** The text of its marker. A landmark without a position has none. */
  number?: number;
}

interface MapScene extends Pick<MapState, 'viewpoint' | 'markers' | 'lines'> {
  landmarks: Landmark[];
}

interface SceneInput extends EvidenceProps {
  /** Undefined before Collect, and until it has loaded. */
  track?: Track;
  t: TFunction;
}

function listLandmarks({ anomaly, record, track, t }: SceneInput): Landmark[] {
  const { figures } = anomaly;
  const toLandmark = ({ step, at, position }: Observation): Landmark => ({
    title: t(`checks.step.${step}`),
    at,
    position,
  });
  const observed = (figures.observations ?? []).map(toLandmark);
  const pin = toLandmark({ step: 'pin', position: getPosition(record) });

  if (figures.stopPosition) {
    const { stopStartedAt: at, stopEndedAt: endedAt, stopPosition: position } = figures;
    return [...observed.slice(0, 1), { title: t('review.evidence.stop'), at, endedAt, position }, ...observed.slice(1)];
  }
  if (observed.length > 0) return observed;
  if (figures.gapStartedAt && figures.gapEndedAt) {
    const findPoint = (at: string): Position | undefined =>
      track?.points.find(({ ts }) => Date.parse(ts) === Date.parse(at));
    const gapEnds = [
      { title: t('review.evidence.signalLost'), at: figures.gapStartedAt, position: findPoint(figures.gapStartedAt) },
      { title: t('review.evidence.signalBack'), at: figures.gapEndedAt, position: findPoint(figures.gapEndedAt) },
    ];
    // A gap from Collect on has no point at its start.
    return gapEnds[0]?.position ? gapEnds : [pin, ...gapEnds];
  }
  const arrival = findEvent(record, 'on_site');
  if (!arrival || (figures.mockedStep !== 'arrival' && !isArrivalNote(anomaly))) return [pin];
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

/** Returns what the map of an anomaly shows: the positions that it is about, over the trip's track. */
export function buildMapScene(input: SceneInput): MapScene {
  const { anomaly, record, track, t } = input;
  const { stopPosition, durationMinutes, distanceM, arrivalDistanceM, observations } = anomaly.figures;
  let markerCount = 0;
  const landmarks = listLandmarks(input).map((landmark) =>
    landmark.position ? { ...landmark, number: ++markerCount } : landmark,
  );
  const markers = landmarks.flatMap(({ position, number }): MapMarker[] => {
    const label = position === stopPosition ? formatMinutes(durationMinutes) : undefined;
    return position ? [{ kind: 'caseStop', lat: position.lat, lng: position.lng, text: String(number), label }] : [];
  });
  const [from, to] = markers;
  // A stop's distance is from the truck's way, and not from another landmark.
  const apartM = stopPosition ? undefined : (distanceM ?? arrivalDistanceM);
  const disagreement = from && to && apartM !== undefined ? buildDisagreement(from, to, apartM) : undefined;
  const plantMarkers = track && !observations ? buildTrackMarkers(track, t).filter(({ kind }) => kind === 'plant') : [];

  // Two positions that disagree fill the map. Anything else is judged against the whole trip.
  const framed = disagreement ? markers : [...markers, ...(track?.points ?? [])];
  return {
    landmarks,
    viewpoint: { positions: (framed.length > 0 ? framed : [record]).map(({ lat, lng }) => ({ lat, lng })) },
    lines: [...(track ? buildTrackLines(track) : []), ...(disagreement ? [disagreement.line] : [])],
    markers: [...plantMarkers, ...(disagreement ? [disagreement.label] : []), ...markers],
  };
}
