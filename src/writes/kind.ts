import type { WriteRoute } from '@/api/writeRequest';
import type { IconName } from '@/components/Icon';
import type { Failure } from '@/domain/failure';
import type { FieldName, FieldValues } from '@/format/fieldText';
import type { Case, User } from '@/types/api';

import type { OutboxItem } from './item';
import type { Write } from './kinds';

/** Everything that the app knows about one kind of write. The outbox and its screens name no kind themselves. */
export interface WriteKind<OwnWrite extends Write> {
  /** A case by default. A farm's kinds change no case, and kinds/farms.ts has their effects and comparisons. */
  subjectType?: 'farm';
  /** `{id}` stands for write.recordId or, without one, the subject's id. */
  route: WriteRoute<OwnWrite['body']>;
  /** Returns the id of the photo file that is uploaded with the body. */
  getFileId?: (write: OwnWrite) => string;
  getOrder: (write: OwnWrite, subjectId: string) => Order;

  icon: IconName;
  formatLabel: (write: OwnWrite) => string;

  /** Returns the case that write creates. */
  create?: (write: OwnWrite, user: User) => Case;
  /** Returns record after write, or record itself if write changes nothing. It never raises a version. */
  apply: (record: Case, write: OwnWrite, user: User) => Case;
  /** apply for successive writes, in one pass. A kind needs it if a case can have thousands of its writes. */
  applyMany?: (record: Case, writes: readonly OwnWrite[], user: User) => Case;
  /** Decides whether a write that changes nothing is a second tap, and is dropped. The default is that it is. */
  isRepeat?: (write: OwnWrite, context: RepeatContext) => boolean;

  /** `shown` keeps the effect on screen, so that the user can correct it. `dropped` removes the item unseen. */
  whenRefused: 'shown' | 'hidden' | 'dropped';
  /** Replaces the general text of a refusal. */
  formatRefusal?: (write: OwnWrite, failure: Failure) => string;
  /** The screen on which the user corrects a refused write. */
  fixScreen?: 'EditCase' | 'EditFarm' | 'CaseDetail' | 'Inspection' | 'EarTags' | 'Disinfection' | 'Anomaly';
  /** Returns the write of failedItem as write corrects it, or undefined if write is new work. */
  correct?: (write: OwnWrite, failedItem: OutboxItem) => Write | undefined;

  /** Present for a write that someone else's change can make stale. */
  comparison?: Comparison<OwnWrite>;
}

export type WriteKinds<Writes extends Write> = {
  [Type in Writes['type']]: WriteKind<Extract<Writes, { type: Type }>>;
};

/** What a write depends on, as keys that earlier items provide. `ordering.ts` adds the keys that every write has. */
export interface Order {
  provides?: string[];
  /** The write waits for the earlier items that provide one of these, also while they need the user. */
  requires?: string[];
  /** The write waits for the earlier items that provide one of these, unless they need the user. */
  follows?: string[];
}

export interface RepeatContext {
  /** The case with its unsent writes applied. */
  record: Case;
  queuedWrites: readonly Write[];
  user: User;
}

export interface Comparison<OwnWrite> {
  /** The fields that the Conflict screen can show, in its order. */
  fields: readonly FieldName[];
  /** The body has the target's fields, so a later write to one of them supersedes its value here. */
  isFieldwise?: boolean;
  /** Returns the case's or the record's present values. */
  getTargetValues: (record: Case, write: OwnWrite) => FieldValues | undefined;
  /** Returns the values that write sets. */
  getWrittenValues: (write: OwnWrite) => FieldValues;
  /** Returns write as it would be made on record, or undefined if it is no longer possible. */
  rebase: (write: OwnWrite, record: Case, user: User) => Write | undefined;
  /** Reports whether the changes since write.seen leave it valid, so that it is sent again without asking. */
  isUnaffected: (write: OwnWrite, record: Case, user: User) => boolean;
  /** Reports whether record already has the outcome of write, as when the plant and the collector both deliver. */
  isDone?: (write: OwnWrite, record: Case, user: User) => boolean;
}
