import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { getRequiredTagCount } from '@/domain/collectRequirements';
import { PROGRESS_STATUSES } from '@/domain/transitions';
import type { Case, CaseStatus, NewCase, NewTrackPoint, Species, Transition } from '@/types/api';
import type { Position } from '@/types/position';

import { type ApiSession, signInToApi } from './apiSession';
import { Drive } from './drive';
import { addEvidence, EVIDENCE_KINDS, type EvidenceKind, uploadPhoto } from './evidence';

/**
 * A case in Wuxue. The defaults are three pigs in Yangxigang village. A delivered or disposed case without times or a pin
 * of its own has an honest track, and passes the checks.
 */
export interface CasePlan extends Partial<Omit<NewCase, 'createdAt'>> {
  status: CaseStatus;
  /** How long ago the farmer called. The steps are spread over that time. */
  ageMinutes?: number;
  /** Instead of ageMinutes: the time of each status from New on, in epoch milliseconds. */
  stepTimes?: number[];
  /** Only `collector` can take a case past Assigned. */
  collectorId?: string;
  /** The ear tags. They default to one unused number per head. */
  tagNos?: string[];
  /** The evidence that a case at On site has. A later status has it all. */
  evidence?: EvidenceKind[];
  receivedWeightKg?: number;
  /** It defaults to the reported species. */
  inspectedSpecies?: Species;
  /** Where the photos are taken. It defaults to the pin. */
  photoPosition?: Position;
  /** A collector who has the case first, inspects this many animals, and loses it to `collector`. */
  predecessor?: { username: string; head: number };
}

type Move = Omit<Transition, 'version' | 'at'>;

export interface CaseBuilder {
  dispatcher: ApiSession;
  collector: ApiSession;
  plant: ApiSession;
  /** Takes a case to plan.status through the API, as its users would. */
  buildCase: (plan: CasePlan) => Promise<Case>;
  /** Builds the cases of one vehicle with its track, all collections first, and waits until none is pending. */
  buildTrips: (points: NewTrackPoint[], plans: CasePlan[]) => Promise<Case[]>;
}

export const DEFAULT_PIN = { lat: 30.0126, lng: 115.6893 };
export const PLANT_POSITION = { lat: 29.91, lng: 115.6 };
const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 100;
/** About 40 m. */
const ARRIVAL_OFFSET_DEGREES = 0.00036;
const FIRST_TAG_SERIAL = 12301;

