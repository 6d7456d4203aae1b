import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ErrorHint } from '@/components/Hint';
import { Icon } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getTargetId, type OutboxItem } from '@/domain/outbox/item';
import { listDependentItems } from '@/domain/outbox/ordering';
import { formatFailure } from '@/format/failureText';
import { formatTime } from '@/format/timeText';
import { PhotoImage } from '@/screens/photos/PhotoImage';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { syncStyles } from '@/screens/shared/syncStyles';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectCaseItems, selectSchedule } from '@/store/outbox';

import { formatWriteTitle, writeIcons } from './itemText';

/** The screen on which saving again corrects a failed item in place. */
const fixScreens: Partial<
  Record<OutboxItem['write']['type'], 'EditCase' | 'CaseDetail' | 'Inspection' | 'EarTags' | 'Disinfection'>
> = {
  createCase: 'EditCase',
  editCase: 'EditCase',
  transitionCase: 'CaseDetail',
  createInspection: 'Inspection',
  editInspection: 'Inspection',
  createEarTag: 'EarTags',
  createDisinfection: 'Disinfection',
  editDisinfection: 'Disinfection',
};

export const SyncItemRow = memo(function SyncItemRow({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isHeld = useAppSelector((state) => selectSchedule(state).heldItemIds.has(item.id));
  const { write, state, lastError } = item;
  const explanation = lastError ? formatFailure(lastError) : isHeld && t('sync.held');

  return (
    <View>
      <Row
        className="py-3"
        leading={
          <View className="size-11 items-center justify-center overflow-hidden rounded-xl bg-mist">
            {write.type === 'createPhoto' ? (
              <View className="size-11">
                <PhotoImage photo={write.body} size="thumbnail" />
              </View>
            ) : (
              <Icon name={writeIcons[write.type]} size={24} />
            )}
          </View>
        }
        title={formatWriteTitle(write)}
        trailing={
          state === 'conflict' && (
            <Button
              isCompact
              variant="outline"
              label={t('sync.review')}
              onPress={() => navigation.navigate('Conflict', { itemId: item.id })}
            />
          )
        }
      >
        {lastError ? (
          <InlineStatus
            {...syncStyles[state]}
            label={`${t(`sync.state.${state}`)} · ${formatTime(lastError.at, now)}`}
          />
        ) : (
          <InlineStatus
            icon="clock-outline"
            tone="neutral"
            label={t('sync.waitingSince', { time: formatTime(item.createdAt, now) })}
          />
        )}
        {explanation && (
          <Text variant="caption" color="secondary">
            {explanation}
          </Text>
        )}
      </Row>
      {state === 'failed' && <FailedItemActions item={item} />}
    </View>
  );
});

function FailedItemActions({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useUserServices();
  const { attempt, failureText } = useAttempt();
  const dependentCount = useAppSelector(
    (state) => listDependentItems(selectCaseItems(state, item.caseId), item).length,
  );
  const [isDiscarding, setIsDiscarding] = useState(false);
  const fixScreen = fixScreens[item.write.type];
  const discardDetails = [
    t('sync.discardDetail', { title: formatWriteTitle(item.write) }),
    dependentCount > 0 && t('sync.discardDependents', { count: dependentCount }),
  ];

  return (
    <View className="gap-2 px-3 pb-3">
      <ErrorHint text={failureText} />
      <View className="flex-row gap-2">
        {fixScreen && (
          <Button
            isCompact
            variant="outline"
            label={t('sync.fix')}
            onPress={() =>
              navigation.dispatch(
                CommonActions.navigate(fixScreen, { caseId: item.caseId, disinfectionId: getTargetId(item) }),
              )
            }
            className="grow"
          />
        )}
        <Button
          isCompact
          variant="outline"
          label={t('common.retry')}
          onPress={() => attempt(() => outbox.retry(item.id))}
          className="grow"
        />
        <Button
          isCompact
          variant="dangerTint"
          label={t('sync.discard')}
          onPress={() => setIsDiscarding(true)}
          className="grow"
        />
      </View>
      {isDiscarding && (
        <ConfirmationDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('sync.discardQuestion')}
          message={discardDetails.filter(Boolean).join(' ')}
          confirmLabel={t('sync.discard')}
          onConfirm={() => outbox.discard(item.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}
