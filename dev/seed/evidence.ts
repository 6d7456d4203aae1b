import { randomUUID } from 'node:crypto';

import type { Case, Photo, PhotoKind } from '@/types/api';

import type { ApiSession } from './apiSession';
import { renderCarcassPicture } from './carcassPicture';
import { readSeedFile } from './organisation';

export const EVIDENCE_KINDS = ['inspection', 'earTags', 'disinfection'] as const;

export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

interface EvidencePlan {
  kinds: readonly EvidenceKind[];
  tagNos: string[];
  arrivedAt: string;
}

const RECORD_INTERVAL_MS = 10_000;
const pictureNames: Partial<Record<PhotoKind, string>> = { disinfection: 'sprayer', receipt: 'scale' };

/** Records evidence that agrees with the farmer's report. An inspection comes with its two photos. */
export async function addEvidence(collector: ApiSession, record: Case, plan: EvidencePlan): Promise<void> {
  let time = Date.parse(plan.arrivedAt);

  function advanceTime(): string {
    time += RECORD_INTERVAL_MS;
    return new Date(time).toISOString();
  }

  function postRecord(path: string, body: object): Promise<unknown> {
    return collector.request('POST', path, { id: randomUUID(), caseId: record.id, ...body });
  }

  if (plan.kinds.includes('inspection')) {
    await postRecord('/inspections', {
      species: record.species,
      head: record.reportedHead,
      weightKg: record.estimatedWeightKg,
      cause: 'disease',
      sourceCallPhone: record.sourceCallPhone,
      sourceCallAt: record.sourceCallAt,
      at: advanceTime(),
    });
    await uploadPhoto(collector, record, 'carcass', advanceTime());
    await uploadPhoto(collector, record, 'site', advanceTime());
  }
  if (plan.kinds.includes('earTags')) {
    for (const tagNo of plan.tagNos) await postRecord('/eartags', { tagNo, method: 'scan', scannedAt: advanceTime() });
  }
  if (plan.kinds.includes('disinfection')) {
    const photo = await uploadPhoto(collector, record, 'disinfection', advanceTime());
    await postRecord('/disinfections', {
      place: 'site',
      method: 'spray',
      agent: 'Glutaraldehyde 2%',
      areaM2: 60,
      photoId: photo.id,
      at: advanceTime(),
    });
  }
}

export async function uploadPhoto(
  session: ApiSession,
  record: Case,
  kind: PhotoKind,
  takenAt: string,
  file?: Uint8Array,
): Promise<Photo> {
  const fields = { id: randomUUID(), caseId: record.id, kind, takenAt, lat: record.lat, lng: record.lng };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([new Uint8Array(file ?? (await buildSampleFile(kind)))]), 'photo');
  return session.request('POST', '/photos', form);
}

/** Only a carcass photo can raise photo_reuse, so the other kinds repeat their files. */
async function buildSampleFile(kind: PhotoKind): Promise<Uint8Array> {
  return kind === 'carcass' ? renderCarcassPicture() : readSeedFile(`pictures/${pictureNames[kind] ?? kind}.jpg`);
}
