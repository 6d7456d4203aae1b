import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * Ignores touches just after it appears or its screen gains focus. Every main action is at the same position,
 * so the second half of a gloved double tap would otherwise press the next one.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const navigation = use(NavigationContext);
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => navigation?.addListener('focus', () => setIsEnabled(false)), [navigation]);

  useEffect(() => {
    if (isEnabled) return undefined;
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  return (
    <View pointerEvents={isEnabled ? 'auto' : 'none'} className="gap-2">
      {children}
    </View>
  );
}
