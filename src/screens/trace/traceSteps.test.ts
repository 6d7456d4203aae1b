import type { Case, CaseEvent, TripTrack } from '@/types/api';

import { buildCase, CASE_ID } from '../../../dev/testing/records';
import { buildEarTag, PIN } from '../../../dev/testing/writes';
import { listTraceSteps, type TraceStep } from './traceSteps';

const getTime = (clockTime: string): string => `2027-01-10T${clockTime}:00+08:00`;
const NOW = Date.parse(getTime('18:00'));

function buildEvent(toStatus: CaseEvent['toStatus'], clockTime: string, fields: Partial<CaseEvent> = {}): CaseEvent {
  return { id: clockTime, toStatus, at: getTime(clockTime), by: { id: 'collector', name: 'Chen Wei' }, ...fields };
}

const assignment = buildEvent('assigned', '08:00', { collectorId: 'collector', vehiclePlate: 'A100' });
const collection = buildEvent('collected', '09:00');
const delivery = buildEvent('delivered', '13:00');
const buildVehicleChange = (status: Case['status'], clockTime: string): CaseEvent =>
  buildEvent(status, clockTime, { fromStatus: status, collectorId: 'collector', vehiclePlate: 'B200' });

function buildTrack(firstPointTime: string, lastPointTime: string): TripTrack {
  const range = { from: collection.at, to: delivery.at };
  const points = [firstPointTime, lastPointTime].map((clockTime) => ({ ts: getTime(clockTime), ...PIN, speedKmh: 0 }));
  const legs = [{ vehicleId: 'a', vehiclePlate: 'A100', ...range }];
  return { ...range, vehicleId: 'a', legs, points, stops: [], gaps: [], distanceM: 5000, omittedPointCount: 0 };
}

function getStep(name: TraceStep['name'], fields: Partial<Case>, track?: TripTrack): TraceStep | undefined {
  const record = buildCase({ events: [assignment, collection, delivery], ...fields });
  return listTraceSteps({ case: record, track }, record, NOW).find((step) => step.name === name);
}

test.each([
  ['09:10', '12:50', ['A100 · 5 km · no signal gaps']],
  ['09:40', '13:00', ['A100 · 5 km · 1 signal gap', 'No signal 09:00–09:40 (40 min)']],
  ['09:00', '10:00', ['A100 · 5 km · 1 signal gap', 'No signal 10:00–13:00 (3 h 0 min)']],
])('a track from %s to %s of a trip from 09:00 to 13:00 reads %j', (firstPointTime, lastPointTime, expected) => {
  const actual = getStep('track', {}, buildTrack(firstPointTime, lastPointTime))?.details;

  expect(actual).toEqual(expect.arrayContaining(expected));
});

test('the collection keeps its vehicle after a later change', () => {
  const events = [assignment, collection, buildVehicleChange('collected', '10:00')];

  expect(getStep('collection', { events, vehiclePlate: 'B200' })?.details).toContain('Chen Wei · A100');
});

test('the collection names the vehicle that an offline collector saw', () => {
  const events = [assignment, buildVehicleChange('on_site', '08:30'), { ...collection, seenVehiclePlate: 'A100' }];

  expect(getStep('collection', { events, vehiclePlate: 'B200' })?.details).toContain('Chen Wei · A100');
});

test('a collector who took over on site has an arrival of their own', () => {
  const events = [
    buildEvent('on_site', '08:10', { distanceM: 40 }),
    buildEvent('on_site', '08:20', { fromStatus: 'on_site', collectorId: 'collector2' }),
    buildEvent('on_site', '08:50', { fromStatus: 'on_site', by: { id: 'collector2', name: 'Li Na' }, distanceM: 90 }),
  ];
  const expected = ['Arrived 08:10 · Chen Wei · 40 m from the pin', 'Arrived 08:50 · Li Na · 90 m from the pin'];

  expect(getStep('inspection', { events })?.details).toEqual(expected);
});

test('a step says when its late records reached the server', () => {
  const receivedAt = getTime('17:00');
  const earTags = buildCase({}, buildEarTag(CASE_ID)).earTags.map((tag) => ({ ...tag, receivedAt }));
  const expected = ['Ear tags, Collection: Reached the server Today, 17:00'];

  expect(getStep('collection', { earTags, events: [{ ...collection, receivedAt }] })?.timeNotes).toEqual(expected);
});

test('the call shows the phone’s time that the server replaced', () => {
  const actual = getStep('call', { sourceCallSentAt: '2007-05-27T10:00:00+08:00' })?.timeNotes;

  expect(actual).toEqual(['Call: The phone dated it 27 May 2007, 10:00']);
});
