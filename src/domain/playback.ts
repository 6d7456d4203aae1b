import type { Period, Track, TrackGap } from '@/types/api';
import type { Position } from '@/types/position';

import { measureDurationMs } from './tripGaps';

/** A stop or a gap, however long, takes this much of the playback, so that idle hours are skipped. */
export const IDLE_PLAYBACK_MS = 45_000;

interface Keyframe {
  /** Epoch milliseconds. */
  time: number;
  /** Milliseconds of playback from the start. */
  offset: number;
}

interface PlaybackFrame extends Position {
  time: number;
  /** Undefined within a gap. */
  speedKmh?: number;
}

export interface Playback {
  durationMs: number;
  getOffset: (time: number) => number;
  getFrame: (offset: number) => PlaybackFrame;
}

/** Returns the index of the last of sortedValues that is at most value, or 0. */
function findFloorIndex(sortedValues: number[], value: number): number {
  let low = 0;
  let high = sortedValues.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sortedValues[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the piecewise linear function through the pairs of inputs and outputs, which both ascend. */
function createMapping(inputs: number[], outputs: number[]): (input: number) => number {
  return (input) => {
    const { index, fraction } = findInterval(inputs, input);
    return interpolate(outputs[index]!, outputs[index + 1], fraction);
  };
}

/** Returns the interval of sortedValues that holds value: the index of its start, and value's fraction of its length. */
function findInterval(sortedValues: number[], value: number): { index: number; fraction: number } {
  const index = findFloorIndex(sortedValues, value);
  const start = sortedValues[index]!;
  const end = sortedValues[index + 1];
  return { index, fraction: end === undefined ? 0 : Math.max(0, (value - start) / (end - start)) };
}

function interpolate(start: number, end: number | undefined, fraction: number): number {
  return start + ((end ?? start) - start) * fraction;
}

function buildKeyframes({ stops, gaps }: Track, startTime: number, endTime: number): Keyframe[] {
  const keyframes: Keyframe[] = [{ time: startTime, offset: 0 }];
  function advanceTo(time: number, maxOffsetStep: number): void {
    const last = keyframes.at(-1)!;
    const timeStep = Math.min(time, endTime) - last.time;
    if (timeStep > 0)
      keyframes.push({ time: last.time + timeStep, offset: last.offset + Math.min(timeStep, maxOffsetStep) });
  }

  const idlePeriods = [...stops, ...gaps].map(({ startedAt, endedAt }) => ({
    start: Date.parse(startedAt),
    end: Date.parse(endedAt),
  }));
  for (const { start, end } of idlePeriods.sort((first, second) => first.start - second.start)) {
    advanceTo(start, Infinity);
    advanceTo(end, IDLE_PLAYBACK_MS);
  }
  advanceTo(endTime, Infinity);
  return keyframes;
}

/** Maps the slider to the track. The track must have at least one point. */
export function createPlayback(track: Track): Playback {
  const { points } = track;
  const pointTimes = points.map(({ ts }) => Date.parse(ts));
  const gapStartTimes = new Set(track.gaps.map(({ startedAt }) => Date.parse(startedAt)));
  const keyframes = buildKeyframes(track, pointTimes[0]!, pointTimes.at(-1)!);
  const times = keyframes.map(({ time }) => time);
  const offsets = keyframes.map(({ offset }) => offset);
  const getTime = createMapping(offsets, times);

  return {
    durationMs: offsets.at(-1)!,
    getOffset: createMapping(times, offsets),

    getFrame(offset) {
      const time = getTime(offset);
      const { index, fraction } = findInterval(pointTimes, time);
      const point = points[index]!;
      const next = points[index + 1];
      // The position during a gap is unknown, so the marker stays at the gap's start.
      if (fraction > 0 && gapStartTimes.has(pointTimes[index]!)) return { time, lat: point.lat, lng: point.lng };
      return {
        time,
        lat: interpolate(point.lat, next?.lat, fraction),
        lng: interpolate(point.lng, next?.lng, fraction),
        speedKmh: Math.round(interpolate(point.speedKmh, next?.speedKmh, fraction)),
      };
    },
  };
}

/** Returns the runs of points between the track's gaps. */
export function splitAtGaps({ points, gaps }: Track): Position[][] {
  const gapEndTimes = new Set(gaps.map(({ endedAt }) => Date.parse(endedAt)));
  const runs: Position[][] = [];
  for (const { ts, lat, lng } of points) {
    if (runs.length === 0 || gapEndTimes.has(Date.parse(ts))) runs.push([]);
    runs.at(-1)!.push({ lat, lng });
  }
  return runs;
}

export interface SignalLoss extends TrackGap {
  /** The gap's duration without its off-duty periods. */
  durationMs: number;
}

/** Returns the gaps in which the vehicle had work, and so should have sent points. */
export function listSignalLosses(track: Track): SignalLoss[] {
  return track.gaps
    .map((gap) => ({ ...gap, durationMs: measureOnDutyMs(track, gap) }))
    .filter(({ durationMs }) => durationMs > 0);
}

/** Returns the duration of period without the off-duty periods that start within it. */
export function measureOnDutyMs({ offDutyPeriods = [] }: Track, period: Period): number {
  return offDutyPeriods
    .filter(({ startedAt }) => containsTime(period, Date.parse(startedAt)))
    .reduce((remainderMs, offDuty) => remainderMs - measureDurationMs(offDuty), measureDurationMs(period));
}

export function isOffDuty({ offDutyPeriods = [] }: Track, time: number): boolean {
  return offDutyPeriods.some((period) => containsTime(period, time));
}

function containsTime({ startedAt, endedAt }: Period, time: number): boolean {
  return Date.parse(startedAt) <= time && time < Date.parse(endedAt);
}
