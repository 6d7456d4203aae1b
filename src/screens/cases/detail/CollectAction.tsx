import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ErrorHint, Hint } from '@/components/Hint';
import { useNow } from '@/components/NowContext';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Case } from '@/types/api';
import { isRefusedTag } from '@/writes/kinds/earTags';
import { buildMoveWrite, toMovePosition } from '@/writes/kinds/moves';

import { formatMissingRequirements, listChecklistSteps } from './checklist';
import { ChecklistCard } from './CollectChecklist';

export function CollectAction({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { clock } = useServices();
  const { outbox, position } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const showSaveToast = useSaveToast();
  const items = useAppSelector((state) => selectSubjectItems(state, record.id));
  const [isExplaining, setIsExplaining] = useState(false);
  const missingText = formatMissingRequirements(record);

  async function collectLoad(): Promise<void> {
    // The case is complete without its refused tags, and the server has logged them. Kept, they would hold Collect.
    await outbox.discard(...items.filter(isRefusedTag).map(({ id }) => id));
    const at = clock.getTimestamp();
    const move = buildMoveWrite(record, {
      toStatus: 'collected',
      at,
      ...toMovePosition(await position.getRecentFix()),
    });
    showSaveToast(await outbox.add(record.id, move), t('caseDetail.collected'));
  }

  return (
    <>
      {missingText !== undefined && <Hint isCentered icon="alert-circle-outline" color="warning" text={missingText} />}
      <ErrorHint text={failureText} />
      <Button
        icon={missingText ? 'lock-outline' : 'truck'}
        label={t('caseDetail.collect')}
        onPress={() => (missingText ? setIsExplaining(true) : attemptAction(collectLoad))}
      />
      {isExplaining && (
        <Dialog
          icon="lock-outline"
          tone="warning"
          title={t('caseDetail.checklist.blocked')}
          onClose={() => setIsExplaining(false)}
        >
          <ChecklistCard
            caseId={record.id}
            steps={listChecklistSteps(record, user, now).filter(({ isDone }) => !isDone)}
            onLeave={() => setIsExplaining(false)}
          />
        </Dialog>
      )}
    </>
  );
}
