import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

const MAX_SEGMENT_COUNT = 6;

/** required is undefined where any number of tags will do. */
export function TagProgress({ count, required }: { count: number; required?: number }): ReactNode {
  const { t } = useTranslation();
  const segmentCount = Math.min(required ?? 0, MAX_SEGMENT_COUNT);
  const filledCount = required ? Math.floor((count / required) * segmentCount) : 0;
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text aria-live="polite" variant="heading" className="shrink">
        {required === undefined ? count : t('earTags.progress', { count, required })}
        <Text color="secondary">{` ${t('earTags.progressUnit')}`}</Text>
      </Text>
      <View className="w-1/5 flex-row gap-1">
        {Array.from({ length: segmentCount }, (_, index) => (
          <View
            key={index}
            className={`h-2 flex-1 rounded-full ${index < filledCount ? 'bg-brand' : 'bg-input-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
