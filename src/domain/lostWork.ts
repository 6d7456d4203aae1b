import type { Anomaly, Case, CaseEvent, Disinfection, EarTag, Inspection, Photo, Revision } from '@/types/api';

/** A case as the phone had it before a restore. */
export interface HeldCase {
  record: Case;
  /** The data URIs of its signatures, by photo id. */
  signatures: Record<string, string>;
}

type RecordContent =
  | { type: 'event'; value: CaseEvent }
  | { type: 'inspection'; value: Inspection }
  | { type: 'earTag'; value: EarTag }
  | { type: 'photo'; value: Photo; dataUri?: string }
  | { type: 'disinfection'; value: Disinfection }
  | { type: 'receipt'; value: NonNullable<Case['receipt']> }
  // tagNo is that of a voided tag.
  | { type: 'edit'; value: Revision; tagNo?: string }
  | { type: 'flag' | 'resolution'; value: Anomaly };

/** Something that a person entered on a case. `key` identifies it in every copy of that case. */
export type CaseRecord = RecordContent & { key: string; at: string };

/** What the phone held of one case beyond the server's copy. */
export interface LostCase {
  id: string;
  /** The report, status and inspection of the phone's last copy. Its lists are empty. */
  heldCopy: Case;
  /** The server has no such case in the user's scope. */
  isWholeCase: boolean;
  /** Oldest first. */
  records: CaseRecord[];
  /** The epoch of the server copy that it was compared with. */
  epoch: number;
  /** The user has opened the list since its last record was added. */
  isSeen: boolean;
}

interface Comparison {
  /** Oldest first. There are several after restores that followed each other before a comparison. */
  heldCases: HeldCase[];
  /** The result of the comparison after an earlier restore. This restore may have brought its records back. */
  earlier?: LostCase;
  /** The server's copy, with the unsent writes applied. */
  current?: Case;
  epoch: number;
}

/** Returns what the phone held beyond the current case, or undefined if nothing is lost. */
export function findLostCase({ heldCases, earlier, current, epoch }: Comparison): LostCase | undefined {
  const heldCopy = heldCases.at(-1)?.record ?? earlier?.heldCopy;
  const heldRecords = heldCases.flatMap(({ record, signatures }) => listRecords(record, signatures));
  const recordsByKey = new Map([...(earlier?.records ?? []), ...heldRecords].map((record) => [record.key, record]));
  for (const { key } of current ? listRecords(current) : []) recordsByKey.delete(key);
  if (!heldCopy || (current && recordsByKey.size === 0)) return undefined;

  const earlierKeys = new Set(earlier?.records.map(({ key }) => key));
  const records = [...recordsByKey.values()].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const lists = {
    events: [],
    lateInspections: [],
    earTags: [],
    photos: [],
    disinfections: [],
    anomalies: [],
    revisions: [],
  };
  return {
    id: heldCopy.id,
    heldCopy: { ...heldCopy, ...lists, receipt: undefined },
    // Without a held copy, the case may only have left the user's scope since the earlier restore.
    isWholeCase: !current && (heldCases.length > 0 || earlier?.isWholeCase === true),
    records,
    epoch,
    isSeen: earlier?.isSeen === true && records.every(({ key }) => earlierKeys.has(key)),
  };
}

function listRecords(record: Case, signatures: HeldCase['signatures'] = {}): CaseRecord[] {
  const { inspection, receipt, anomalies } = record;
  const tagNosById = new Map(record.earTags.map(({ id, tagNo }) => [id, tagNo]));
  return [
    ...record.events.map((value) =>
      buildRecord({ type: 'event', value }, value.at, identifyAction(value.toStatus, value)),
    ),
    ...[...(inspection ? [inspection] : []), ...record.lateInspections].map((value) =>
      buildRecord({ type: 'inspection', value }, value.at),
    ),
    ...record.earTags.map((value) => buildRecord({ type: 'earTag', value }, value.scannedAt)),
    ...record.photos.map((value) =>
      buildRecord({ type: 'photo', value, dataUri: signatures[value.id] }, value.takenAt),
    ),
    ...record.disinfections.map((value) => buildRecord({ type: 'disinfection', value }, value.at)),
    ...(receipt ? [buildRecord({ type: 'receipt', value: receipt }, receipt.disposedAt)] : []),
    ...record.revisions.map((value) =>
      buildRecord(
        { type: 'edit', value, tagNo: tagNosById.get(value.recordId) },
        value.at,
        identifyAction(value.recordId, value),
      ),
    ),
    ...anomalies
      .filter(({ type }) => type === 'manual_flag')
      .map((value) => buildRecord({ type: 'flag', value }, value.createdAt)),
    // The server makes its other anomalies and resolutions again by itself.
    ...anomalies.flatMap((value) =>
      value.resolution?.by ? [buildRecord({ type: 'resolution', value }, value.resolution.at)] : [],
    ),
  ];
}

function buildRecord(content: RecordContent, at: string, id = content.value.id): CaseRecord {
  return { ...content, at, key: `${content.type}/${id}` };
}

/** The server numbers events and revisions in sequence, so after a restore it gives their ids to other ones. */
function identifyAction(target: string, { by, at }: CaseEvent | Revision): string {
  return [target, by.id, Date.parse(at)].join('/');
}
