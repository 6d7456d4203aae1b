import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listValidTags } from '@/domain/caseFacts';
import { findTagHolder, formatEarTag, normalizeEarTag } from '@/domain/earTag';
import { type Failure, isRefusedTag } from '@/domain/outbox/item';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectCaseItems } from '@/store/outbox';
import type { Case, TagMethod } from '@/types/api';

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
  const items = useAppSelector((state) => selectCaseItems(state, record.id));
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
    const body = {
      id: device.system.createId(),
      caseId: record.id,
      tagNo,
      method,
      isSpare,
      scannedAt: clock.getTimestamp(),
    };
    const isStored = await attemptAction(() =>
      outbox.add(record.id, { type: 'createEarTag', body, isRefusedByPhone: holder !== undefined }),
    );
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
  // The phone's copy of the other case can be out of date, and then the server accepts the tag after all.
  const isPhoneRefusalCurrent =
    phoneRefusal && !listValidTags(record).some(({ tagNo }) => tagNo === phoneRefusal.tagNo);
  const phoneRefusals = isPhoneRefusalCurrent ? [{ ...phoneRefusal, dismiss: () => setPhoneRefusal(undefined) }] : [];

  return { refusedTags: [...phoneRefusals, ...serverRefusals], warningText, failureText, isSpare, setIsSpare, addTag };
}
