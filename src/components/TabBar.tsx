import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { colors } from '@/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View className="bg-white">
      <View
        role="tablist"
        className="-mx-px flex-row rounded-t-3xl border border-b-0 border-border bg-white px-2 pt-2"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const isActive = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(route.name)}
              className="min-h-touch flex-1 items-center gap-0.5 active:opacity-70"
            >
              <View
                className={clsx(
                  'h-8 w-14 items-center justify-center rounded-full',
                  isActive ? 'bg-highlight' : 'bg-white',
                )}
              >
                {tabBarIcon?.({ focused: isActive, color: isActive ? colors.action : colors.secondary, size: 24 })}
                {tabBarBadge !== undefined && (
                  <View className="absolute -right-1 -top-1 min-w-[22px] items-center rounded-full border-2 border-white bg-brand px-1 py-px">
                    <Text variant="captionStrong" color="white" allowFontScaling={false}>
                      {tabBarBadge}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant={isActive ? 'captionStrong' : 'caption'} color={isActive ? 'ink' : 'secondary'}>
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
