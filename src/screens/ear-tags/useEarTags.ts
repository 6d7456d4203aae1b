import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLoad, listValidTagNos } from '@/domain/caseFacts';
import { formatEarTag } from '@/domain/earTag';
import { findTagConflict, needsTagConfirmation, parseNextEarTag } from '@/domain/earTagInput';
import type { Failure } from '@/domain/failure';
import { findRunConflict, getRunEnds, isIssued, type RunEnds } from '@/domain/tagRuns';
import { formatScanRefusal, formatTagRefusal } from '@/format/failureText';
import { formatNumber } from '@/format/numberText';
import { formatRun, formatRunRefusal } from '@/format/tagRunText';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { selectFarm } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import { selectReference } from '@/store/reference';
import type { Case, TagMethod } from '@/types/api';
import { isRefusedTag } from '@/writes/kinds/earTags';

import type { WeightQuestion } from './TagWeightDialog';

export interface TagRefusal {
  /** The tag, or the two ends of the run. */
  title: string;
  reason: string;
  isLogged: boolean;
  dismiss: () => unknown;
}

interface TagQuestion {
  tagNo: string;
  submitAnswer: (isConfirmed: boolean) => void;
}

interface EarTags {
  /** Present while a number that is not a national one waits for its confirmation. */
  question?: TagQuestion;
  /** Present while a tag of an insured farm waits for its animal's weight. */
  weightQuestion?: WeightQuestion;
  refusedTags: TagRefusal[];
  /** About the last entry: a repeat, or a code that is no tag. */
  warningText?: string;
  failureText?: string;
  isSpare: boolean;
  setIsSpare: (isSpare: boolean) => void;
  /** Resolves to false if the user did not confirm the tag, or the phone could not store it. */
  addTag: (text: string, method: TagMethod) => Promise<boolean>;
  /** Resolves to whether the run was stored. */
  addRun: (tagNos: string[]) => Promise<boolean>;
}

function describeRefusal(entry: { tagNo: string } | RunEnds, failure: Failure): Omit<TagRefusal, 'dismiss'> {
  const isLogged = failure.code === 'tag_duplicate';
  return 'tagNo' in entry
    ? { title: formatEarTag(entry.tagNo), reason: formatTagRefusal(entry.tagNo, failure), isLogged }
    : { title: formatRun(entry), reason: formatRunRefusal(failure), isLogged };
}

