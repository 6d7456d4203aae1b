import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatNumber, formatWeight } from '@/format/numberText';
import { formatClassName } from '@/format/sizeText';
import type { SizeGroup } from '@/types/api';

/** One line for each size class, with its weight at the right. */
export function SizeGroupList({ groups }: { groups: readonly SizeGroup[] }): ReactNode {
  if (groups.length === 0) return null;
  return (
    <View className="gap-1 py-1">
      {groups.map((group) => (
        <View accessible key={group.sizeClassId} className="flex-row justify-between gap-3">
          <Text variant="labelStrong" className="shrink">
            {`${formatClassName(group)} × ${formatNumber(group.head)}`}
          </Text>
          <Text variant="label" color="secondary">
            {formatWeight(group.weightKg)}
          </Text>
        </View>
      ))}
    </View>
  );
}
