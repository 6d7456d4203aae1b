import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listValidTagNos } from '@/domain/caseFacts';
import { formatEarTag } from '@/domain/earTag';
import { findTagConflict, needsTagConfirmation, parseNextEarTag } from '@/domain/earTagInput';
import type { Failure } from '@/domain/failure';
import { formatScanRefusal } from '@/format/failureText';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Case, TagMethod } from '@/types/api';
import { isRefusedTag } from '@/writes/kinds/earTags';

export interface TagRefusal {
  tagNo: string;
  failure: Failure;
  dismiss: () => unknown;
}

interface TagQuestion {
  tagNo: string;
  submitAnswer: (isConfirmed: boolean) => void;
}

interface EarTags {
  /** Present while a number that is not a national one waits for its confirmation. */
  question?: TagQuestion;
  refusedTags: TagRefusal[];
  /** About the last entry: a repeat, or a code that is no tag. */
  warningText?: string;
  failureText?: string;
  isSpare: boolean;
  setIsSpare: (isSpare: boolean) => void;
  /** Resolves to false if the user did not confirm the tag, or the phone could not store it. */
  addTag: (text: string, method: TagMethod) => Promise<boolean>;
}

export function useEarTags(record: Case): EarTags {
  const { t } = useTranslation();
  const { clock, device, store } = useServices();
  const { outbox } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const items = useAppSelector((state) => selectSubjectItems(state, record.id));
  const [isSpare, setIsSpare] = useState(false);
  const [warningText, setWarningText] = useState<string>();
  const [phoneRefusal, setPhoneRefusal] = useState<Omit<TagRefusal, 'dismiss'>>();
  const [question, setQuestion] = useState<TagQuestion>();

  async function confirmTag(tagNo: string): Promise<boolean> {
    vibrateForScan('repeated');
    const isConfirmed = await new Promise<boolean>((submitAnswer) => setQuestion({ tagNo, submitAnswer }));
    setQuestion(undefined);
    return isConfirmed;
  }

  async function storeTag(tagNo: string, method: TagMethod): Promise<boolean> {
    const otherCases = selectCases(store.getState()).filter(({ id }) => id !== record.id);
    const failure = findTagConflict(otherCases, tagNo);
    const scan = { id: device.system.createId(), caseId: record.id, tagNo, scannedAt: clock.getTimestamp() };
    if (failure) {
      setPhoneRefusal({ tagNo, failure });
      if (failure.code !== 'tag_duplicate') return true;
      return attemptAction(() => outbox.add(record.id, { type: 'logRefusedTag', body: scan }));
    }
    const isStored = await attemptAction(() =>
      outbox.add(record.id, { type: 'createEarTag', body: { ...scan, method, isSpare } }),
    );
    vibrateForScan(isStored ? 'accepted' : 'refused');
    if (isStored) setIsSpare(false);
    return isStored;
  }

  async function addTag(text: string, method: TagMethod): Promise<boolean> {
    // The camera goes on reading behind the question.
    if (question) return false;
    const tagNos = listValidTagNos(record);
    const { tagNo, refusal } = parseNextEarTag(text, tagNos, tagNos);
    setPhoneRefusal(undefined);
    if (refusal || tagNos.includes(tagNo)) {
      vibrateForScan('repeated');
      setWarningText(refusal ? formatScanRefusal(refusal) : t('earTags.repeat', { tagNo: formatEarTag(tagNo) }));
      return true;
    }
    setWarningText(undefined);
    if (!isSpare && needsTagConfirmation(tagNo, tagNos) && !(await confirmTag(tagNo))) return false;
    return storeTag(tagNo, method);
  }

  const serverRefusals = items
    .filter(isRefusedTag)
    .flatMap(({ id, write, lastError }) =>
      write.type === 'createEarTag' && lastError
        ? [{ tagNo: write.body.tagNo, failure: lastError, dismiss: () => attemptAction(() => outbox.discard(id)) }]
        : [],
    );
  const phoneRefusals = phoneRefusal ? [{ ...phoneRefusal, dismiss: () => setPhoneRefusal(undefined) }] : [];
  const refusedTags = [...phoneRefusals, ...serverRefusals];

  return { question, refusedTags, warningText, failureText, isSpare, setIsSpare, addTag };
}
