import type { Anomaly } from '@/types/api';

/** A pin set from a phone call is a guess, so a distant arrival is only a note. */
export function isArrivalNote(anomaly: Anomaly): boolean {
  return anomaly.figures.arrivalReason !== undefined;
}

export function needsReview(anomaly: Anomaly): boolean {
  return !anomaly.resolved && !isArrivalNote(anomaly);
}
