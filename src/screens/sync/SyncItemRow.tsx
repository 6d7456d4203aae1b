import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatFailure } from '@/format/failureText';
import { formatTime } from '@/format/timeText';
import { PhotoImage } from '@/screens/photos/PhotoImage';
import { syncStyles } from '@/screens/shared/syncStyles';
import { useAppSelector } from '@/store/hooks';
import { selectSchedule } from '@/store/outbox';
import type { OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';

import { FailedItemActions } from './FailedItemActions';

export const SyncItemRow = memo(function SyncItemRow({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isHeld = useAppSelector((state) => selectSchedule(state).heldItemIds.has(item.id));
  const { write, state, lastError } = item;
  const kind = getKind(write);
  const refusal = state === 'pending' ? undefined : lastError;
  const delayText = isHeld ? t('sync.held') : lastError && t('sync.retrying', { count: item.attempts });
  const explanation = refusal ? (kind.formatRefusal?.(write, refusal) ?? formatFailure(refusal)) : delayText;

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
              <Icon name={kind.icon} size={24} />
            )}
          </View>
        }
        title={kind.formatLabel(write)}
        trailing={
          state === 'conflict' && (
            <Button
              isCompact
              variant="outline"
              label={t('sync.review')}
              onPress={() =>
                item.subject.type === 'farm'
                  ? navigation.navigate('FarmConflict', { itemId: item.id })
                  : navigation.navigate('Conflict', { caseId: item.subject.id })
              }
            />
          )
        }
      >
        {refusal ? (
          <InlineStatus {...syncStyles[state]} label={`${t(`sync.state.${state}`)} · ${formatTime(refusal.at, now)}`} />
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