export async function createCaseBuilder(apiUrl: string): Promise<CaseBuilder> {
  const [dispatcher, collector, plant] = await Promise.all([
    signInToApi(apiUrl, 'dispatcher'),
    signInToApi(apiUrl, 'collector'),
    signInToApi(apiUrl, 'plant'),
  ]);
  let nextTagSerial = FIRST_TAG_SERIAL;
  const sharedTrip = planSharedTrip();

  function allocateTagNos(record: Case): string[] {
    const prefix = `${record.species === 'cattle' ? 2 : 1}421182`;
    return Array.from(
      { length: getRequiredTagCount(record) ?? 0 },
      () => prefix + String(nextTagSerial++).padStart(8, '0'),
    );
  }

  function transitionCase(session: ApiSession, plan: CasePlan, record: Case, move: Move): Promise<Case> {
    const body = { version: record.version, at: getStepTime(plan, move.toStatus), ...move };
    return session.request('POST', `/cases/${record.id}/transition`, body);
  }

  async function reportCase(plan: CasePlan): Promise<Case> {
    const { predecessor, collectorId = predecessor?.username ?? 'collector' } = plan;
    let record = await dispatcher.request<Case>('POST', '/cases', buildNewCase(plan));
    if (plan.status === 'cancelled') {
      return transitionCase(dispatcher, plan, record, { toStatus: 'cancelled', reason: 'Reported twice' });
    }
    if (!isPlanned(plan, 'assigned')) return record;
    record = await transitionCase(dispatcher, plan, record, buildAssignment(collectorId));
    if (!predecessor) return record;

    record = await transitionCase(dispatcher, plan, record, {
      ...buildAssignment('collector'),
      reason: 'End of shift',
    });
    const session = await signInToApi(apiUrl, predecessor.username);
    const arrivedAt = getStepTime(plan, 'on_site');
    await addEvidence(
      session,
      { ...record, reportedHead: predecessor.head },
      { kinds: ['inspection'], tagNos: [], arrivedAt },
    );
    return record;
  }

  async function visitSite(plan: CasePlan, assigned: Case): Promise<Case> {
    if (!isPlanned(plan, 'on_site')) return assigned;
    const position = { lat: assigned.lat + ARRIVAL_OFFSET_DEGREES, lng: assigned.lng };
    const record = await transitionCase(collector, plan, assigned, { toStatus: 'on_site', ...position });
    const inspected = { ...record, ...plan.photoPosition, species: plan.inspectedSpecies ?? record.species };
    await addEvidence(collector, inspected, {
      kinds: isPlanned(plan, 'collected') ? EVIDENCE_KINDS : (plan.evidence ?? []),
      tagNos: plan.tagNos ?? allocateTagNos(inspected),
      arrivedAt: getStepTime(plan, 'on_site'),
    });
    return isPlanned(plan, 'collected') ? transitionCase(collector, plan, record, { toStatus: 'collected' }) : record;
  }

  async function handOverLoad(plan: CasePlan, collected: Case): Promise<void> {
    if (!isPlanned(plan, 'delivered')) return;
    const record = await transitionCase(collector, plan, collected, { toStatus: 'delivered' });
    if (!isPlanned(plan, 'disposed')) return;
    const disposedAt = getStepTime(plan, 'disposed');
    await uploadPhoto(plant, record, 'receipt', disposedAt);
    await plant.request('POST', '/receipts', {
      id: randomUUID(),
      caseId: record.id,
      version: record.version,
      receivedHead: record.reportedHead,
      receivedWeightKg: plan.receivedWeightKg ?? record.estimatedWeightKg,
      tagNos: record.earTags.map(({ tagNo }) => tagNo),
      disposalMethod: 'rendering',
      disposedAt,
    });
  }

  async function waitForChecks({ id }: Case): Promise<Case> {
    for (;;) {
      const record = await dispatcher.request<Case>('GET', `/cases/${id}`);
      if (record.verification !== 'pending') return record;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async function buildTrips(points: NewTrackPoint[], plans: CasePlan[]): Promise<Case[]> {
    if (points.length > 0) await collector.request('POST', '/tracks', { vehicleId: 'vehicle-collector', points });
    const cases: Case[] = [];
    for (const plan of plans) cases.push(await visitSite(plan, await reportCase(plan)));
    for (const [index, plan] of plans.entries()) await handOverLoad(plan, cases[index]!);
    return Promise.all(cases.map(waitForChecks));
  }

  async function buildCase(plan: CasePlan): Promise<Case> {
    const isOnSharedTrip =
      isPlanned(plan, 'delivered') && (plan.stepTimes ?? plan.ageMinutes ?? plan.lat) === undefined;
    const { points, stepTimes } = isOnSharedTrip ? sharedTrip : { points: [], stepTimes: plan.stepTimes };
    const [record] = await buildTrips(points, [{ ...plan, stepTimes }]);
    return record!;
  }

  return { dispatcher, collector, plant, buildCase, buildTrips };
}

function buildAssignment(collectorId: string): Move {
  return { toStatus: 'assigned', collectorId, vehicleId: `vehicle-${collectorId}` };
}

function isPlanned(plan: CasePlan, status: CaseStatus): boolean {
  return getStepIndex(status) <= getStepIndex(plan.status);
}

/** One trip from the default pin to the plant, which ends now. Any number of cases can be on it. */
function planSharedTrip(): { points: NewTrackPoint[]; stepTimes: number[] } {
  const rehearsal = new Drive(DEFAULT_PIN, 0);
  rehearsal.driveTo(PLANT_POSITION);
  const arrivalTime = Date.now() - rehearsal.time - 16 * MINUTE_MS;

  const drive = new Drive(DEFAULT_PIN, arrivalTime);
  drive.idleFor(10);
  const collectionTime = drive.time;
  drive.driveTo(PLANT_POSITION);
  const deliveryTime = drive.time;
  drive.idleFor(5);
  const callTimes = [arrivalTime - 10 * MINUTE_MS, arrivalTime - 5 * MINUTE_MS];
  return { points: drive.points, stepTimes: [...callTimes, arrivalTime, collectionTime, deliveryTime, drive.time] };
}

/** A cancellation is the step after New. */
function getStepIndex(status: CaseStatus): number {
  return status === 'cancelled' ? 1 : PROGRESS_STATUSES.indexOf(status);
}

/** Returns the time at which the case of plan enters status. */
function getStepTime(plan: CasePlan, status: CaseStatus): string {
  const stepIndex = getStepIndex(status);
  const stepCount = getStepIndex(plan.status) + 1;
  const ageMs = (plan.ageMinutes ?? 60) * MINUTE_MS * (1 - stepIndex / stepCount);
  return new Date(plan.stepTimes?.[stepIndex] ?? Date.now() - ageMs).toISOString();
}

function buildNewCase(plan: CasePlan): NewCase {
  const calledAt = getStepTime(plan, 'new');
  const reporterPhone = plan.reporterPhone ?? '13871932057';
  return {
    id: plan.id ?? randomUUID(),
    regionId: plan.regionId ?? '421182102205',
    lat: plan.lat ?? DEFAULT_PIN.lat,
    lng: plan.lng ?? DEFAULT_PIN.lng,
    reporterName: plan.reporterName ?? 'Wang Jianguo',
    reporterPhone,
    sourceCallPhone: reporterPhone,
    sourceCallAt: calledAt,
    species: plan.species ?? 'pig',
    reportedHead: plan.reportedHead ?? 3,
    estimatedWeightKg: plan.estimatedWeightKg ?? 285,
    isEpidemicSuspected: plan.isEpidemicSuspected,
    createdAt: calledAt,
  };
}
