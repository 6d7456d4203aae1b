import type { Disinfection, Photo } from '@/types/api';
import { applyWrite } from '@/writes/applyItems';

import { users } from '../../dev/stand-ins/api/organisation';
import { buildCase } from '../../dev/testing/records';
import { buildArrival } from '../../dev/testing/writes';
import {
  canCancel,
  canEditCase,
  canRecordDisinfection,
  canRecordEvidence,
  canVoidPhoto,
  getNextStep,
} from './caseAccess';
import { CASE_STATUSES } from './transitions';

const assignedCase = buildCase({ status: 'assigned', collectorId: 'collector' });
const arrivedCase = buildCase(assignedCase, buildArrival(1));

test.each([
  ['dispatcher', { new: 'assign' }],
  ['collector', { assigned: 'arrive', on_site: 'collect', collected: 'deliver' }],
  ['plant', { collected: 'receive', delivered: 'receive' }],
  ['collector2', {}],
  ['county', {}],
] as const)('the next steps of %s are %j', (username, expected) => {
  const actual = CASE_STATUSES.map((status) => [status, getNextStep(users[username], { ...arrivedCase, status })]);

  expect(Object.fromEntries(actual)).toEqual(expected);
});

test('a collector who takes over on site must arrive first', () => {
  expect(getNextStep(users.collector2, { ...arrivedCase, collectorId: 'collector2' })).toBe('arrive');
});

test('a collector can take their own walk-in', () => {
  expect(getNextStep(users.collector, buildCase({ createdBy: 'collector' }))).toBe('take');
});

test('a dispatcher can cancel only before Collect', () => {
  const actual = CASE_STATUSES.filter((status) => canCancel(users.dispatcher, buildCase({ status })));

  expect(actual).toEqual(['new', 'assigned', 'on_site']);
});

test('a collector cannot cancel', () => {
  expect(canCancel(users.collector, assignedCase)).toBe(false);
});

test('a closed case is read-only', () => {
  const actual = CASE_STATUSES.filter((status) => !canEditCase(users.dispatcher, buildCase({ status })));

  expect(actual).toEqual(['disposed', 'cancelled']);
});

test('a collector edits only the cases that they created', () => {
  expect(canEditCase(users.collector, buildCase({ createdBy: 'collector' }))).toBe(true);
  expect(canEditCase(users.collector, assignedCase)).toBe(false);
});

test('evidence can be recorded only after the arrival', () => {
  expect(canRecordEvidence(users.collector, assignedCase)).toBe(false);
  expect(canRecordEvidence(users.collector, arrivedCase)).toBe(true);
});

test("a collector cannot record evidence on a colleague's case", () => {
  expect(canRecordEvidence(users.collector2, arrivedCase)).toBe(false);
});

test('a plant operator can record a disinfection once the load is collected', () => {
  expect(canRecordDisinfection(users.plant, arrivedCase)).toBe(false);
  expect(canRecordDisinfection(users.plant, { ...arrivedCase, status: 'collected' })).toBe(true);
});

describe('voiding a photo', () => {
  const photo = {
    id: 'photo',
    caseId: arrivedCase.id,
    kind: 'disinfection',
    by: { id: 'collector', name: 'Chen Wei' },
  } as Photo;

  test('a collector can void a photo of the collector whom they replaced', () => {
    const takenOverCase = applyWrite({ ...arrivedCase, collectorId: 'collector2' }, buildArrival(1), users.collector2);

    expect(canVoidPhoto(users.collector2, takenOverCase!, photo)).toBe(true);
  });

  test("a collector cannot void the plant's photo", () => {
    expect(canVoidPhoto(users.collector, arrivedCase, { ...photo, kind: 'receipt', by: users.plant })).toBe(false);
  });

  test('a photo that a disinfection uses cannot be voided', () => {
    const disinfections = [{ photoId: photo.id } as Disinfection];

    expect(canVoidPhoto(users.collector, { ...arrivedCase, disinfections }, photo)).toBe(false);
  });

  test('a voided photo cannot be voided again', () => {
    expect(canVoidPhoto(users.collector, arrivedCase, { ...photo, voidReason: 'Blurred' })).toBe(false);
  });
});
