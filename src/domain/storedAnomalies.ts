// An earlier release sent anomalies without a severity or an outcome, and sent every flag to every role.
import type { Anomaly, Case, Outcome, Role } from '@/types/api';

/** That release's preset for a referral. The server's migration has the same rule for stored resolutions. */
const REFERRAL_PRESET = /Passed to enforcement|已移交执法/;

export function inferOutcome(note = ''): Outcome {
  return REFERRAL_PRESET.test(note) ? 'rejected' : 'cleared';
}

/** Returns a case of that release as the server now sends it to role, and any other case as it is. */
export function migrateCase(record: Case, role: Role): Case {
  if (record.anomalies.every(({ severity }) => severity !== undefined)) return record;
  return { ...record, anomalies: record.anomalies.map(addMissingFields).flatMap((anomaly) => hideFlag(anomaly, role)) };
}

function addMissingFields(anomaly: Anomaly): Anomaly {
  const { figures, resolution } = anomaly;
  return {
    severity: figures.arrivalReason === undefined ? 'alarm' : 'note',
    ...anomaly,
    resolution: resolution && { outcome: inferOutcome(resolution.note), ...resolution },
  };
}

function hideFlag(anomaly: Anomaly, role: Role): Anomaly[] {
  if (anomaly.type !== 'manual_flag' || role === 'supervisor') return [anomaly];
  if (role !== 'dispatcher') return [];
  const resolution = anomaly.resolution && { at: anomaly.resolution.at, outcome: anomaly.resolution.outcome };
  return [{ ...anomaly, note: undefined, flaggedBy: undefined, resolution }];
}
