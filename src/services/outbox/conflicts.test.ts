import { randomUUID } from 'node:crypto';

import { findArrival, findEvent } from '@/domain/caseFacts';
import { selectTrackedVehicleId } from '@/store/tracking';
import type { Case, CaseStatus } from '@/types/api';
import { compareTargets } from '@/writes/conflict';
import type { OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';
import { buildInspectionEditWrite } from '@/writes/kinds/inspection';
import { lacksReason } from '@/writes/kinds/moves';
import { buildCaseEditWrite } from '@/writes/kinds/report';

import type { RunningServer } from '../../../dev/environment/server';
import { startRealServer } from '../../../dev/testing/realServer';
import { startTeam, type Team, type TeamPhone } from '../../../dev/testing/team';
import {
  buildArrival,
  buildCaseCreation,
  buildEarTag,
  buildEvidence,
  buildInspection,
  buildTagRefusal,
  buildTagVoiding,
  createTagNo,
  PIN,
} from '../../../dev/testing/writes';

let server: RunningServer;
let team: Team;
let dispatcher: TeamPhone, collector: TeamPhone;
let caseId: string;

beforeAll(async () => {
  server = await startRealServer();
}, 120_000);
afterAll(() => server.stop());

beforeEach(async () => {
  team = await startTeam(server.url);
  dispatcher = team.dispatcher;
  caseId = await team.createCase('collector');
  collector = await team.openPhone('collector');
});
afterEach(() => team.stop());

const getEventTime = (record: Case, status: CaseStatus) => new Date(findEvent(record, status)!.at).toISOString();
const listLabels = (items: OutboxItem[]) => items.map(({ write }) => getKind(write).formatLabel(write));

/** Has phone make change on the current case, and sends it. */
async function changeOnline(phone: TeamPhone, change: (phone: TeamPhone) => Promise<unknown>) {
  await phone.sync();
  await change(phone);
  await phone.sync();
}

async function changeOffline<Result>(phone: TeamPhone, change: (phone: TeamPhone) => Promise<Result>) {
  await phone.sync();
  phone.goOffline();
  return change(phone);
}

describe('a move that the other change does not touch', () => {
  test('goes through with its own times after an edit of the report', async () => {
    const expected = await changeOffline(collector, () => collector.collectLoad(caseId));
    await collector.moveCase(caseId, 'delivered');
    await changeOnline(dispatcher, () => dispatcher.editReport(caseId, { reporterName: 'Wang Meilan' }));

    await collector.sync();

    const actual = await team.fetchCase(caseId);
    expect(actual).toMatchObject({ status: 'delivered', reporterName: 'Wang Meilan' });
    expect(getEventTime(actual, 'collected')).toBe(expected);
  });

  test('is measured against the pin that its user saw', async () => {
    await changeOffline(collector, () => collector.moveCase(caseId, 'on_site'));
    await changeOnline(dispatcher, () => dispatcher.editReport(caseId, { lat: PIN.lat + 0.1, lng: PIN.lng }));

    await collector.sync();

    expect(findEvent(await team.fetchCase(caseId), 'on_site')?.distanceM).toBe(0);
  });

  test('goes through after a change of vehicle', async () => {
    await changeOffline(collector, () => collector.collectLoad(caseId));
    await changeOnline(dispatcher, () => dispatcher.assignCase(caseId, 'collector', 'vehicle-collector2'));

    await collector.sync();

    expect((await team.fetchCase(caseId)).status).toBe('collected');
  });

  test('leaves its user told of the change', async () => {
    await changeOffline(collector, () => collector.moveCase(caseId, 'on_site'));
    await changeOnline(dispatcher, () => dispatcher.editReport(caseId, { reportedHead: 2 }));
    const listener = jest.fn();
    collector.userServices.caseChangeAlerts.addListener(listener);

    await collector.sync();

    expect(listener.mock.calls).toEqual([
      [expect.anything(), 'Case details changed', expect.stringContaining('1 → 2')],
    ]);
  });

  test('conflicts if it was stored without what its user saw', async () => {
    await changeOffline(collector, () => collector.addWrites(caseId, buildArrival(2)));
    await changeOnline(dispatcher, () => dispatcher.editReport(caseId, { reportedHead: 2 }));

    await collector.sync();

    expect(collector.listItems()).toMatchObject([{ state: 'conflict' }]);
  });
});

describe('at the plant', () => {
  let operator: TeamPhone;

  beforeEach(async () => {
    await changeOnline(collector, () => collector.collectLoad(caseId));
    operator = await team.openPhone('plant');
    await changeOffline(operator, () => operator.receiveLoad(caseId, 480));
  });

  test('a receipt goes through after an edit of the report', async () => {
    await changeOnline(dispatcher, () => dispatcher.editReport(caseId, { reporterName: 'Wang Meilan' }));

    await operator.sync();

    expect((await team.fetchCase(caseId)).receipt?.receivedWeightKg).toBe(480);
  });

  test('a receipt follows a Deliver that the collector has already sent', async () => {
    await changeOnline(collector, () => collector.moveCase(caseId, 'delivered'));

    await operator.sync();

    expect((await team.fetchCase(caseId)).status).toBe('disposed');
  });

  test('a Deliver that the plant has already confirmed is done', async () => {
    await changeOffline(collector, () => collector.moveCase(caseId, 'delivered'));
    await operator.sync();

    await collector.sync();

    expect(collector.listItems()).toEqual([]);
  });

  test("a receipt conflicts with another operator's, and shows both weights", async () => {
    await changeOnline(await team.openPhone('plant'), (other) => other.receiveLoad(caseId, 495));

    await operator.sync();

    expect(compareTargets(operator.getServerCopy(caseId), operator.listItems())).toMatchObject([
      { mine: { receivedWeightKg: 480 }, theirs: { receivedWeightKg: 495 } },
    ]);
  });

  test('a correction of the inspection that arrives after the receipt is kept as late evidence', async () => {
    const correction = buildInspectionEditWrite(collector.getCase(caseId).inspection!, { weightKg: 470 });
    await changeOffline(collector, () => collector.addWrites(caseId, correction));
    await operator.sync();

    await collector.sync();

    const expected = { inspection: { weightKg: 500 }, lateInspections: [{ weightKg: 470 }] };
    expect(await team.fetchCase(caseId)).toMatchObject(expected);
  });
});

describe('two queued edits that meet a third', () => {
  let other: TeamPhone;

  beforeEach(async () => {
    await changeOffline(dispatcher, () => dispatcher.editReport(caseId, { reporterName: 'Wang Meilan' }));
    await dispatcher.editReport(caseId, { reportedHead: 9 });
    other = await team.openPhone('dispatcher');
    await changeOnline(other, () => other.editReport(caseId, { reportedHead: 4, estimatedWeightKg: 360 }));
    await dispatcher.sync();
  });

  test('are compared together, with the earlier values', () => {
    const actual = compareTargets(dispatcher.getServerCopy(caseId), dispatcher.listItems());

    expect(actual).toMatchObject([
      {
        fields: ['reportedHead', 'estimatedWeightKg', 'reporterName'],
        earlier: { reportedHead: 1 },
        theirs: { reportedHead: 4 },
        mine: { reportedHead: 9, reporterName: 'Wang Meilan' },
      },
    ]);
  });

  test('are both dropped with the server copy kept', async () => {
    await dispatcher.resolveConflict(caseId, 'server');
    await dispatcher.sync();

    expect(await team.fetchCase(caseId)).toMatchObject({ reportedHead: 4, reporterName: 'Wang Jianguo' });
  });

  test('are both applied, over only the fields that they set', async () => {
    await dispatcher.resolveConflict(caseId, 'mine');
    await dispatcher.sync();

    const expected = { reportedHead: 9, reporterName: 'Wang Meilan', estimatedWeightKg: 360 };
    expect(await team.fetchCase(caseId)).toMatchObject(expected);
  });

  test('store only the last value of a field that was typed again during the conflict', async () => {
    await dispatcher.editReport(caseId, { reportedHead: 12 });

    await dispatcher.resolveConflict(caseId, 'mine');
    await dispatcher.sync();

    const actual = (await team.fetchCase(caseId)).revisions.flatMap(({ newValues }) => newValues.reportedHead ?? []);
    expect(actual).toEqual([4, 12]);
  });

  test('conflict again if the case changes after the screen showed it', async () => {
    const shownResolution = dispatcher.planResolution(caseId, 'mine');
    await changeOnline(other, () => other.editReport(caseId, { reportedHead: 5 }));

    await dispatcher.userServices.outbox.resolveConflict(shownResolution);
    await dispatcher.sync();

    expect((await team.fetchCase(caseId)).reportedHead).toBe(5);
  });
});

test("an edit from a form that was opened before the user's own earlier write was answered is no conflict", async () => {
  await changeOffline(dispatcher, () => dispatcher.editReport(caseId, { reportedHead: 2 }));
  const seenCase = dispatcher.getCase(caseId);
  await dispatcher.sync();

  await dispatcher.addWrites(caseId, buildCaseEditWrite(seenCase, { reportedHead: 3 }));
  await dispatcher.sync();

  expect((await team.fetchCase(caseId)).reportedHead).toBe(3);
});

test('keeping the server copy over an edit keeps the moves that were queued behind it', async () => {
  const walkInId = randomUUID();
  await collector.addWrites(walkInId, buildCaseCreation(walkInId));
  await changeOnline(collector, () => collector.assignCase(walkInId, 'collector'));
  await changeOffline(collector, () => collector.editReport(walkInId, { reportedHead: 2 }));
  await collector.collectLoad(walkInId);
  await changeOnline(dispatcher, () => dispatcher.editReport(walkInId, { reportedHead: 3 }));
  await collector.sync();

  await collector.resolveConflict(walkInId, 'server');
  await collector.sync();

  expect(await team.fetchCase(walkInId)).toMatchObject({ status: 'collected', reportedHead: 3 });
});

describe('a cancellation', () => {
  test("conflicts with the collector's arrival", async () => {
    await changeOffline(dispatcher, () => dispatcher.cancelCase(caseId));
    await changeOnline(collector, () => collector.moveCase(caseId, 'on_site'));

    await dispatcher.sync();

    expect(compareTargets(dispatcher.getServerCopy(caseId), dispatcher.listItems())).toMatchObject([
      { earlier: { toStatus: 'assigned' }, theirs: { toStatus: 'on_site' }, mine: { toStatus: 'cancelled' } },
    ]);
  });

  test('is not sent behind an edit without being shown', async () => {
    await changeOffline(dispatcher, () => dispatcher.editReport(caseId, { reportedHead: 2 }));
    await dispatcher.cancelCase(caseId);
    await changeOnline(collector, () => collector.moveCase(caseId, 'on_site'));

    await dispatcher.sync();

    const [actual] = compareTargets(dispatcher.getServerCopy(caseId), dispatcher.listItems());
    expect(actual?.mine).toMatchObject({ reportedHead: 2, toStatus: 'cancelled' });
  });

  test('is named as dropped once the animals are collected', async () => {
    await changeOffline(dispatcher, () => dispatcher.cancelCase(caseId));
    await changeOnline(collector, () => collector.collectLoad(caseId));

    await dispatcher.sync();

    expect(listLabels(dispatcher.planResolution(caseId, 'mine').droppedItems)).toEqual(['Cancellation']);
  });
});

describe('two dispatchers who assign one case', () => {
  async function assignTwice(firstCollectorId: string, secondCollectorId: string) {
    const newCaseId = await team.createCase();
    await changeOffline(dispatcher, () => dispatcher.assignCase(newCaseId, secondCollectorId));
    await changeOnline(await team.openPhone('dispatcher'), (other) => other.assignCase(newCaseId, firstCollectorId));
    await dispatcher.sync();
    return newCaseId;
  }

  test('to one collector have no conflict', async () => {
    await assignTwice('collector', 'collector');

    expect(dispatcher.listItems()).toEqual([]);
  });

  test('to two collectors leave the second a reassignment that asks for a reason', async () => {
    const newCaseId = await assignTwice('collector', 'collector2');

    const actual = dispatcher.planResolution(newCaseId, 'mine').rebasedItems;

    expect(actual.map(({ write }) => lacksReason(write))).toEqual([true]);
  });
});

describe('two inspections of one case', () => {
  let other: TeamPhone;

  beforeEach(async () => {
    await changeOnline(collector, () => collector.moveCase(caseId, 'on_site'));
    other = await team.openPhone('collector');
    await other.addWrites(caseId, buildInspection(caseId, { weightKg: 300 }));
    await other.sync();
    await changeOnline(collector, () => collector.addWrites(caseId, buildInspection(caseId, { weightKg: 280 })));
  });

  test('conflict, and are compared', () => {
    expect(compareTargets(collector.getServerCopy(caseId), collector.listItems())).toMatchObject([
      { mine: { weightKg: 280 }, theirs: { weightKg: 300 } },
    ]);
  });

  test('leave the second as an edit of the first once it is applied', async () => {
    await collector.resolveConflict(caseId, 'mine');
    await collector.sync();

    const expected = { inspection: { weightKg: 280 }, revisions: [{ previousValues: { weightKg: 300 } }] };
    expect(await team.fetchCase(caseId)).toMatchObject(expected);
  });
});

describe('a collector who has loaded the animals', () => {
  let collectedAt: string;

  beforeEach(async () => {
    collectedAt = await changeOffline(collector, () => collector.collectLoad(caseId));
  });

  const reassignCase = (collectorId: string) =>
    changeOnline(dispatcher, () => dispatcher.assignCase(caseId, collectorId));

  test.each([
    ['cancelled', () => changeOnline(dispatcher, () => dispatcher.cancelCase(caseId))],
    ['reassigned', () => reassignCase('collector2')],
  ])('of a case that was %s collects them on a follow-up, at their own time', async (_, takeCase) => {
    await takeCase();
    await collector.sync();

    const followUpId = await collector.createFollowUp(caseId);
    await collector.sync();

    expect(getEventTime(await team.fetchCase(followUpId), 'collected')).toBe(collectedAt);
  });

  test('has a follow-up although the new collector has collected too, and both cases are raised', async () => {
    await reassignCase('collector2');
    await changeOnline(await team.openPhone('collector2'), (other) => other.collectLoad(caseId));
    await collector.sync();

    const followUpId = await collector.createFollowUp(caseId);
    await collector.sync();

    for (const id of [caseId, followUpId]) {
      expect((await team.fetchCase(id)).anomalies).toContainEqual(
        expect.objectContaining({ type: 'duplicate_collection' }),
      );
    }
  });

  test.each(['dispatcher', 'collector2'] as const)('has the %s told of their follow-up', async (username) => {
    await reassignCase('collector2');
    const listener = jest.fn();
    const phone = await team.openPhone(username);
    phone.userServices.caseChangeAlerts.addListener(listener);
    await collector.sync();

    await changeOnline(collector, () => collector.createFollowUp(caseId));
    await phone.sync();

    expect(listener.mock.calls.map(([, title]) => title)).toEqual(['An earlier collector has these animals']);
  });

  test('is tracked during the conflict', async () => {
    await reassignCase('collector2');

    await collector.sync();

    const state = { ...collector.services.store.getState(), cases: { [caseId]: collector.getServerCopy(caseId) } };
    expect(selectTrackedVehicleId(state)).toBe('vehicle-collector');
  });

  test('has the collection sent by itself, on the same evidence, when the case comes back', async () => {
    await reassignCase('collector2');
    await collector.sync();

    await reassignCase('collector');
    await collector.sync();

    expect(getEventTime(await team.fetchCase(caseId), 'collected')).toBe(collectedAt);
  });

  test('is told which work keeping the server copy would drop', async () => {
    await reassignCase('collector2');

    await collector.sync();

    expect(listLabels(collector.planResolution(caseId, 'server').droppedItems)).toEqual(['Arrival', 'Collection']);
  });
});

test('a walk-in that is taken and collected offline reaches a follow-up after the dispatcher gave it away', async () => {
  const walkInId = randomUUID();
  await changeOnline(collector, () => collector.addWrites(walkInId, buildCaseCreation(walkInId)));
  await changeOffline(collector, () => collector.assignCase(walkInId, 'collector'));
  await collector.collectLoad(walkInId);
  await changeOnline(dispatcher, () => dispatcher.assignCase(walkInId, 'collector2'));
  await collector.sync();

  const followUpId = await collector.createFollowUp(walkInId);
  await collector.sync();

  expect((await team.fetchCase(followUpId)).status).toBe('collected');
});

test('a collector who takes over on site arrives, and the status stays', async () => {
  await changeOnline(collector, () => collector.moveCase(caseId, 'on_site'));
  await changeOnline(dispatcher, () => dispatcher.assignCase(caseId, 'collector2'));

  await changeOnline(await team.openPhone('collector2'), (other) => other.moveCase(caseId, 'on_site'));

  expect(findArrival(await team.fetchCase(caseId), 'collector2')).toMatchObject({
    fromStatus: 'on_site',
    distanceM: 0,
  });
});

test('fixing a refused Collect keeps the times of Collect and Deliver', async () => {
  await changeOffline(collector, () => collector.moveCase(caseId, 'on_site'));
  await collector.addWrites(caseId, ...buildEvidence(caseId).filter(({ type }) => type !== 'createEarTag'));
  const expected = [await collector.moveCase(caseId, 'collected'), await collector.moveCase(caseId, 'delivered')];

  await changeOffline(collector, () => collector.addWrites(caseId, buildEarTag(caseId)));
  await collector.moveCase(caseId, 'collected');
  await collector.sync();

  const record = await team.fetchCase(caseId);
  expect([getEventTime(record, 'collected'), getEventTime(record, 'delivered')]).toEqual(expected);
});

describe('a tag of another case', () => {
  let otherCaseId: string;
  let tagNo: string;

  beforeEach(async () => {
    [otherCaseId, tagNo] = [await team.createCase('collector'), createTagNo()];
    await changeOnline(collector, () => collector.addWrites(otherCaseId, buildEarTag(otherCaseId, tagNo)));
  });

  test('holds nothing once it is voided', async () => {
    const tag = buildEarTag(caseId, tagNo);
    await changeOffline(collector, () => collector.addWrites(caseId, tag, buildTagVoiding(tag.body.id, 0)));
    await collector.collectLoad(caseId);

    await collector.sync();

    expect((await team.fetchCase(caseId)).status).toBe('collected');
  });

  test('that the phone refused is not added after its number is released', async () => {
    await changeOffline(collector, () => collector.addWrites(caseId, buildTagRefusal(caseId, tagNo)));
    await changeOnline(dispatcher, () => dispatcher.cancelCase(otherCaseId));

    await collector.sync();

    expect((await team.fetchCase(caseId)).earTags).toEqual([]);
  });
});

test('after a restore, a queued edit is compared although its version matches', async () => {
  // The restored server has reached the same version with other values.
  const seenCase = { ...dispatcher.getCase(caseId), reportedHead: 7 };
  await changeOffline(dispatcher, () =>
    dispatcher.addWrites(caseId, buildCaseEditWrite(seenCase, { reportedHead: 9 })),
  );

  await dispatcher.userServices.outbox.resetVersions();
  await dispatcher.sync();

  expect(dispatcher.listItems()).toMatchObject([{ state: 'conflict' }]);
});
