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

/** The part of the card's width that its totals share equally. A long total can take the rest. */
const SHARED_WIDTH_PERCENT = 84;

/** A total is never narrower than its text: one that does not fit beside the others moves to a second row. */
export function TotalsCard({ totals }: { totals: Total[] }): ReactNode {
  return (
    <View className="overflow-hidden rounded-2xl bg-slate py-1.5">
      <View className="flex-row flex-wrap gap-px bg-slate-divider">
        {totals.map(({ icon, label, value, unit }) => (
          <View
            accessible
            key={label}
            className="max-w-full grow items-center gap-1 bg-slate p-1.5"
            style={{ minWidth: `${SHARED_WIDTH_PERCENT / totals.length}%` }}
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
    </View>
  );
}
