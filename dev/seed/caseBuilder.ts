import { randomUUID } from 'node:crypto';

import { getRequiredTagCount } from '@/domain/collectRequirements';
import { PROGRESS_STATUSES } from '@/domain/transitions';
import type { Case, CaseStatus, NewCase, Photo, PhotoKind, Transition } from '@/types/api';

import { type ApiSession, signInToApi } from './apiSession';
import { readSeedFile } from './organisation';

/** A case in Wuxue. What it leaves out is that of three pigs in Yangxigang village. */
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
  evidence?: ('inspection' | 'earTags' | 'disinfection')[];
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
const SECONDS_PER_RECORD = 10;
const FIRST_TAG_SERIAL = 12301;
const pictureNames: Partial<Record<PhotoKind, string>> = { disinfection: 'sprayer', receipt: 'scale' };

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

  async function addEvidence(record: Case, plan: CasePlan, tagNos: string[], arrivedAt: string): Promise<void> {
    let recordCount = 0;
    const getNextTime = (): string =>
      new Date(Date.parse(arrivedAt) + ++recordCount * SECONDS_PER_RECORD * 1000).toISOString();
    const {
      id: caseId,
      species,
      reportedHead: head,
      estimatedWeightKg: weightKg,
      sourceCallPhone,
      sourceCallAt,
    } = record;
    const evidence = plan.status === 'on_site' ? (plan.evidence ?? []) : ['inspection', 'earTags', 'disinfection'];
    const post = (path: string, body: object): Promise<unknown> =>
      collector.request('POST', path, { id: randomUUID(), caseId, ...body });

    if (evidence.includes('inspection')) {
      await post('/inspections', {
        species,
        head,
        weightKg,
        cause: 'disease',
        sourceCallPhone,
        sourceCallAt,
        at: getNextTime(),
      });
      await uploadPhoto(collector, record, 'carcass', getNextTime());
      await uploadPhoto(collector, record, 'site', getNextTime());
    }
    for (const tagNo of evidence.includes('earTags') ? tagNos : [])
      await post('/eartags', { tagNo, method: 'scan', scannedAt: getNextTime() });
    if (evidence.includes('disinfection')) {
      const { id: photoId } = await uploadPhoto(collector, record, 'disinfection', getNextTime());
      await post('/disinfections', {
        place: 'site',
        method: 'spray',
        agent: 'Glutaraldehyde 2%',
        areaM2: 60,
        photoId,
        at: getNextTime(),
      });
    }
  }

  async function buildCase(plan: CasePlan): Promise<Case> {
    const { status, ageMinutes = 60, collectorId = 'collector', tagNos: plannedTagNos, receivedWeightKg } = plan;
    const stepCount = PROGRESS_STATUSES.findIndex((candidate) => candidate === status);
    const getStepTime = (step: number): string =>
      new Date(
        plan.stepTimes?.[step] ?? Date.now() - ageMinutes * 60_000 * (1 - step / (Math.max(stepCount, 1) + 1)),
      ).toISOString();

    let record = await dispatcher.request<Case>('POST', '/cases', buildNewCase(plan, getStepTime(0)));
    const tagNos = plannedTagNos ?? (stepCount >= 2 ? allocateTagNos(record) : []);
    async function moveCase(
      session: ApiSession,
      step: number,
      transition: Omit<Transition, 'version' | 'at'>,
    ): Promise<void> {
      const body = { version: record.version, at: getStepTime(step), ...transition };
      record = await session.request('POST', `/cases/${record.id}/transition`, body);
    }

    if (status === 'cancelled') await moveCase(dispatcher, 1, { toStatus: 'cancelled', reason: 'Reported twice' });
    if (stepCount >= 1)
      await moveCase(dispatcher, 1, { toStatus: 'assigned', collectorId, vehicleId: `vehicle-${collectorId}` });
    if (stepCount >= 2)
      await moveCase(collector, 2, { toStatus: 'on_site', lat: record.lat + 0.00036, lng: record.lng });
    if (stepCount >= 2) await addEvidence(record, plan, tagNos, getStepTime(2));
    if (stepCount >= 3) await moveCase(collector, 3, { toStatus: 'collected' });
    if (stepCount >= 4) await moveCase(collector, 4, { toStatus: 'delivered' });
    if (stepCount >= 5) {
      await uploadPhoto(plant, record, 'receipt', getStepTime(5));
      await plant.request('POST', '/receipts', {
        id: randomUUID(),
        caseId: record.id,
        version: record.version,
        receivedHead: record.reportedHead,
        receivedWeightKg: receivedWeightKg ?? record.estimatedWeightKg,
        tagNos,
        disposalMethod: 'rendering',
        disposedAt: getStepTime(5),
      });
    }
    return dispatcher.request('GET', `/cases/${record.id}`);
  }

  return { dispatcher, collector, plant, buildCase };
}

function buildNewCase(plan: CasePlan, calledAt: string): NewCase {
  const { id = randomUUID(), regionId = '421182102205', lat = DEFAULT_PIN.lat, lng = DEFAULT_PIN.lng } = plan;
  const { reporterName = 'Wang Jianguo', reporterPhone = '13871932057' } = plan;
  const { species = 'pig', reportedHead = 3, estimatedWeightKg = 285 } = plan;
  const { isEpidemicSuspected } = plan;
  const call = { isEpidemicSuspected, sourceCallPhone: reporterPhone, sourceCallAt: calledAt, createdAt: calledAt };
  return { id, regionId, lat, lng, reporterName, reporterPhone, species, reportedHead, estimatedWeightKg, ...call };
}

function uploadPhoto(session: ApiSession, record: Case, kind: PhotoKind, takenAt: string): Promise<Photo> {
  const id = randomUUID();
  const form = new FormData();
  for (const [name, value] of Object.entries({
    id,
    caseId: record.id,
    kind,
    takenAt,
    lat: record.lat,
    lng: record.lng,
  })) {
    form.append(name, String(value));
  }
  // Decoders ignore what follows the image, and it makes each file distinct, as real photos are.
  const picture = new Uint8Array(readSeedFile(`pictures/${pictureNames[kind] ?? kind}.jpg`));
  form.append('file', new Blob([picture, id], { type: 'image/jpeg' }), 'photo.jpg');
  return session.request('POST', '/photos', form);
}
