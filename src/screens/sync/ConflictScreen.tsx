import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { OutboxItem } from '@/domain/outbox/item';
import { formatCaseNo, formatVillage } from '@/format/caseText';
import { CallDispatcherButton } from '@/screens/shared/CallDispatcherButton';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useAttempt } from '@/screens/shared/useAttempt';
import { selectServerCopies } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectItem } from '@/store/outbox';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { ComparisonCard } from './ComparisonCard';
import { findLastChange } from './itemText';
import { useConflict } from './useConflict';

export function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactNode {
  const { t } = useTranslation();
  const item = useAppSelector((state) => selectItem(state, route.params.itemId) as OutboxItem | undefined);
  const serverCopy = useAppSelector((state) => item && selectServerCopies(state)[item.caseId]);

  if (item?.state === 'conflict' && serverCopy) return <ConflictReview item={item} serverCopy={serverCopy} />;
  return (
    <Screen header={<Header title={t('conflict.title')} />} hasBanner={false}>
      <EmptyState icon="check" title={t('conflict.resolved')} message={t('conflict.resolvedDetail')} />
    </Screen>
  );
}

function ConflictReview({ item, serverCopy }: { item: OutboxItem; serverCopy: Case }): ReactNode {
  const { t } = useTranslation();
  const { situation, keepServerCopy, applyMyChange, createFollowUp } = useConflict(item, serverCopy);
  const { attemptAction, failureText } = useAttempt();
  const [isAbandoning, setIsAbandoning] = useState(false);
  const hasLoaded = situation === 'loadedAndCancelled' || situation === 'loadedAndReassigned';

  return (
    <Screen
      header={
        <Header
          title={t('conflict.title')}
          subtitle={`${formatCaseNo(serverCopy)} · ${formatVillage(serverCopy.village)}`}
        />
      }
      hasBanner={false}
      footer={
        <>
          <ErrorHint text={failureText} />
          {situation === 'loadedAndCancelled' && (
            <Button label={t('conflict.createFollowUp')} onPress={() => attemptAction(createFollowUp)} />
          )}
          <Button
            variant={hasLoaded ? 'outline' : 'primary'}
            label={t('conflict.keepServerCopy')}
            onPress={() => (hasLoaded ? setIsAbandoning(true) : attemptAction(keepServerCopy))}
          />
          {situation === 'choose' && (
            <Button variant="outline" label={t('conflict.applyMine')} onPress={() => attemptAction(applyMyChange)} />
          )}
        </>
      }
    >
      <Notice
        tone="warning"
        icon="call-split"
        title={t('conflict.notSaved')}
        message={`${t('conflict.changedFirst', { name: findLastChange(serverCopy)?.name })} ${t(`conflict.${situation}`)}`}
      >
        {situation === 'loadedAndReassigned' && <CallDispatcherButton />}
      </Notice>
      <ComparisonCard item={item} serverCopy={serverCopy} />
      {isAbandoning && (
        <ConfirmationDialog
          icon="truck-alert-outline"
          tone="danger"
          title={t('conflict.abandonQuestion')}
          message={t('conflict.abandonDetail')}
          confirmLabel={t('sync.discard')}
          onConfirm={keepServerCopy}
          onClose={() => setIsAbandoning(false)}
        />
      )}
    </Screen>
  );
}
