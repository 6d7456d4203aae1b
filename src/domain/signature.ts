import type { Case, Photo, Revision, SignedFigures } from '@/types/api';

import { getLoad, listValidPhotos, listValidTagNos } from './caseFacts';
import { areSameGroups } from './sizeClasses';

/** The API's limit on SignedFigures.tagNos. More tags are signed for by their count and checksum alone. */
const MAX_SIGNED_TAG_COUNT = 30;

/** In points. A tap, or a finger that slips a little, draws less. */
const MIN_STROKE_LENGTH = 20;
const MIN_TOTAL_LENGTH = 60;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export type Stroke = { x: number; y: number }[];

export type Signature =
  | { state: 'valid'; photo: Photo }
  | { state: 'changed'; photo: Photo; signed: SignedFigures; current: SignedFigures }
  // A signature from version 1.0.0 has no figures. It is `doubtful` if they may have changed after its time.
  | { state: 'unrecorded' | 'doubtful'; photo: Photo };

export function isBlankSignature(strokes: readonly Stroke[]): boolean {
  const lengths = strokes.map(measureStroke).filter((length) => length >= MIN_STROKE_LENGTH);
  return lengths.reduce((sum, length) => sum + length, 0) < MIN_TOTAL_LENGTH;
}

function measureStroke(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

/** Returns what the keeper signs for. */
export function getFiguresToSign(record: Case): SignedFigures {
  const { species, head, weightKg } = getLoad(record);
  const tagNos = listValidTagNos(record);
  return {
    keeperName: record.reporterName,
    keeperPhone: record.reporterPhone,
    species,
    head,
    weightKg,
    groups: record.inspection?.groups?.length ? record.inspection.groups : undefined,
    tagCount: tagNos.length,
    tagChecksum: computeChecksum([...tagNos].sort().join(',')),
    tagNos: tagNos.length <= MAX_SIGNED_TAG_COUNT ? tagNos : undefined,
  };
}

function computeChecksum(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

function areSameFigures(first: SignedFigures, second: SignedFigures): boolean {
  const fields = ['keeperName', 'keeperPhone', 'species', 'head', 'weightKg', 'tagCount', 'tagChecksum'] as const;
  return fields.every((field) => first[field] === second[field]) && areSameGroups(first.groups, second.groups);
}

/**
 * Returns the newest signature, and whether it is for the case's present figures. getCaseAt returns the case with only
 * the unsent writes that were made by a time, since an unsent edit has no revision yet.
 */
export function checkSignature(record: Case, getCaseAt: (time: string) => Case): Signature | undefined {
  const photo = listValidPhotos(record).findLast(({ kind }) => kind === 'signature');
  if (!photo) return undefined;
  const { signedFigures: signed, takenAt } = photo;
  const current = getFiguresToSign(record);
  if (signed)
    return areSameFigures(signed, current) ? { state: 'valid', photo } : { state: 'changed', photo, signed, current };

  const hasUnsentChange = !areSameFigures(getFiguresToSign(getCaseAt(takenAt)), current);
  return { state: hasUnsentChange || mayHaveChangedSince(record, takenAt) ? 'doubtful' : 'unrecorded', photo };
}

/** A revision has the time at which the server received it, so one that is later than time may have been made before it. */
function mayHaveChangedSince(record: Case, time: string): boolean {
  const { inspection, lateInspections, earTags, revisions, originalCase } = record;
  // A handover or a follow-up exchanges evidence without a revision.
  if (originalCase || lateInspections.length > 0 || earTags.some(({ isLate }) => isLate)) return true;
  const changeTimes = [
    ...(inspection ? [inspection.at] : []),
    ...earTags.map(({ scannedAt }) => scannedAt),
    ...revisions.filter((revision) => changesFigures(revision, record)).map(({ at }) => at),
  ];
  return changeTimes.some((changeTime) => Date.parse(changeTime) > Date.parse(time));
}

function changesFigures({ recordType, newValues, isLate }: Revision, { inspection }: Case): boolean {
  const reportedLoadFields = inspection ? [] : ['species', 'reportedHead', 'estimatedWeightKg'];
  const fieldsByRecordType: Partial<Record<Revision['recordType'], string[]>> = {
    case: ['reporterName', 'reporterPhone', ...reportedLoadFields],
    inspection: ['species', 'head', 'weightKg', 'groups'],
    ear_tag: ['voidReason'],
  };
  return !isLate && (fieldsByRecordType[recordType] ?? []).some((field) => field in newValues);
}

/** Reports whether the slip may show the signature with the case's present figures. */
export function isSignatureShown({ state }: Signature): boolean {
  return state === 'valid' || state === 'unrecorded';
}
