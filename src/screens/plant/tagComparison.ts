import { type Fold, foldRuns } from '@/domain/tagRuns';

export type TagOutcome = 'matched' | 'notScanned' | 'unexpected' | 'scanned';

export interface ComparedTag {
  tagNo: string;
  outcome: TagOutcome;
}

/** expectedTagNos is undefined while the collector's tags have not reached the server. */
export function compareTags(expectedTagNos: string[] | undefined, scannedTagNos: string[]): ComparedTag[] {
  if (!expectedTagNos) return scannedTagNos.map((tagNo) => ({ tagNo, outcome: 'scanned' }));
  const [expectedSet, scannedSet] = [new Set(expectedTagNos), new Set(scannedTagNos)];
  return [
    ...scannedTagNos
      .filter((tagNo) => !expectedSet.has(tagNo))
      .map((tagNo): ComparedTag => ({ tagNo, outcome: 'unexpected' })),
    ...expectedTagNos.map((tagNo): ComparedTag => ({
      tagNo,
      outcome: scannedSet.has(tagNo) ? 'matched' : 'notScanned',
    })),
  ];
}

export function countOutcome(tags: ComparedTag[], outcome: TagOutcome): number {
  return tags.filter((tag) => tag.outcome === outcome).length;
}

export function foldComparedTags(tags: ComparedTag[]): Fold<ComparedTag>[] {
  return foldRuns(tags, ({ outcome }) => outcome);
}
