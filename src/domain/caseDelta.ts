import type { Case, CaseDelta } from '@/types/api';

/** Returns the case after delta, or undefined if delta needs a newer copy than cached, or one of another schema. */
export function applyDelta(cached: Case | undefined, delta: CaseDelta): Case | undefined {
  const { baseWriteCount, writeCount, schemaVersion, details } = delta;
  // Deltas can arrive out of order, and an older one would undo a voiding.
  if (cached && cached.writeCount > writeCount) return cached;
  const isCachedUsable = cached && cached.writeCount >= baseWriteCount && (cached.schemaVersion ?? 0) === schemaVersion;
  const base = baseWriteCount === 0 ? details : isCachedUsable && cached;
  if (!base) return undefined;
  return {
    ...(details ?? base),
    writeCount,
    events: mergeRecords(base.events, delta.events),
    revisions: mergeRecords(base.revisions, delta.revisions),
    earTags: mergeRecords(base.earTags, delta.earTags, ({ scannedAt }) => scannedAt),
    photos: mergeRecords(base.photos, delta.photos, ({ takenAt }) => takenAt),
    disinfections: mergeRecords(base.disinfections, delta.disinfections, ({ at }) => at),
  };
}

/** Keeps the server's order, which is by time, or without getTime the order of writing. */
function mergeRecords<Entry extends { id: string }>(
  records: Entry[],
  written: Entry[] = [],
  getTime?: (record: Entry) => string,
): Entry[] {
  if (written.length === 0) return records;
  const merged = [...new Map([...records, ...written].map((record) => [record.id, record])).values()];
  if (!getTime) return merged;
  return merged
    .map((record) => ({ record, time: Date.parse(getTime(record)) }))
    .sort((first, second) => first.time - second.time)
    .map(({ record }) => record);
}
