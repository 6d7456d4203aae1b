import { type CaseWrite, getTargetId, isRefusedTag, type OutboxItem } from './item';

const correctableTypes: Partial<Record<CaseWrite['type'], CaseWrite['type'][]>> = {
  editCase: ['createCase', 'editCase'],
  editInspection: ['createInspection', 'editInspection'],
  editDisinfection: ['createDisinfection', 'editDisinfection'],
};

/**
 * Returns the failed item that write corrects, with the correction applied, or undefined if write is new work.
 * The item keeps its position, so the writes that it was holding follow it.
 */
export function correctFailedItem(
  items: readonly OutboxItem[],
  caseId: string,
  write: CaseWrite,
): OutboxItem | undefined {
  const failedItems = items.filter((item) => item.caseId === caseId && item.state === 'failed');

  if (write.type === 'createEarTag' && !write.isRefusedByPhone) {
    const refusedTag = failedItems.find(isRefusedTag);
    return refusedTag && resetItem(refusedTag, write);
  }
  if (write.type === 'transitionCase') {
    const refusedTransition = failedItems.find(
      (item) => item.write.type === 'transitionCase' && item.write.body.toStatus === write.body.toStatus,
    );
    return refusedTransition && resetItem(refusedTransition, write);
  }
  const failedItem = failedItems.find(
    (item) =>
      correctableTypes[write.type]?.includes(item.write.type) && getTargetId(item) === getTargetId({ caseId, write }),
  );
  return failedItem && resetItem(failedItem, mergeEdit(failedItem.write, write));
}

/** Returns item as pending, with write and all its retries. */
export function resetItem(item: OutboxItem, write: CaseWrite): OutboxItem {
  return { ...item, write, state: 'pending', attempts: 0, lastError: undefined };
}

function mergeEdit(failedWrite: CaseWrite, edit: CaseWrite): CaseWrite {
  const changedFields = Object.entries(edit.body).filter(([field]) => field !== 'version');
  const names = 'names' in edit && edit.names ? { names: edit.names } : {};
  return { ...failedWrite, ...names, body: { ...failedWrite.body, ...Object.fromEntries(changedFields) } } as CaseWrite;
}
