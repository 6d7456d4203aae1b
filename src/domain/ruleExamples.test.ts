import { format } from 'date-fns';

import type { Case } from '@/types/api';

import { buildCase } from '../../dev/testing/records';
import examples from '../../testdata/rule_examples.json';
import { toBusinessClock } from './businessTime';
import type { Load } from './caseFacts';
import { filterCases } from './caseSearch';
import { listMissingRequirements } from './collectRequirements';
import { isArrivalReasonRequired, measureDistanceM } from './distance';
import { normalizeEarTag } from './earTag';
import { listNearDuplicates, parseNewEarTag } from './earTagInput';
import { correctWeekRollover } from './fixTime';
import { normalizePhone } from './phone';
import { isWeightPlausible } from './plausibleWeight';
import { hasWeightGap } from './receiptGaps';
import { shortenRegionName } from './regionNames';
import { getCaseNoDigits } from './traceSearch';
import { canTransition, CASE_STATUSES } from './transitions';

// The server's tests run the same tables.

test.each(examples.earTags)('the ear tag $text is normalized to $expected', ({ text, expected }) => {
  expect(normalizeEarTag(text) ?? null).toBe(expected);
});

test.each(examples.newEarTags)('the new ear tag $text is $expected, or refused as $refusal', (example) => {
  const { text, expected: tagNo, refusal: code, digitCount } = example;
  const expected = code ? { refusal: { code, digitCount } } : { tagNo };

  expect(parseNewEarTag(text)).toEqual(expected);
});

test.each(examples.nearDuplicateTags)('$tagNo is a near duplicate of $heldTagNo: $expected', (example) => {
  expect(listNearDuplicates(example.tagNo).includes(example.heldTagNo)).toBe(example.expected);
});

test.each(examples.caseNumbers)('the case number $text has the digits $expected', ({ text, expected }) => {
  expect(getCaseNoDigits(text)).toBe(expected);
});

test.each(examples.phones)('the phone number $text is normalized to $expected', ({ text, expected }) => {
  expect(normalizePhone(text) ?? null).toBe(expected);
});

test.each(examples.regionNames)('the region $name is shown as $expected', ({ name, expected }) => {
  expect(shortenRegionName(name)).toBe(expected);
});

test.each(examples.caseSearch.searches)('a search for $text finds $expected', ({ text, expected }) => {
  const findRegion = (regionId?: string) => examples.caseSearch.regions.find(({ id }) => id === regionId);
  const cases = examples.caseSearch.cases.map((fields) => {
    const village = findRegion(fields.regionId);
    return buildCase({ ...fields, village, township: findRegion(village?.parentId) });
  });

  const actual = filterCases(cases, { searchText: text }).map(({ reporterName }) => reporterName);

  expect(actual).toEqual(expected);
});

test.each(CASE_STATUSES)('a case that is %s moves only to the listed statuses', (fromStatus) => {
  const expected = examples.allowedTransitions[fromStatus];

  const actual = CASE_STATUSES.filter((toStatus) => canTransition(fromStatus, toStatus));

  expect(actual).toEqual(expected);
});

test.each(examples.arrivals)('an arrival at $name needs a reason: $isReasonRequired', (example) => {
  const toPosition = ([lat = 0, lng = 0]: number[]) => ({ lat, lng });

  const actual = measureDistanceM(toPosition(example.position), toPosition(example.pin));

  expect(actual).toBe(example.expectedDistanceM);
  expect(isArrivalReasonRequired(actual)).toBe(example.isReasonRequired);
});

test.each(examples.weightGaps)('$receivedKg kg of $inspectedKg kg is a weight gap: $expected', (example) => {
  expect(hasWeightGap(example.inspectedKg, example.receivedKg)).toBe(example.expected);
});

test.each(examples.weightsPerHead)('$head $species at $weightKg kg is plausible: $expected', (example) => {
  expect(isWeightPlausible(example as Load)).toBe(example.expected);
});

test.each(examples.businessDates)('$instant is on the business day $expected', ({ instant, expected }) => {
  expect(format(toBusinessClock(instant), 'yyyyMMdd')).toBe(expected);
});

test.each(examples.collectRequirements)('Collect of $name lacks $expected', (example) => {
  expect(listMissingRequirements(example.case as unknown as Case)).toEqual(example.expected);
});

test.each(examples.fixTimes)('the time of $name is $expected', ({ sent, now, expected }) => {
  expect(correctWeekRollover(Date.parse(sent), Date.parse(now))).toBe(Date.parse(expected));
});
