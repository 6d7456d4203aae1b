import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { selectSchedule } from '@/store/outbox';
import { replaceVersion } from '@/writes/item';
import type { Write } from '@/writes/kinds';

import { isCaseLevelWrite } from '../../../dev/stand-ins/api/records';
import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import {
  buildArrival,
  buildAssignment,
  buildCaseCreation,
  buildCaseEdit,
  buildEvidence,
  buildPhoto,
  buildTransition,
} from '../../../dev/testing/writes';

const CASE_COUNT = 3;
const SEED = 421182;
const RUN_COUNT = 30;
const TIMEOUT_MS = 120_000;

const caseIndex = fc.nat(CASE_COUNT - 1);
const route = fc.constantFrom(undefined, undefined, 'POST /photos', 'GET /case-deltas');
const fault = fc.constantFrom('lostRequest', 'lostResponse', 'serverError', 'portalPage');
const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('advanceCase'), caseIndex }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('editCase', 'takePhoto'), caseIndex }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('addFault'), fault, route }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('serveRequests'), count: fc.integer({ min: 1, max: 6 }) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** A walk-in from the call to Deliver. Its versions are replaced by the one that the phone shows. */
function planCase() {
  const caseId = randomUUID();
  const remainingWrites: Write[] = [
    buildCaseCreation(caseId),
    buildAssignment(0),
    buildArrival(0),
    ...buildEvidence(caseId),
    buildTransition(0, 'collected'),
    buildTransition(0, 'delivered'),
  ];
  return { caseId, remainingWrites, addedWrites: [] as Write[] };
}
type CasePlan = ReturnType<typeof planCase>;

function takeNextWrite({ caseId, remainingWrites, addedWrites }: CasePlan, stepType: Step['type']) {
  const isAssigned = addedWrites.length >= 2;
  if (isAssigned && stepType === 'editCase') return buildCaseEdit(0, { reporterName: `Name ${addedWrites.length}` });
  if (isAssigned && stepType === 'takePhoto') return buildPhoto(caseId, 'tag');
  return remainingWrites.shift();
}

async function runStep({ api, phone }: Scenario, plans: CasePlan[], current: Step) {
  if (current.type === 'restart') return phone.restart();
  if (current.type === 'addFault') return api.addFault(current.fault, { route: current.route });
  if (current.type === 'serveRequests') {
    const requestCount = api.requests.length + current.count;
    return phone.retryUntil(
      () => api.requests.length >= requestCount || phone.select(selectSchedule).readyItems.length === 0,
    );
  }
  const plan = plans[current.caseIndex] as CasePlan;
  const write = takeNextWrite(plan, current.type);
  if (!write) return;
  plan.addedWrites.push(write);
  await phone.addWrites(plan.caseId, replaceVersion(write, phone.findCase(plan.caseId)?.version ?? 0));
}

/** A photo fails after its retries, and the user taps Retry. */
async function sendEverything({ phone }: Scenario) {
  const findFailedUpload = () => phone.listItems().find(({ lastError }) => lastError?.code === 'upload_failed');
  await phone.drainOutbox();
  for (let item = findFailedUpload(); item; item = findFailedUpload()) {
    await phone.userServices.outbox.retry(item.id);
    await phone.drainOutbox();
  }
}

function identifyWrite({ type, body }: Write) {
  const { id, toStatus, reporterName } = body as Record<string, unknown>;
  return `${type} ${id ?? toStatus ?? reporterName}`;
}

/** An edit or a transition follows every earlier write of its case. Evidence may be sent sooner. */
function expectCaseOrder(addedWrites: Write[], committedNames: string[]) {
  addedWrites.forEach((write, index) => {
    if (!isCaseLevelWrite(write)) return;
    const committedBefore = committedNames.slice(0, committedNames.indexOf(identifyWrite(write)));
    expect(committedBefore).toEqual(expect.arrayContaining(addedWrites.slice(0, index).map(identifyWrite)));
  });
}

async function checkSteps(steps: Step[]) {
  const scenario = await startScenario();
  const plans = Array.from({ length: CASE_COUNT }, planCase);
  try {
    for (const current of steps) await runStep(scenario, plans, current);
    await sendEverything(scenario);

    expect(scenario.phone.listItems()).toEqual([]);
    for (const { caseId, addedWrites } of plans) {
      const committed = scenario.api.cases.committedWrites.filter((entry) => entry.caseId === caseId);
      const actual = committed.map(({ write }) => identifyWrite(write));
      expect([...actual].sort()).toEqual(addedWrites.map(identifyWrite).sort());
      expectCaseOrder(addedWrites, actual);
    }
  } finally {
    await scenario.stop();
  }
}

test(
  'the server gets each write exactly once and in case order, through faults and restarts',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 90, size: 'max' }), checkSteps), {
      seed: SEED,
      numRuns: RUN_COUNT,
      // Network timing differs between runs, so a shrunk example would not fail reliably.
      endOnFailure: true,
    }),
  TIMEOUT_MS,
);
