import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface ValuePanelProps {
  label: string;
  /** Marks the side of a comparison that departs from the other. */
  isSuspect?: boolean;
  className?: string;
  /** The value, as text. */
  children: ReactNode;
}

export function ValuePanel({ label, isSuspect = false, className, children }: ValuePanelProps): ReactNode {
  return (
    <View accessible className={clsx('gap-0.5 rounded-xl p-3', isSuspect ? 'bg-danger-tint' : 'bg-mist', className)}>
      <Text variant="captionStrong" color={isSuspect ? 'danger' : 'secondary'}>
        {label}
      </Text>
      <Text variant="title">{children}</Text>
    </View>
  );
}
