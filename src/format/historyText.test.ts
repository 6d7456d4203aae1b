import type { Revision } from '@/types/api';

import { buildCase, CASE_ID } from '../../dev/testing/records';
import { formatEventDetail, listOtherTimes, listRevisionChanges } from './historyText';

const NOW = Date.parse('2027-01-10T08:00:00Z');

function buildRevision(
  id: string,
  previousValues: Revision['previousValues'],
  newValues: Revision['newValues'],
): Revision {
  const by = { id: 'dispatcher', name: 'Liu Fang' };
  return { id, recordType: 'case', recordId: CASE_ID, previousValues, newValues, by, at: '2027-01-10T02:00:00Z' };
}

describe('a pin that was moved due north and then due west', () => {
  const northMove = buildRevision('1', { lat: 30 }, { lat: 30.01 });
  const westMove = buildRevision('2', { lng: 115.01 }, { lng: 115 });
  const record = buildCase({ lat: 30.01, lng: 115, revisions: [northMove, westMove] });

  test('shows the first move at the longitude of its time', () => {
    const expected = ['Pin moved 1.1 km: 30.0000° N, 115.0100° E → 30.0100° N, 115.0100° E'];

    expect(listRevisionChanges(northMove, record, NOW)).toEqual(expected);
  });

  test('shows the second move', () => {
    const expected = ['Pin moved 963 m: 30.0100° N, 115.0100° E → 30.0100° N, 115.0000° E'];

    expect(listRevisionChanges(westMove, record, NOW)).toEqual(expected);
  });
});

test('the call keeps its first name after edits', () => {
  const revisions = [
    buildRevision('1', { reporterName: 'Wang' }, { reporterName: 'Huang' }),
    buildRevision('2', { reporterName: 'Huang' }, { reporterName: 'Hu' }),
  ];
  const record = buildCase({ reporterName: 'Hu', revisions });

  expect(formatEventDetail(record.events[0]!, record)).toMatch(/^Call from Wang ·/);
});

test('several late records give the span in which they reached the server', () => {
  const records = [{ receivedAt: '2027-01-10T07:05:00Z' }, {}, { receivedAt: '2027-01-10T07:00:00Z' }];

  expect(listOtherTimes(records, NOW)).toEqual(['Reached the server Today, 15:00 – Today, 15:05']);
});
