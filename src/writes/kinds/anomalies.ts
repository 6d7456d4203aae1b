import { canResolve, findAnomaly, getUserLevel, listCauseAnomalies, listResolutions } from '@/domain/anomalies';
import { i18n } from '@/i18n';
import type { Anomaly, NewFlag, NewResolution } from '@/types/api';

import type { WriteKinds } from '../kind';
import { addRecord, toPerson } from './records';

export interface ResolutionWrite {
  type: 'resolveAnomaly';
  recordId: string;
  body: NewResolution;
}

export type AnomalyWrite = { type: 'flagCase'; body: NewFlag } | ResolutionWrite;

/** anomaly is the copy that the user saw. If it has been resolved since, the server refuses the write. */
export function buildResolutionWrite(anomaly: Anomaly, decision: NewResolution): ResolutionWrite {
  const body = { ...decision, seenResolutionCount: listResolutions(anomaly).length };
  return { type: 'resolveAnomaly', recordId: anomaly.id, body };
}

export const anomalyKinds: WriteKinds<AnomalyWrite> = {
  flagCase: {
    route: 'POST /anomalies',
    getOrder: () => ({}),
    icon: 'flag-outline',
    formatLabel: ({ body }) => i18n.t('sync.write.flagCase', { note: body.note }),
    apply: (record, { body }, user) =>
      addRecord(record, 'anomalies', {
        ...body,
        type: 'manual_flag',
        severity: 'alarm',
        figures: {},
        flaggedBy: toPerson(user),
        flagLevel: getUserLevel(user),
        createdAt: record.updatedAt,
        resolved: false,
      }),
    whenRefused: 'shown',
  },
  resolveAnomaly: {
    route: 'POST /anomalies/{id}/resolution',
    getOrder: () => ({}),
    icon: 'check-decagram-outline',
    formatLabel: ({ body }) => i18n.t(`sync.write.resolveAnomaly.${body.outcome}`, { note: body.note }),
    apply(record, { recordId, body: { outcome, note, seenResolutionCount, isOnlyThisAnomaly } }, user) {
      const target = findAnomaly(record, recordId);
      if (!target || !canResolve(user, target) || listResolutions(target).length !== seenResolutionCount) return record;
      const covered = isOnlyThisAnomaly
        ? [target]
        : listCauseAnomalies(record, target).filter((anomaly) => canResolve(user, anomaly));
      const resolution = { outcome, note, by: toPerson(user), level: getUserLevel(user), at: record.updatedAt };
      const anomalies = record.anomalies.map((anomaly) =>
        covered.includes(anomaly)
          ? { ...anomaly, resolved: true, resolution, overturnedResolutions: listResolutions(anomaly) }
          : anomaly,
      );
      return { ...record, anomalies };
    },
    // After another supervisor's resolution this one is sent, so that its author is told of the refusal.
    isRepeat({ recordId, body }, { record, user }) {
      const resolution = findAnomaly(record, recordId)?.resolution;
      return resolution?.by?.id === user.id && resolution.outcome === body.outcome && resolution.note === body.note;
    },
    whenRefused: 'hidden',
    fixScreen: 'Anomaly',
    correct: (write, { write: refused }) =>
      refused.type === 'resolveAnomaly' && refused.recordId === write.recordId ? write : undefined,
  },
};
