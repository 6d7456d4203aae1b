import { randomUUID } from 'node:crypto';

import { getRequiredTagCount } from '@/domain/collectRequirements';
import { PROGRESS_STATUSES } from '@/domain/transitions';
import type { Case, CaseStatus, NewCase, Transition } from '@/types/api';

import { type ApiSession, signInToApi } from './apiSession';
import { addEvidence, EVIDENCE_KINDS, type EvidenceKind, uploadPhoto } from './evidence';

/** A case in Wuxue. The defaults are three pigs in Yangxigang village. */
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
}

export interface CaseBuilder {
  dispatcher: ApiSession;
  collector: ApiSession;
  plant: ApiSession;
  /** Takes a case to plan.status through the API, as its users would. */
  buildCase: (plan: CasePlan) => Promise<Case>;
}

export const DEFAULT_PIN = { lat: 30.0126, lng: 115.6893 };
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

  function allocateTagNos(record: Case): string[] {
    const prefix = `${record.species === 'cattle' ? 2 : 1}421182`;
    return Array.from(
      { length: getRequiredTagCount(record) ?? 0 },
      () => prefix + String(nextTagSerial++).padStart(8, '0'),
    );
  }

  async function buildCase(plan: CasePlan): Promise<Case> {
    const { collectorId = 'collector' } = plan;
    const isPlanned = (status: CaseStatus): boolean => getStepIndex(status) <= getStepIndex(plan.status);
    let record = await dispatcher.request<Case>('POST', '/cases', buildNewCase(plan));

    async function transitionCase(session: ApiSession, transition: Omit<Transition, 'version' | 'at'>): Promise<void> {
      const body = { version: record.version, at: getStepTime(plan, transition.toStatus), ...transition };
      record = await session.request('POST', `/cases/${record.id}/transition`, body);
    }

    if (plan.status === 'cancelled') {
      await transitionCase(dispatcher, { toStatus: 'cancelled', reason: 'Reported twice' });
      return record;
    }
    if (isPlanned('assigned')) {
      await transitionCase(dispatcher, { toStatus: 'assigned', collectorId, vehicleId: `vehicle-${collectorId}` });
    }
    if (!isPlanned('on_site')) return record;

    const tagNos = plan.tagNos ?? allocateTagNos(record);
    const kinds = isPlanned('collected') ? EVIDENCE_KINDS : (plan.evidence ?? []);
    await transitionCase(collector, { toStatus: 'on_site', lat: record.lat + ARRIVAL_OFFSET_DEGREES, lng: record.lng });
    await addEvidence(collector, record, { kinds, tagNos, arrivedAt: getStepTime(plan, 'on_site') });
    if (isPlanned('collected')) await transitionCase(collector, { toStatus: 'collected' });
    if (isPlanned('delivered')) await transitionCase(collector, { toStatus: 'delivered' });
    if (isPlanned('disposed')) {
      const disposedAt = getStepTime(plan, 'disposed');
      await uploadPhoto(plant, record, 'receipt', disposedAt);
      await plant.request('POST', '/receipts', {
        id: randomUUID(),
        caseId: record.id,
        version: record.version,
        receivedHead: record.reportedHead,
        receivedWeightKg: plan.receivedWeightKg ?? record.estimatedWeightKg,
        tagNos,
        disposalMethod: 'rendering',
        disposedAt,
      });
    }
    return dispatcher.request('GET', `/cases/${record.id}`);
  }

  return { dispatcher, collector, plant, buildCase };
}

/** A cancellation is the step after New. */
function getStepIndex(status: CaseStatus): number {
  return status === 'cancelled' ? 1 : PROGRESS_STATUSES.indexOf(status);
}

/** Returns the time at which the case of plan enters status. */
function getStepTime(plan: CasePlan, status: CaseStatus): string {
  const stepIndex = getStepIndex(status);
  const stepCount = getStepIndex(plan.status) + 1;
  const ageMs = (plan.ageMinutes ?? 60) * 60_000 * (1 - stepIndex / stepCount);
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
