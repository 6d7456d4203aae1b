import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { type FieldName, type FieldValues, formatField, isSameField } from '@/format/fieldText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { useUser } from '@/services/ServicesContext';
import type { Person } from '@/types/api';
import type { TargetComparison } from '@/writes/conflict';

interface ComparisonCardProps {
  comparison: TargetComparison;
  /** The last change on the server. */
  theirChange?: { by: Person; at: string };
}

/** The user's values beside the server's, with the earlier value of each field. The differing fields come first. */
export function ComparisonCard({ comparison, theirChange }: ComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { items, fields, mine, theirs } = comparison;
  const isDifferent = (field: FieldName): boolean => field in mine && !isSameField(field, mine, theirs);
  const lastItem = items.at(-1);
  const ownChange = lastItem && { by: user, at: lastItem.createdAt };
  const columns = [
    { title: t('conflict.yours'), icon: 'cellphone', tone: 'brand', change: ownChange },
    { title: t('conflict.server'), icon: 'cloud-outline', tone: 'neutral', change: theirChange },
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
                {change && joinDetails(change.by.name, formatTime(change.at, now))}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {[...fields.filter(isDifferent), ...fields.filter((field) => !isDifferent(field))].map((field) => (
        <ComparisonRow key={field} field={field} comparison={comparison} isDifferent={isDifferent(field)} />
      ))}
    </RowCard>
  );
}

interface ComparisonRowProps {
  field: FieldName;
  comparison: TargetComparison;
  isDifferent: boolean;
}

function ComparisonRow({ field, comparison: { earlier, mine, theirs }, isDifferent }: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isMine = field in mine;
  const earlierText = earlier && field !== 'photoId' ? formatField(field, earlier, now) : undefined;

  function formatValue(values: FieldValues): string {
    if (field !== 'photoId') return formatField(field, values, now) ?? t('history.noValue');
    return t(earlier && isSameField(field, earlier, values) ? 'conflict.unchanged' : 'drafts.newPhoto');
  }

  return (
    <View accessible className="gap-1 px-3 py-2">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="captionStrong" color="secondary">
          {t(`terms.field.${field}`)}
        </Text>
        {isDifferent && <InlineStatus icon="not-equal-variant" tone="warning" label={t('conflict.different')} />}
      </View>
      <View className="flex-row gap-2">
        <View className={clsx('flex-1 justify-center rounded-xl p-3', isMine ? 'bg-brand-tint' : 'bg-mist')}>
          <Text variant={isMine ? 'bodyStrong' : 'label'} color={isMine ? 'brand' : 'secondary'}>
            {isMine ? formatValue(mine) : t('conflict.unchanged')}
          </Text>
        </View>
        <View className="flex-1 justify-center rounded-xl bg-panel p-3">
          <Text variant="bodyStrong">{formatValue(theirs)}</Text>
        </View>
      </View>
      {earlierText !== undefined && (
        <Text variant="caption" color="secondary">
          {t('conflict.earlierValue', { value: earlierText })}
        </Text>
      )}
    </View>
  );
}
