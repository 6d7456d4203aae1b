import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface Bar {
  label: string;
  value: number;
  /** The value with its unit. */
  text: string;
}

/** Two values on one scale: the one that was expected in slate, above the one that departs from it in red. */
export function ComparisonBars({ expected, actual }: { expected: Bar; actual: Bar }): ReactNode {
  const maxValue = Math.max(expected.value, actual.value) || 1;
  return (
    <View className="gap-2">
      {[expected, actual].map((bar) => (
        <View accessible key={bar.label} className="gap-1">
          <View className="flex-row items-baseline justify-between gap-2">
            <Text variant="label" className="shrink">
              {bar.label}
            </Text>
            <Text variant="bodyStrong" color={bar === actual ? 'danger' : 'ink'}>
              {bar.text}
            </Text>
          </View>
          <View
            className={clsx('h-2.5 min-w-1 rounded-full', bar === actual ? 'bg-danger' : 'bg-slate')}
            style={{ width: `${(bar.value / maxValue) * 100}%` }}
          />
        </View>
      ))}
    </View>
  );
}
