import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

/** A stop's number in a circle, or a range of numbers in a pill. */
export function StopMark({ text, isFilled }: { text: string; isFilled: boolean }): ReactNode {
  return (
    <View
      className={`h-6 min-w-6 items-center justify-center rounded-full border border-action px-1 ${isFilled ? 'bg-action' : 'bg-white'}`}
    >
      <Text variant="captionStrong" color={isFilled ? 'white' : 'ink'} allowFontScaling={false} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}
