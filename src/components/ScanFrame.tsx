import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

/** A shadow wide enough to dim all of the preview outside the frame. */
const scrimShadow = { boxShadow: `0 0 0 1000px ${colors.scrim}` };

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

/** Corner brackets and a hint, drawn over a camera preview. The frame takes the height that is left for it. */
export function ScanFrame({ hint }: { hint: string }): ReactNode {
  // A small phone has room for the frame only.
  const isNarrow = useIsNarrow();
  return (
    <View pointerEvents="none" className="flex-1 items-center justify-center gap-3 overflow-hidden px-4 pb-9 pt-1">
      <View className="max-h-60 w-60 flex-1 rounded-2xl" style={scrimShadow}>
        {CORNER_CLASSES.map((cornerClass) => (
          <View key={cornerClass} className={`absolute size-9 border-white ${cornerClass}`} />
        ))}
      </View>
      {!isNarrow && (
        <View className="rounded-3xl bg-action px-4 py-2">
          <Text variant="label" color="white" className="text-center">
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}
