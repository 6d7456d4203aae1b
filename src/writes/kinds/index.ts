import type { WriteKind, WriteKinds } from '../kind';
import { anomalyKinds, type AnomalyWrite } from './anomalies';
import { disinfectionKinds, type DisinfectionWrite } from './disinfection';
import { earTagKinds, type EarTagWrite } from './earTags';
import { farmKinds, type FarmWrite } from './farms';
import { inspectionKinds, type InspectionWrite } from './inspection';
import { moveKinds, type MoveWrite } from './moves';
import { photoKinds, type PhotoWrite } from './photos';
import { receiptKinds, type ReceiptWrite } from './receipt';
import { reportKinds, type ReportWrite } from './report';

/**
 * One API write. Only `body` is sent. `names` is shown until the server answers, and `seen` has the editable fields
 * as the user saw them, which tells what someone else has changed since.
 */
export type Write =
  | ReportWrite
  | MoveWrite
  | InspectionWrite
  | EarTagWrite
  | PhotoWrite
  | DisinfectionWrite
  | ReceiptWrite
  | FarmWrite
  | AnomalyWrite;

export type WriteOf<Type extends Write['type']> = Extract<Write, { type: Type }>;

export const writeKinds: WriteKinds<Write> = {
  ...reportKinds,
  ...moveKinds,
  ...inspectionKinds,
  ...earTagKinds,
  ...photoKinds,
  ...disinfectionKinds,
  ...receiptKinds,
  ...farmKinds,
  ...anomalyKinds,
};

export function getKind(write: Write): WriteKind<Write> {
  // TypeScript cannot tell that write.type selects the kind that takes this write.
  return writeKinds[write.type] as WriteKind<Write>;
}
