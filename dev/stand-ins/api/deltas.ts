import { isDeepStrictEqual } from 'node:util';

import type { Case, CaseDelta } from '@/types/api';

const NO_RECORDS = { events: [], earTags: [], photos: [], disinfections: [], revisions: [] };

/** Returns what current has beyond base. Unlike the server's, the delta always has the details. */
export function buildDelta(base: Case | undefined, current: Case): CaseDelta {
  function listWritten<Name extends keyof typeof NO_RECORDS>(listName: Name): Case[Name] {
    const baseRecords = new Map(base?.[listName].map((record) => [record.id, record]));
    return current[listName].filter((record) => !isDeepStrictEqual(record, baseRecords.get(record.id))) as Case[Name];
  }

  return {
    id: current.id,
    baseWriteCount: base?.writeCount ?? 0,
    writeCount: current.writeCount,
    schemaVersion: 0,
    details: { ...current, ...NO_RECORDS },
    events: listWritten('events'),
    earTags: listWritten('earTags'),
    photos: listWritten('photos'),
    disinfections: listWritten('disinfections'),
    revisions: listWritten('revisions'),
  };
}
