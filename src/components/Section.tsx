import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, subtitle, accessory, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <View className="shrink">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}
