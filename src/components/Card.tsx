import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  className?: string;
  children: ReactNode;
}

export function Card({ className, children }: CardProps): ReactNode {
  return (
    <View className={clsx('overflow-hidden rounded-2xl border border-border bg-white', className)}>{children}</View>
  );
}

/** A card of rows with a line between each two. */
export function RowCard({ className, children }: CardProps): ReactNode {
  return (
    <Card className={className}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as { key?: string }).key ?? index} className={clsx(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
