import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ErrorHint, Hint } from '@/components/Hint';
import { useNow } from '@/components/NowContext';
import { showToast } from '@/components/Toast';
import { getPosition } from '@/domain/distance';
import { isRefusedTag } from '@/domain/outbox/item';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectCaseItems } from '@/store/outbox';
import type { Case } from '@/types/api';

import { formatMissingRequirements, listChecklistSteps } from './checklist';
import { ChecklistCard } from './CollectChecklist';

export function CollectAction({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { clock } = useServices();
  const { outbox, position } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const items = useAppSelector((state) => selectCaseItems(state, record.id));
  const [isExplaining, setIsExplaining] = useState(false);
  const missingText = formatMissingRequirements(record);

  async function collectLoad(): Promise<void> {
    // The case is complete without its refused tags, and the server has logged them. Kept, they would hold Collect.
    await outbox.discard(...items.filter(isRefusedTag).map(({ id }) => id));
    const where = getPosition(await position.getRecentFix());
    const body = { version: record.version, toStatus: 'collected' as const, at: clock.getTimestamp(), ...where };
    await outbox.add(record.id, { type: 'transitionCase', body });
    showToast({ title: t('caseDetail.collected') });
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
            steps={listChecklistSteps(record, now).filter(({ isDone }) => !isDone)}
            onLeave={() => setIsExplaining(false)}
          />
        </Dialog>
      )}
    </>
  );
}
