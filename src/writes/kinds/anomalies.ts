import { i18n } from '@/i18n';
import type { NewFlag, NewResolution } from '@/types/api';

import type { WriteKinds } from '../kind';
import { addRecord, toPerson } from './records';

export type AnomalyWrite =
  { type: 'flagCase'; body: NewFlag } | { type: 'resolveAnomaly'; recordId: string; body: NewResolution };

export const anomalyKinds: WriteKinds<AnomalyWrite> = {
  flagCase: {
    route: 'POST /anomalies',
    getOrder: () => ({}),
    icon: 'flag-outline',
    formatLabel: ({ body }) => i18n.t('sync.write.flagCase', { note: body.note }),
    apply(record, { body }, user) {
      const flag = { ...body, flaggedBy: toPerson(user), figures: {}, createdAt: record.updatedAt, resolved: false };
      return addRecord(record, 'anomalies', { ...flag, type: 'manual_flag' });
    },
    whenRefused: 'shown',
  },
  resolveAnomaly: {
    route: 'POST /anomalies/{id}/resolution',
    getOrder: () => ({}),
    icon: 'check-decagram-outline',
    formatLabel: ({ body }) => i18n.t('sync.write.resolveAnomaly', { note: body.note }),
    apply(record, { recordId, body }, user) {
      const target = record.anomalies.find(({ id, resolved }) => id === recordId && !resolved);
      if (!target) return record;
      const resolution = { note: body.note, by: toPerson(user), at: record.updatedAt };
      const resolved = { ...target, resolved: true, resolution };
      return { ...record, anomalies: record.anomalies.map((anomaly) => (anomaly === target ? resolved : anomaly)) };
    },
    // After another supervisor's resolution this one is sent, so that its author is told of the refusal.
    isRepeat({ recordId, body }, { record, user }) {
      const resolution = record.anomalies.find(({ id }) => id === recordId)?.resolution;
      return resolution?.by?.id === user.id && resolution.note === body.note;
    },
    whenRefused: 'hidden',
  },
};
