import { randomUUID } from 'node:crypto';

import type { Write } from '@/writes/kinds';

import type { Team, TeamPhone } from './team';
import { createTraffic, type Traffic } from './traffic';
import { waitUntil } from './waitUntil';
import { buildAcceptance, buildCaseCreation, buildEarTag, buildEvidence } from './writes';

// The traffic of real services against the Go server. The tests hold it to its budgets, and the benchmark prints it.

/** The collector of a case, and another phone of the county. */
export interface Phones {
  team: Team;
  collector: TeamPhone;
  other: TeamPhone;
}

type TrafficByPhone = Record<'collector' | 'other', Traffic>;

let lastTagSerial = 10_000_000;

function buildTags(caseId: string, tagCount: number): Write[] {
  return Array.from({ length: tagCount }, () => buildEarTag(caseId, `1421182${++lastTagSerial}`));
}

export async function openPhones(team: Team): Promise<Phones> {
  return { team, collector: await team.openPhone('collector'), other: await team.openPhone('collector2') };
}

/** Resolves once the writer has sent everything, and each reader has the result without being asked to sync. */
async function waitUntilShared(caseId: string, writer: TeamPhone, ...readers: TeamPhone[]): Promise<void> {
  await writer.drainOutbox();
  const { writeCount } = writer.getServerCopy(caseId);
  await waitUntil(() => readers.every((reader) => reader.getServerCopy(caseId)?.writeCount >= writeCount));
}

async function measureTraffic({ collector, other }: Phones, work: () => Promise<void>): Promise<TrafficByPhone> {
  await Promise.all([collector.sync(), other.sync()]);
  for (const { signal } of [collector, other]) Object.assign(signal.traffic, createTraffic());
  await work();
  return { collector: { ...collector.signal.traffic }, other: { ...other.signal.traffic } };
}

async function createCaseWithTags({ team, collector, other }: Phones, tagCount: number): Promise<string> {
  const caseId = await team.createCase('collector');
  await collector.sync();
  // Several saves, because each wait has a timeout.
  for (let addedCount = 0; addedCount < tagCount; addedCount += 200) {
    await collector.addWrites(caseId, ...buildTags(caseId, Math.min(200, tagCount - addedCount)));
    await waitUntilShared(caseId, collector, other);
  }
  return caseId;
}

/** Sends addedCount tags from the outbox to a case that has storedCount. */
export async function measureTags(phones: Phones, storedCount: number, addedCount: number): Promise<TrafficByPhone> {
  const caseId = await createCaseWithTags(phones, storedCount);
  return measureTraffic(phones, async () => {
    await phones.collector.addWrites(caseId, ...buildTags(caseId, addedCount));
    await waitUntilShared(caseId, phones.collector, phones.other);
  });
}

/** Makes the 13 writes of a case one at a time, so that no two share a request or an event. */
export async function measureRoutineCase(phones: Phones): Promise<TrafficByPhone> {
  const { team, collector, other } = phones;
  const operator = await team.openPhone('plant');
  const caseId = randomUUID();
  const steps: [TeamPhone, (phone: TeamPhone) => Promise<unknown>][] = [
    [team.dispatcher, (phone) => phone.addWrites(caseId, buildCaseCreation(caseId))],
    [team.dispatcher, (phone) => phone.assignCase(caseId, 'collector')],
    [collector, (phone) => phone.addWrites(caseId, buildAcceptance())],
    [collector, (phone) => phone.moveCase(caseId, 'on_site')],
    ...buildEvidence(caseId).map((write): (typeof steps)[number] => [
      collector,
      (phone) => phone.addWrites(caseId, write),
    ]),
    [collector, (phone) => phone.moveCase(caseId, 'collected')],
    [collector, (phone) => phone.moveCase(caseId, 'delivered')],
    [operator, (phone) => phone.receiveLoad(caseId)],
  ];
  return measureTraffic(phones, async () => {
    for (const [writer, makeWrite] of steps) {
      await makeWrite(writer);
      await waitUntilShared(caseId, writer, collector, other, operator);
    }
  });
}
