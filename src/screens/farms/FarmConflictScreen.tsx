import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { resolveFarm } from '@/domain/farms';
import type { FieldValues } from '@/format/fieldText';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useAttempt } from '@/screens/shared/useAttempt';
import { ComparisonCard } from '@/screens/sync/ComparisonCard';
import { useUserServices } from '@/services/ServicesContext';
import { selectServerFarms } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import { selectItem } from '@/store/outbox';
import { selectRegionTree } from '@/store/regions';
import type { Farm, FarmDetail } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { type OutboxItem, resetItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';
import { type FarmWrite, getFarmValues, isFarmWrite, listContestedFields, rebaseFarmItem } from '@/writes/kinds/farms';

import { FarmLoader } from './FarmLoader';

export function FarmConflictScreen({ route }: ScreenProps<'FarmConflict'>): ReactNode {
  const { t } = useTranslation();
  const item = useAppSelector((state) => selectItem(state, route.params.itemId));
  const serverFarm = useAppSelector((state) => resolveFarm(selectServerFarms(state), item?.subject.id));

  if (item?.state !== 'conflict' || !isFarmWrite(item.write)) {
    return (
      <Screen header={<Header title={t('conflict.title')} />} hasBanner={false}>
        <EmptyState icon="check" title={t('conflict.resolved')} message={t('farms.conflict.resolvedDetail')} />
      </Screen>
    );
  }
  const { write } = item;
  return (
    <FarmLoader farmId={item.subject.id} title={t('conflict.title')}>
      {(farm, { result }) => (
        <ConflictReview item={item} write={write} serverFarm={serverFarm ?? farm} detail={result} />
      )}
    </FarmLoader>
  );
}

interface ConflictReviewProps {
  item: OutboxItem;
  write: FarmWrite;
  serverFarm: Farm;
  detail?: FarmDetail;
}

function ConflictReview({ item, write, serverFarm, detail }: ConflictReviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const { villagesById } = useAppSelector(selectRegionTree);
  const [isDropping, setIsDropping] = useState(false);
  const addVillage = (values: FieldValues): FieldValues => ({
    ...values,
    ...villagesById.get(String(values.regionId)),
  });
  const writeLabel = getKind(write).formatLabel(write);

  async function resolveConflict(rebasedItems: OutboxItem[], droppedItems: OutboxItem[]): Promise<void> {
    await outbox.resolveConflict({ rebasedItems, droppedItems });
    navigation.goBack();
  }

  const applyMyChange = (): Promise<void> =>
    resolveConflict([resetItem({ ...item, ...rebaseFarmItem(item, write, serverFarm) })], []);

  return (
    <Screen
      header={<Header title={t('conflict.title')} subtitle={serverFarm.keeperName} />}
      hasBanner={false}
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button label={t('conflict.keepServerCopy')} onPress={() => setIsDropping(true)} />
          <Button variant="outline" label={t('conflict.applyMine')} onPress={() => attemptAction(applyMyChange)} />
        </>
      }
    >
      <Notice
        tone="warning"
        icon="call-split"
        title={t('farms.conflict.notSaved', { change: writeLabel })}
        message={
          serverFarm.id === item.subject.id
            ? t('farms.conflict.changed')
            : t('farms.conflict.merged', { name: serverFarm.keeperName })
        }
      />
      <ComparisonCard
        theirChange={detail?.revisions[0]}
        comparison={{
          items: [item],
          fields: listContestedFields(write),
          earlier: addVillage(write.seen),
          theirs: addVillage(getFarmValues(serverFarm)),
          mine: write.type === 'editFarm' ? addVillage(write.body) : {},
        }}
      />
      {isDropping && (
        <ConfirmationDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('conflict.dropQuestion')}
          message={t('sync.discardDetail', { title: writeLabel })}
          confirmLabel={t('conflict.drop')}
          onConfirm={() => resolveConflict([], [item])}
          onClose={() => setIsDropping(false)}
        />
      )}
    </Screen>
  );
}
