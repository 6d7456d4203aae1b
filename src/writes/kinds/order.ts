import type { Order } from '../kind';

export const orderKeys = {
  itemOf: (subjectId: string): string => `item:${subjectId}`,
  moveOf: (caseId: string): string => `move:${caseId}`,
  creationOf: (id: string): string => `creation:${id}`,
  changeOf: (recordId: string): string => `change:${recordId}`,
};

export function isCreationKey(key: string): boolean {
  return key.startsWith(orderKeys.creationOf(''));
}

/** The order of a write to the case's own row: it waits for every earlier item of the case, photos included. */
export function orderAsStep(caseId: string, { requires = [], ...order }: Order = {}): Order {
  return { ...order, requires: [orderKeys.itemOf(caseId), ...requires] };
}

/** The order of a record: it follows the earlier moves of its case, but reaches the server even while one is stuck. */
export function orderAsEvidence(caseId: string, { follows = [], ...order }: Order = {}): Order {
  return { ...order, follows: [orderKeys.moveOf(caseId), ...follows] };
}
