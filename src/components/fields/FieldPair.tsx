import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

/** Two fields side by side, or one above the other on a narrow phone or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View className={isSideBySide ? 'flex-row gap-3' : 'gap-3'}>
      {Children.map(children, (field) => (
        <View className={isSideBySide ? 'flex-1' : undefined}>{field}</View>
      ))}
    </View>
  );
}
