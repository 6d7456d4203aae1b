import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listValidTags } from '@/domain/caseFacts';
import { findTagHolder, formatEarTag, normalizeEarTag } from '@/domain/earTag';
import type { Failure } from '@/domain/failure';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Case, TagMethod } from '@/types/api';
import type { Write } from '@/writes/kinds';
import { isRefusedTag } from '@/writes/kinds/earTags';

export interface RefusedTag {
  tagNo: string;
  failure: Failure;
  dismiss: () => unknown;
}

interface EarTags {
  refusedTags: RefusedTag[];
  /** About the last entry: a repeat, or a code that is no tag. */
  warningText?: string;
  failureText?: string;
  isSpare: boolean;
  setIsSpare: (isSpare: boolean) => void;
  /** Resolves to false if the phone could not store the tag. */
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
  const [phoneRefusal, setPhoneRefusal] = useState<Omit<RefusedTag, 'dismiss'>>();

  async function addTag(text: string, method: TagMethod): Promise<boolean> {
    const tagNo = normalizeEarTag(text);
    const isRepeat = listValidTags(record).some((tag) => tag.tagNo === tagNo);
    setPhoneRefusal(undefined);
    if (!tagNo || isRepeat) {
      vibrateForScan('repeated');
      setWarningText(tagNo ? t('earTags.repeat', { tagNo: formatEarTag(tagNo) }) : t('earTags.notATag'));
      return true;
    }
    setWarningText(undefined);

    const holder = findTagHolder(selectCases(store.getState()), tagNo);
    const scan = { id: device.system.createId(), caseId: record.id, tagNo, scannedAt: clock.getTimestamp() };
    const write: Write = holder
      ? { type: 'logRefusedTag', body: scan }
      : { type: 'createEarTag', body: { ...scan, method, isSpare } };
    const isStored = await attemptAction(() => outbox.add(record.id, write));
    vibrateForScan(isStored && !holder ? 'accepted' : 'refused');
    if (holder) setPhoneRefusal({ tagNo, failure: { code: 'tag_duplicate', otherCaseNo: holder.caseNo } });
    else if (isStored) setIsSpare(false);
    return isStored;
  }

  const serverRefusals = items
    .filter(isRefusedTag)
    .flatMap(({ id, write, lastError }) =>
      write.type === 'createEarTag' && lastError
        ? [{ tagNo: write.body.tagNo, failure: lastError, dismiss: () => attemptAction(() => outbox.discard(id)) }]
        : [],
    );
  const phoneRefusals = phoneRefusal ? [{ ...phoneRefusal, dismiss: () => setPhoneRefusal(undefined) }] : [];

  return { refusedTags: [...phoneRefusals, ...serverRefusals], warningText, failureText, isSpare, setIsSpare, addTag };
}
