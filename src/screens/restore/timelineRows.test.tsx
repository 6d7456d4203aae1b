import { findLostCase } from '@/domain/lostWork';
import type { Case } from '@/types/api';

import { buildCase, CASE_ID } from '../../../dev/testing/records';
import { buildEarTag, buildReceipt } from '../../../dev/testing/writes';
import { listTimelineRows } from './timelineRows';

function listLostRows(record: Case) {
  const lostCase = findLostCase({ heldCases: [{ record: { ...record, events: [] }, signatures: {} }], epoch: 1 });
  return listTimelineRows(lostCase!, Date.now());
}

test('the tags of a large case stand in rows of 50', () => {
  const expected = ['Ear tags 1–50 of 120', 'Ear tags 51–100 of 120', 'Ear tags 101–120 of 120'];
  const tags = Array.from({ length: 120 }, (_, index) => buildEarTag(CASE_ID, String(142118200000000 + index)));

  const actual = listLostRows(buildCase({}, ...tags)).map(({ title }) => title);

  expect(actual).toEqual(expected);
});

test('a receipt shows every value of its form', () => {
  const expected = ['Received head: 1', 'Received weight: 500 kg', 'Disposal method: Rendering', '1 421182 00012345'];
  const receipt = buildReceipt(CASE_ID, 1);
  const record = buildCase(
    { status: 'delivered' },
    { ...receipt, body: { ...receipt.body, tagNos: ['142118200012345'] } },
  );

  const actual = listLostRows(record).flatMap(({ details }) => details.map((detail) => detail.replace(/\s/g, ' ')));

  expect(actual).toEqual(expect.arrayContaining(expected));
});