export function useEarTags(record: Case): EarTags {
  const { t } = useTranslation();
  const { clock, device, store } = useServices();
  const { outbox } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const items = useAppSelector((state) => selectSubjectItems(state, record.id));
  const { spareTagRanges } = useAppSelector(selectReference);
  const [isSpare, setIsSpare] = useState(false);
  const [warningText, setWarningText] = useState<string>();
  const [phoneRefusal, setPhoneRefusal] = useState<Omit<TagRefusal, 'dismiss'>>();
  const [question, setQuestion] = useState<TagQuestion>();
  const [weightQuestion, setWeightQuestion] = useState<WeightQuestion>();

  const isSpareTag = (tagNo: string): boolean => isSpare || isIssued(tagNo, spareTagRanges);
  const listOtherCases = (): Case[] => selectCases(store.getState()).filter(({ id }) => id !== record.id);

  function buildEntry(): { id: string; caseId: string; scannedAt: string } {
    return { id: device.system.createId(), caseId: record.id, scannedAt: clock.getTimestamp() };
  }

  async function confirmTag(tagNo: string): Promise<boolean> {
    vibrateForScan('repeated');
    const isConfirmed = await new Promise<boolean>((submitAnswer) => setQuestion({ tagNo, submitAnswer }));
    setQuestion(undefined);
    return isConfirmed;
  }

  async function askWeight(tagNo: string): Promise<number | undefined> {
    vibrateForScan('accepted');
    const weightKg = await new Promise<number | undefined>((submitAnswer) =>
      setWeightQuestion({ tagNo, submitAnswer }),
    );
    setWeightQuestion(undefined);
    return weightKg;
  }

  async function storeTag(tagNo: string, method: TagMethod): Promise<boolean> {
    const failure = findTagConflict(listOtherCases(), tagNo);
    const scan = { ...buildEntry(), tagNo };
    if (failure) {
      setPhoneRefusal(describeRefusal(scan, failure));
      if (failure.code !== 'tag_duplicate') return true;
      return attemptAction(() => outbox.add(record.id, { type: 'logRefusedTag', body: scan }));
    }
    const farm = selectFarm(store.getState(), record.farmId);
    const weightKg = farm?.insurer || farm?.policyNo ? await askWeight(tagNo) : undefined;
    const isStored = await attemptAction(() =>
      outbox.add(record.id, { type: 'createEarTag', body: { ...scan, method, isSpare: isSpareTag(tagNo), weightKg } }),
    );
    vibrateForScan(isStored ? 'accepted' : 'refused');
    if (isStored) setIsSpare(false);
    return isStored;
  }

  async function addTag(text: string, method: TagMethod): Promise<boolean> {
    // The camera goes on reading behind the question.
    if (question || weightQuestion) return false;
    const tagNos = listValidTagNos(record);
    const { tagNo, refusal } = parseNextEarTag(text, tagNos, tagNos);
    setPhoneRefusal(undefined);
    if (refusal || tagNos.includes(tagNo)) {
      vibrateForScan('repeated');
      setWarningText(refusal ? formatScanRefusal(refusal) : t('earTags.repeat', { tagNo: formatEarTag(tagNo) }));
      return true;
    }
    setWarningText(undefined);
    if (!isSpareTag(tagNo) && needsTagConfirmation(tagNo, tagNos) && !(await confirmTag(tagNo))) return false;
    return storeTag(tagNo, method);
  }

  async function addRun(tagNos: string[]): Promise<boolean> {
    const caseTagNos = new Set(listValidTagNos(record));
    const newCount = tagNos.filter((tagNo) => !caseTagNos.has(tagNo)).length;
    const neededCount = Math.max(getLoad(record).head - caseTagNos.size, 0);
    const isTooLong = newCount > neededCount;
    const ends = getRunEnds(tagNos);
    // A mistyped end can reach into used tags, which is no attempt to use them again.
    const failure = isTooLong ? undefined : findRunConflict(listOtherCases(), tagNos);
    setWarningText(
      isTooLong
        ? t('tagRuns.tooMany', { number: formatNumber(newCount), needed: formatNumber(neededCount) })
        : undefined,
    );
    setPhoneRefusal(failure && describeRefusal(ends, failure));
    if (failure) {
      await attemptAction(() =>
        outbox.add(record.id, { type: 'logRefusedTag', body: { ...buildEntry(), tagNo: failure.tagNo } }),
      );
      return false;
    }
    const write = { type: 'createEarTagRun', body: { ...buildEntry(), ...ends } } as const;
    const isStored = !isTooLong && (await attemptAction(() => outbox.add(record.id, write)));
    vibrateForScan(isStored ? 'accepted' : 'refused');
    return isStored;
  }

  const serverRefusals = items
    .filter(isRefusedTag)
    .flatMap(({ id, write, lastError }) =>
      (write.type === 'createEarTag' || write.type === 'createEarTagRun') && lastError
        ? [{ ...describeRefusal(write.body, lastError), dismiss: () => attemptAction(() => outbox.discard(id)) }]
        : [],
    );
  const phoneRefusals = phoneRefusal ? [{ ...phoneRefusal, dismiss: () => setPhoneRefusal(undefined) }] : [];
  const refusedTags = [...phoneRefusals, ...serverRefusals];

  return { question, weightQuestion, refusedTags, warningText, failureText, isSpare, setIsSpare, addTag, addRun };
}
