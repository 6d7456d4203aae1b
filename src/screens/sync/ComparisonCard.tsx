import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { findServerRecord } from '@/domain/outbox/conflict';
import type { CaseWrite, OutboxItem } from '@/domain/outbox/item';
import { type FieldName, type FieldValues, formatField } from '@/format/fieldText';
import { formatTime } from '@/format/timeText';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';

import { findLastChange } from './itemText';

const comparedFields: Partial<Record<CaseWrite['type'], FieldName[]>> = {
  editCase: [
    'species',
    'reportedHead',
    'estimatedWeightKg',
    'reporterName',
    'reporterPhone',
    'sourceCallAt',
    'regionId',
    'lat',
    'isEpidemicSuspected',
  ],
  transitionCase: ['toStatus', 'collectorId', 'vehicleId', 'plantId', 'reason'],
  createReceipt: ['toStatus', 'receivedHead', 'receivedWeightKg', 'disposalMethod', 'disposedAt'],
  editInspection: [
    'species',
    'head',
    'weightKg',
    'cause',
    'sourceCallPhone',
    'sourceCallAt',
    'notes',
    'isEpidemicSuspected',
  ],
  editDisinfection: ['place', 'method', 'agent', 'areaM2', 'at'],
  voidEarTag: ['tagNo', 'voidReason'],
  voidPhoto: ['voidReason'],
};

/** Returns each field as it would be with write applied and as it is on the server, the differing ones first. */
function compareFields(
  write: CaseWrite,
  serverCopy: Case,
  now: number,
): { field: FieldName; mine?: string; theirs?: string }[] {
  const record = findServerRecord(serverCopy, write);
  const theirs: FieldValues = {
    ...serverCopy.receipt,
    ...record,
    toStatus: serverCopy.status,
    reason: serverCopy.cancelReason,
  };
  const changedValues = Object.entries({ ...write.body, ...('names' in write && write.names) }).filter(
    ([, value]) => value !== undefined,
  );
  const mine: FieldValues = {
    ...theirs,
    reason: undefined,
    ...(write.type === 'createReceipt' && { toStatus: 'disposed' }),
    ...Object.fromEntries(changedValues),
  };
  return (comparedFields[write.type] ?? [])
    .map((field) => ({ field, mine: formatField(field, mine, now), theirs: formatField(field, theirs, now) }))
    .filter((row) => row.mine ?? row.theirs)
    .sort((first, second) => Number(first.mine === first.theirs) - Number(second.mine === second.theirs));
}

export function ComparisonCard({ item, serverCopy }: { item: OutboxItem; serverCopy: Case }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const columns = [
    { title: t('conflict.yours'), icon: 'cellphone', tone: 'brand', change: { name: user.name, at: item.createdAt } },
    { title: t('conflict.server'), icon: 'cloud-outline', tone: 'neutral', change: findLastChange(serverCopy) },
  ] as const;

  return (
    <RowCard>
      <View className="flex-row gap-2 p-3">
        {columns.map(({ title, icon, tone, change }) => (
          <View key={title} className="flex-1 flex-row items-center gap-2">
            <IconCircle isFilled name={icon} tone={tone} size={36} />
            <View className="flex-1">
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="secondary">
                {change && `${change.name} · ${formatTime(change.at, now)}`}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {compareFields(item.write, serverCopy, now).map(({ field, mine, theirs }) => (
        <ComparisonRow
          key={field}
          label={t(`terms.field.${field}`)}
          mine={mine ?? t('history.noValue')}
          theirs={theirs ?? t('history.noValue')}
        />
      ))}
    </RowCard>
  );
}

function ComparisonRow({ label, mine, theirs }: { label: string; mine: string; theirs: string }): ReactNode {
  const { t } = useTranslation();
  const isDifferent = mine !== theirs;
  const variant = isDifferent ? 'bodyStrong' : 'body';
  return (
    <View accessible className="gap-1 px-3 py-2">
      <View className="flex-row justify-between">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {isDifferent && <InlineStatus icon="not-equal-variant" tone="warning" label={t('conflict.different')} />}
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Text
            variant={variant}
            color={isDifferent ? 'brand' : 'ink'}
            className={clsx('grow', isDifferent && 'rounded-xl bg-brand-tint p-3')}
          >
            {mine}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant={variant} className={clsx('grow', isDifferent && 'rounded-xl bg-panel p-3')}>
            {theirs}
          </Text>
        </View>
      </View>
    </View>
  );
}
