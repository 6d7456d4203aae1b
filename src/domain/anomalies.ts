import type { Anomaly, AnomalyResolution, Case, RegionLevel, User } from '@/types/api';

const SUPERVISOR_LEVELS_ASCENDING: RegionLevel[] = ['county', 'city', 'province'];

/** A pin set from a phone call is a guess, so a distant arrival is only a note. */
export function isArrivalNote(anomaly: Anomaly): boolean {
  return anomaly.severity === 'note';
}

export function needsReview(anomaly: Anomaly): boolean {
  return !anomaly.resolved && !isArrivalNote(anomaly);
}

export function isRejected(anomaly: Anomaly): boolean {
  return anomaly.resolution?.outcome === 'rejected';
}

export function findAnomaly(record: Case | undefined, anomalyId: string): Anomaly | undefined {
  return record?.anomalies.find(({ id }) => id === anomalyId);
}

/** Oldest first. The last one stands. */
export function listResolutions({ overturnedResolutions = [], resolution }: Anomaly): AnomalyResolution[] {
  return resolution ? [...overturnedResolutions, resolution] : [];
}

export function getUserLevel(user: User): RegionLevel {
  return user.regionPath.at(-1)?.level ?? 'county';
}

function isLevelAbove(level: RegionLevel, otherLevel: RegionLevel): boolean {
  return SUPERVISOR_LEVELS_ASCENDING.indexOf(level) > SUPERVISOR_LEVELS_ASCENDING.indexOf(otherLevel);
}

/** Reports whether user may resolve an open anomaly, or overturn the resolution of a resolved one. */
export function canResolve(user: User, { resolution, flagLevel = 'county' }: Anomaly): boolean {
  const level = getUserLevel(user);
  if (user.role !== 'supervisor' || isLevelAbove(flagLevel, level)) return false;
  return !resolution || (resolution.level !== undefined && isLevelAbove(level, resolution.level));
}

/** Returns the anomalies of record that a resolution of target covers, with target among them. */
export function listCauseAnomalies(record: Case, target: Anomaly): Anomaly[] {
  return record.anomalies.filter(
    ({ id, causeId, resolved }) =>
      id === target.id || (causeId !== undefined && causeId === target.causeId && resolved === target.resolved),
  );
}
