import * as fc from 'fast-check';
import type { FieldValues } from 'react-hook-form';

import { canCancel, canEditCase, canReassign, canRecordEvidence, getNextStep } from '@/domain/caseAccess';
import { findEvent, listValidTags } from '@/domain/caseFacts';
import { listMissingRequirements } from '@/domain/collectRequirements';
import type { Case } from '@/types/api';
import { addReason, compareTargets } from '@/writes/conflict';
import { canFollowUp, findQueuedMove } from '@/writes/followUp';
import { getWorstState } from '@/writes/item';
import { buildInspectionEditWrite } from '@/writes/kinds/inspection';

import type { RunningServer } from '../../../dev/environment/server';
import { startRealServer } from '../../../dev/testing/realServer';
import { startTeam, type Team, type TeamPhone } from '../../../dev/testing/team';
import { buildEvidence, buildTagVoiding } from '../../../dev/testing/writes';
import { keyById } from '../collection';

// Two collectors, two dispatchers' phones and an operator work on one case against the Go server.

const SEED = 20270111;
const RUN_COUNT = 20;
const TIMEOUT_MS = 240_000;
const COLLECTOR_IDS = ['collector', 'collector2'] as const;

let server: RunningServer;
let team: Team;
let phones: TeamPhone[];

beforeAll(async () => {
  server = await startRealServer();
  team = await startTeam(server.url);
  phones = await Promise.all(([...COLLECTOR_IDS, 'dispatcher', 'dispatcher', 'plant'] as const).map(team.openPhone));
}, TIMEOUT_MS);

afterAll(async () => {
  await team.stop();
  await server.stop();
});

const collectorIndex = fc.constantFrom(0, 1);
const dispatcherIndex = fc.constantFrom(2, 3);
const anyIndex = fc.nat(4);
const buildStep = <Type extends string>(type: Type, phoneIndex: fc.Arbitrary<number>) =>
  fc.record({ type: fc.constant(type), phoneIndex, option: fc.nat(1) });
