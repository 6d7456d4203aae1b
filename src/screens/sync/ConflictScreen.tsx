import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { findLastChange, getLoad, listValidPhotos, listValidTags } from '@/domain/caseFacts';
import { buildDraftKey } from '@/domain/drafts';
import { formatAnimals, formatCaseNo, formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatWeight } from '@/format/numberText';
import { formatTime } from '@/format/timeText';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useFollowUp } from '@/screens/shared/useFollowUp';
import { useUser } from '@/services/ServicesContext';
import { selectServerCopies } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import type { Resolution } from '@/writes/conflict';
import { findQueuedMove } from '@/writes/followUp';
import type { OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';

import { ComparisonCard } from './ComparisonCard';
import { useConflict } from './useConflict';

export function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const items = useAppSelector((state) => selectSubjectItems(state, caseId));
  const serverCopy = useAppSelector((state) => selectServerCopies(state)[caseId]);

  // A newer server copy closes any open question, since that was asked about the earlier one.
  if (serverCopy && items.some(({ state }) => state === 'conflict')) {
    const versions = [serverCopy, serverCopy.inspection, ...serverCopy.disinfections].map((record) => record?.version);
    return <ConflictReview key={versions.join()} serverCopy={serverCopy} items={items} />;
  }
  return (
    <Screen header={<Header title={t('conflict.title')} />} hasBanner={false}>
      <EmptyState icon="check" title={t('conflict.resolved')} message={t('conflict.resolvedDetail')} />
    </Screen>
  );
}

function ConflictReview({ serverCopy, items }: { serverCopy: Case; items: OutboxItem[] }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { comparisons, keepingServerCopy, applyingMine, needsReason, resolveConflict } = useConflict(serverCopy, items);
  const createFollowUp = useFollowUp(serverCopy.id);
  const { attemptAction, failureText } = useAttempt();
  const [question, setQuestion] = useState<'keep' | 'apply'>();
  const closeQuestion = (): void => setQuestion(undefined);
  const dropsLoad = findQueuedMove(keepingServerCopy.droppedItems, 'collected') !== undefined;
  // The main action is never the one that drops a collection or a receipt.
  const dropsFieldWork =
    dropsLoad || keepingServerCopy.droppedItems.some(({ write }) => write.type === 'createReceipt');

  function applyMyChange(resolution: Resolution): unknown {
    if (needsReason || resolution.droppedItems.length > 0) return setQuestion('apply');
    return attemptAction(() => resolveConflict(resolution));
  }

  const explanations = [
    t('conflict.changedFirst', { name: findLastChange(serverCopy)?.by.name }),
    t(createFollowUp ? 'conflict.followUp' : applyingMine ? 'conflict.choose' : 'conflict.cannotApply'),
    !createFollowUp && !applyingMine && user.role === 'collector' && t('conflict.evidenceKept'),
  ];
  const followUpButton = createFollowUp && (
    <Button label={t('conflict.createFollowUp')} onPress={() => attemptAction(createFollowUp)} />
  );
  const applyButton = applyingMine && (
    <Button
      variant={dropsFieldWork && !createFollowUp ? 'primary' : 'outline'}
      label={t('conflict.applyMine')}
      onPress={() => applyMyChange(applyingMine)}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('conflict.title')}
          subtitle={joinDetails(formatCaseNo(serverCopy), formatVillage(serverCopy.village))}
        />
      }
      hasBanner={false}
      footer={
        <>
          <ErrorHint text={failureText} />
          {followUpButton}
          {dropsFieldWork && applyButton}
          <Button
            variant={dropsFieldWork || createFollowUp ? 'outline' : 'primary'}
            label={t('conflict.keepServerCopy')}
            onPress={() => setQuestion('keep')}
          />
          {!dropsFieldWork && applyButton}
        </>
      }
    >
      <Notice
        tone="warning"
        icon="call-split"
        title={t('conflict.notSaved')}
        message={explanations.filter(Boolean).join(' ')}
      />
      {user.role === 'dispatcher' && <EvidenceSummary record={serverCopy} />}
      {comparisons.map((comparison) => (
        <ComparisonCard
          key={comparison.items[0]?.id}
          comparison={comparison}
          theirChange={findLastChange(serverCopy)}
        />
      ))}
      <Section title={t('conflict.queuedWork')}>
        <ItemList items={items} />
      </Section>

      {question === 'keep' && (
        <ConfirmationDialog
          icon={dropsLoad ? 'truck-alert-outline' : 'trash-can-outline'}
          tone="danger"
          title={t('conflict.dropQuestion')}
          message={t(dropsLoad ? 'conflict.dropLoadDetail' : 'conflict.dropDetail')}
          confirmLabel={t('conflict.drop')}
          onConfirm={() => resolveConflict(keepingServerCopy)}
          onClose={closeQuestion}
        >
          <ItemList items={keepingServerCopy.droppedItems} />
        </ConfirmationDialog>
      )}
      {question === 'apply' && applyingMine && (
        <ApplyDialog
          serverCopy={serverCopy}
          droppedItems={applyingMine.droppedItems}
          needsReason={needsReason}
          onConfirm={(reason) => resolveConflict(applyingMine, reason)}
          onClose={closeQuestion}
        />
      )}
    </Screen>
  );
}

