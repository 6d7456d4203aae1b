import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../useIsNarrow';

/** Two fields side by side, or one above the other on a narrow phone or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const isSideBySide = !useIsNarrow();
  return (
    <View className={isSideBySide ? 'flex-row gap-3' : 'gap-3'}>
      {Children.map(children, (field) => (
        <View className={isSideBySide ? 'flex-1' : undefined}>{field}</View>
      ))}
    </View>
  );
}
