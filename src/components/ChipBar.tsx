import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A row of chips from which one is chosen. It scrolls sideways, from edge to edge of the screen. */
export function ChipBar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