interface ApplyDialogProps {
  serverCopy: Case;
  droppedItems: OutboxItem[];
  needsReason: boolean;
  onConfirm: (reason?: string) => Promise<void>;
  onClose: () => void;
}

function ApplyDialog({ serverCopy, droppedItems, needsReason, onConfirm, onClose }: ApplyDialogProps): ReactNode {
  const { t } = useTranslation();
  const droppedWork = droppedItems.length > 0 && (
    <>
      <ErrorHint text={t('conflict.dropImpossibleDetail')} />
      <ItemList items={droppedItems} />
    </>
  );
  if (!needsReason) {
    return (
      <ConfirmationDialog
        icon="call-split"
        tone="warning"
        title={t('conflict.applyMine')}
        confirmLabel={t('common.confirm')}
        onConfirm={() => onConfirm()}
        onClose={onClose}
      >
        {droppedWork}
      </ConfirmationDialog>
    );
  }
  return (
    <ReasonDialog
      draftKey={buildDraftKey('reason', serverCopy.id, 'reassignment')}
      icon="swap-horizontal"
      title={t('conflict.reassignQuestion')}
      message={t('conflict.reassignDetail', { name: serverCopy.collectorName })}
      suggestions={Object.values(t('assign.reasons', { returnObjects: true }))}
      confirmLabel={t('assign.reassignTitle')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {droppedWork}
    </ReasonDialog>
  );
}

/** What the collector has recorded, which a cancellation or a reassignment would cut across. */
function EvidenceSummary({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const [photoCount, tagCount] = [listValidPhotos(record).length, listValidTags(record).length];
  const details = joinDetails(
    record.inspection && formatAnimals(getLoad(record)),
    record.inspection && formatWeight(record.inspection.weightKg),
    photoCount > 0 && t('conflict.photoCount', { count: photoCount }),
    tagCount > 0 && t('conflict.tagCount', { count: tagCount }),
  );
  return (
    details !== '' && (
      <Notice tone="info" icon="clipboard-text-outline" title={t('conflict.evidence')} message={details} />
    )
  );
}

function ItemList({ items }: { items: OutboxItem[] }): ReactNode {
  const now = useNow();
  return (
    <RowCard>
      {items.map(({ id, write, createdAt }) => (
        <Row
          key={id}
          leading={<IconCircle name={getKind(write).icon} size={32} />}
          title={getKind(write).formatLabel(write)}
          titleSuffix={formatTime(createdAt, now)}
        />
      ))}
    </RowCard>
  );
}
