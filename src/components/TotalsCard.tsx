import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Total {
  icon: IconName;
  label: string;
  value: string;
  unit?: string;
}

export function TotalsCard({ totals }: { totals: Total[] }): ReactNode {
  return (
    <View className="flex-row rounded-2xl bg-slate py-3">
      {totals.map(({ icon, label, value, unit }, index) => (
        <View
          accessible
          key={label}
          className={clsx('flex-1 items-center gap-1 px-1', index > 0 && 'border-l border-slate-divider')}
        >
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name={icon} size={15} color="secondary-on-slate" />
            <Text variant="caption" color="secondary-on-slate" className="shrink">
              {label}
            </Text>
          </View>
          <Text variant="heading" color="white" className="text-center">
            {value}
            {unit !== undefined && <Text variant="label" color="secondary-on-slate">{` ${unit}`}</Text>}
          </Text>
        </View>
      ))}
    </View>
  );
}
