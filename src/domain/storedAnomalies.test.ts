import type { Anomaly, Role } from '@/types/api';

import { buildCase, CASE_ID } from '../../dev/testing/records';
import { inferOutcome, migrateCase } from './storedAnomalies';

const AT = '2027-01-10T02:00:00Z';
const SUPERVISOR = { id: 'county', name: 'Wu Lan' };
const STORED: Anomaly = { id: 'a', caseId: CASE_ID, type: 'route_gap', figures: {}, createdAt: AT, resolved: false };
const FLAG: Anomaly = {
  ...STORED,
  type: 'manual_flag',
  note: 'Odd',
  flaggedBy: SUPERVISOR,
  resolved: true,
  resolution: { at: AT, by: SUPERVISOR, note: 'Passed to enforcement' },
};

function migrateAnomaly(anomaly: Anomaly, role: Role = 'supervisor'): Anomaly | undefined {
  return migrateCase(buildCase({ anomalies: [anomaly] }), role).anomalies[0];
}

test.each([
  ['Passed to enforcement', 'rejected'],
  ['已移交执法，案号 12', 'rejected'],
  ['Checked, no fraud', 'cleared'],
  [undefined, 'cleared'],
])('the note %s means %s', (note, expected) => {
  expect(inferOutcome(note)).toBe(expected);
});

test("an arrival's reason makes a route gap a note", () => {
  expect(migrateAnomaly({ ...STORED, figures: { arrivalReason: 'Wrong pin' } })?.severity).toBe('note');
  expect(migrateAnomaly(STORED)?.severity).toBe('alarm');
});

test('a supervisor keeps the whole flag', () => {
  expect(migrateAnomaly(FLAG)).toMatchObject({ ...FLAG, resolution: { ...FLAG.resolution, outcome: 'rejected' } });
});

test('a dispatcher keeps a flag without its notes and authors', () => {
  const resolution = { at: AT, outcome: 'rejected' };
  const expected = { ...STORED, type: 'manual_flag', severity: 'alarm', resolved: true, resolution };

  expect(migrateAnomaly(FLAG, 'dispatcher')).toEqual(expected);
});

test.each(['collector', 'plant'] as const)('the role %s keeps no flag', (role) => {
  expect(migrateAnomaly(FLAG, role)).toBeUndefined();
});

test('a case of the present release is returned as it is', () => {
  const expected = buildCase({ anomalies: [{ ...STORED, severity: 'alarm' }] });

  expect(migrateCase(expected, 'collector')).toBe(expected);
});
