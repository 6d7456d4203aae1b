import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeEarTag } from '@/domain/earTag';
import { MAX_RUN_LENGTH, offsetTagNo, parseRun, type RunEnds, type RunError } from '@/domain/tagRuns';
import { formatNumber } from '@/format/numberText';
import { vibrateForScan } from '@/screens/shared/scanFeedback';

export const BLANK_ENDS: RunEnds = { firstTagNo: '', lastTagNo: '' };

interface RunEntryOptions {
  initialEnds?: RunEnds;
  /** Proposes the last tag of a run of this length. A plant proposes none, because it must read both ends. */
  proposedLength?: number;
  /** Resolves to whether the run was added, which ends its entry. */
  onSubmit: (tagNos: string[]) => Promise<boolean>;
}

/** A run that is being typed or scanned. */
export interface RunEntry {
  ends: RunEnds;
  proposedTagNo?: string;
  /** Empty until the ends make a run. */
  tagNos: string[];
  /** Present once the user has tried to add ends that make no run. */
  error?: RunError;
  /** What the scanner asks for. */
  hint: string;
  submitLabel: string;
  /** Takes a scanned code as the first end, and then as the last. */
  scanEnd: (text: string) => void;
  submitRun: () => Promise<void>;
}

/** Without ends there is no run, and tags are entered one at a time. */
export function useRunEntry(options: RunEntryOptions): {
  run?: RunEntry;
  setEnds: (ends: RunEnds | undefined) => void;
} {
  const { initialEnds, proposedLength = 0, onSubmit } = options;
  const { t } = useTranslation();
  const [ends, setEnds] = useState(initialEnds);
  const [refusedEnds, setRefusedEnds] = useState<RunEnds>();
  if (!ends) return { setEnds };

  const proposedOffset = Math.min(proposedLength, MAX_RUN_LENGTH) - 1;
  const proposedTagNo =
    proposedOffset < 0 ? undefined : offsetTagNo(normalizeEarTag(ends.firstTagNo) ?? '', proposedOffset);
  const { tagNos, error } = parseRun(ends.firstTagNo, ends.lastTagNo || (proposedTagNo ?? ''));
  const scannedField = ends.firstTagNo === '' ? 'firstTagNo' : 'lastTagNo';

  const run: RunEntry = {
    ends,
    proposedTagNo,
    tagNos,
    error: ends === refusedEnds ? error : undefined,
    hint: t(scannedField === 'firstTagNo' ? 'tagRuns.scanFirst' : 'tagRuns.scanLast'),
    submitLabel: error
      ? t('tagRuns.add')
      : t('tagRuns.addCount', { count: tagNos.length, number: formatNumber(tagNos.length) }),
    scanEnd(text) {
      const tagNo = normalizeEarTag(text);
      const isNewTag = tagNo !== undefined && tagNo !== ends.firstTagNo;
      vibrateForScan(isNewTag ? 'accepted' : 'repeated');
      if (isNewTag) setEnds({ ...ends, [scannedField]: tagNo });
    },
    async submitRun() {
      if (error) {
        vibrateForScan('refused');
        setRefusedEnds(ends);
      } else if (await onSubmit(tagNos)) {
        setEnds(undefined);
      }
    },
  };
  return { run, setEnds };
}