const step = fc.oneof(
  { weight: 16, arbitrary: buildStep('advance', fc.constantFrom(0, 0, 0, 1, 1, 4)) },
  { weight: 6, arbitrary: buildStep('editReport', dispatcherIndex) },
  { weight: 2, arbitrary: buildStep('editInspection', collectorIndex) },
  { weight: 6, arbitrary: buildStep('assign', dispatcherIndex) },
  { weight: 1, arbitrary: buildStep('cancel', fc.constant(3)) },
  { weight: 3, arbitrary: buildStep('loseSignal', anyIndex) },
  { weight: 5, arbitrary: buildStep('sync', anyIndex) },
  { weight: 4, arbitrary: buildStep('choose', fc.nat(3)) },
  { weight: 1, arbitrary: buildStep('restart', anyIndex) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What the users of one run did and saw. */
interface Run {
  caseIds: string[];
  /** The collector and the time of each tap on Collect. */
  collections: { collectorId: string; at: string }[];
  /** For each typed value, as `field=value`, the values that its user was shown in that field before it was sent. */
  shownValues: Map<string, Set<unknown>>;
}

let lastTypedValue = 1000;

/** Returns a value that nobody else types, and notes the one that it replaces on the screen. */
function typeValue(run: Run, field: string, shownValue: unknown) {
  run.shownValues.set(`${field}=${++lastTypedValue}`, new Set([shownValue]));
  return lastTypedValue;
}

async function advanceCase(run: Run, phone: TeamPhone, record: Case) {
  const step = getNextStep(phone.user, record);
  if (step === 'arrive') await phone.moveCase(record.id, 'on_site');
  if (step === 'deliver') await phone.moveCase(record.id, 'delivered');
  if (step === 'receive') await phone.receiveLoad(record.id);
  if (step !== 'collect') return;
  if (listMissingRequirements(record).length > 0) return recordEvidence(phone, record);
  const isFix = findQueuedMove(phone.listCaseItems(record.id), 'collected') !== undefined;
  const at = await phone.moveCase(record.id, 'collected');
  if (!isFix) run.collections.push({ collectorId: phone.user.id, at });
}

/** Adds what the checklist asks for, and voids the tags that are too many. */
async function recordEvidence(phone: TeamPhone, record: Case) {
  const missing = listMissingRequirements(record);
  const [inspection, carcassPhoto, sitePhoto, tag, ...disinfection] = buildEvidence(record.id);
  const [firstTag, ...extraTags] = listValidTags(record);
  const writesByRequirement = {
    arrival: [],
    inspection: [inspection!],
    carcass_photo: [carcassPhoto!],
    site_photo: [sitePhoto!],
    ear_tags: firstTag ? extraTags.map(({ id, version }) => buildTagVoiding(id, version)) : [tag!],
    site_disinfection: disinfection,
  };
  await phone.addWrites(record.id, ...missing.flatMap((requirement) => writesByRequirement[requirement]));
}

/** Acts on the Conflict screen. A user with animals on the truck, or in the plant, never drops them. */
async function chooseOnConflictScreen(run: Run, phone: TeamPhone, caseId: string, preferredChoice: 'server' | 'mine') {
  const [serverCopy, items] = [phone.getServerCopy(caseId), phone.listCaseItems(caseId)];
  if (getWorstState(items) !== 'conflict') return;
  if (findQueuedMove(items, 'collected') && canFollowUp(serverCopy, items, phone.user)) {
    run.caseIds.push(await phone.createFollowUp(caseId));
    return;
  }
  for (const { fields, theirs } of compareTargets(serverCopy, items)) {
    for (const { write } of items) {
      fields.forEach((field) =>
        run.shownValues.get(`${field}=${(write.body as FieldValues)[field]}`)?.add(theirs[field]),
      );
    }
  }
  const dropsLoad = findQueuedMove(phone.planResolution(caseId, preferredChoice).droppedItems, 'collected');
  const resolution = phone.planResolution(caseId, dropsLoad ? 'mine' : preferredChoice);
  await phone.userServices.outbox.resolveConflict(addReason(resolution, 'Nearer'));
}

async function runStep(run: Run, offlinePhones: Set<TeamPhone>, { type, phoneIndex, option }: Step) {
  const phone = phones[phoneIndex]!;
  const { user } = phone;
  const records = run.caseIds.flatMap((caseId) => phone.findCase(caseId) ?? []);
  const record = records.find((candidate) => getNextStep(user, candidate)) ?? records[0];

  if (type === 'loseSignal') {
    offlinePhones.add(phone);
    phone.signal.setState(option === 0 ? 'off' : 'requestsOnly');
  }
  if (type === 'sync') {
    await phone.sync();
    // The signal is often gone again at once.
    if (option === 0) offlinePhones.delete(phone);
    else if (offlinePhones.has(phone)) phone.goOffline();
  }
  if (type === 'restart') await phone.restart();
  if (record && type === 'advance') await advanceCase(run, phone, record);
  if (record && type === 'cancel' && canCancel(user, record)) await phone.cancelCase(record.id);
  if (record && type === 'editReport' && canEditCase(user, record)) {
    const field = option === 0 ? 'reportedHead' : 'estimatedWeightKg';
    await phone.editReport(record.id, { [field]: typeValue(run, field, record[field]) });
  }
  if (record?.inspection && type === 'editInspection' && canRecordEvidence(user, record)) {
    const weightKg = typeValue(run, 'weightKg', record.inspection.weightKg);
    await phone.addWrites(record.id, buildInspectionEditWrite(record.inspection, { weightKg }));
  }
  if (record && type === 'assign' && canReassign(user, record)) {
    const collectorId = record.status === 'collected' ? record.collectorId! : COLLECTOR_IDS[option]!;
    const vehicleId = record.vehicleId === 'vehicle-collector' ? 'vehicle-collector2' : 'vehicle-collector';
    await phone.assignCase(record.id, collectorId, vehicleId);
  }
  if (type === 'choose') {
    for (const caseId of [...run.caseIds]) await chooseOnConflictScreen(run, phone, caseId, option ? 'mine' : 'server');
  }
  if (!offlinePhones.has(phone)) await phone.sync();
}

/** Every phone gets signal, and its user settles each conflict and takes each load on to its receipt. */
async function finishWork(run: Run) {
  for (let roundCount = 0; roundCount < 8; roundCount++) {
    for (const phone of phones) {
      await phone.sync();
      for (const caseId of [...run.caseIds]) {
        await chooseOnConflictScreen(run, phone, caseId, 'server');
        const record = phone.findCase(caseId);
        const hasLoad = record?.status !== 'on_site' || findQueuedMove(phone.listCaseItems(caseId), 'collected');
        if (record && record.status !== 'assigned' && hasLoad) await advanceCase(run, phone, record);
      }
      await phone.sync();
    }
    const isOnTheRoad = ({ status }: Case) => status === 'collected' || status === 'delivered';
    const records = await Promise.all(run.caseIds.map((caseId) => team.fetchCase(caseId).catch(() => undefined)));
    if (phones.every((phone) => phone.listItems().length === 0) && !records.some((c) => c && isOnTheRoad(c))) return;
  }
}

function expectEveryLoadReceived(run: Run, records: Case[]) {
  const actual = records
    .filter(({ status }) => status === 'disposed')
    .map((record) => findEvent(record, 'collected')!)
    .map(({ by, at }) => ({ collectorId: by.id, at: new Date(at).toISOString() }));
  const byTime = (first: { at: string }, second: { at: string }) => first.at.localeCompare(second.at);
  expect(actual.sort(byTime)).toEqual([...run.collections].sort(byTime));
}

function expectNoValueReplacedUnseen(run: Run, records: Case[]) {
  for (const { previousValues, newValues } of records.flatMap(({ revisions }) => revisions)) {
    for (const [field, value] of Object.entries(newValues)) {
      const shownValues = run.shownValues.get(`${field}=${value}`);
      if (shownValues) expect([...shownValues]).toContain(previousValues[field]);
    }
  }
}

/** Each copy was put together from deltas. An anomaly also shows other cases, and a photo job can raise one at any time. */
async function expectCopiesEqualServer({ caseIds }: Run) {
  const omitChecks = ({ anomalies, verification, writeCount, photos, ...fields }: Case) => ({
    ...fields,
    // Photos of one millisecond are in either order.
    photos: keyById(photos),
  });
  for (const phone of phones) {
    await phone.sync();
    for (const id of caseIds.filter((caseId) => phone.getServerCopy(caseId))) {
      const expected = await phone.userServices.api.get('/cases/{id}', { path: { id } });
      expect(omitChecks(phone.getServerCopy(id))).toEqual(omitChecks(expected));
    }
  }
}

async function checkSteps(steps: Step[]) {
  const run: Run = { caseIds: [await team.createCase('collector')], collections: [], shownValues: new Map() };
  const offlinePhones = new Set([phones[0]!, phones[3]!]);
  await Promise.all(phones.map((phone) => phone.sync()));
  offlinePhones.forEach((phone) => phone.goOffline());

  for (const current of steps) await runStep(run, offlinePhones, current);
  await finishWork(run);

  expect(phones.flatMap((phone) => phone.listItems())).toEqual([]);
  const records = await Promise.all(run.caseIds.map(team.fetchCase));
  expectEveryLoadReceived(run, records);
  expectNoValueReplacedUnseen(run, records);
  await expectCopiesEqualServer(run);
}

test(
  'every collected load is received with its own time, and no value replaces one that its user was not shown',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50, size: 'max' }), checkSteps), {
      seed: SEED,
      numRuns: RUN_COUNT,
      // Network timing differs between runs, so a shrunk example would not fail reliably.
      endOnFailure: true,
    }),
  TIMEOUT_MS,
);
