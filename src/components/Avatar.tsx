import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A Chinese name has no spaces, so its initial is the family name. */
function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((part) => [...part][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-brand-tint"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'heading' : 'bodyStrong'} color="brand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
