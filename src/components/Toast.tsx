import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { floatingShadow } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

const NOTICE_DURATION_MS = 2_500;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar, or a footer with one button. */
const MIN_BOTTOM_OFFSET = 84;
const FOOTER_MARGIN = 7;

const SetBottomOffsetContext = createContext<((offset: number) => void) | undefined>(undefined);

/** ToastMessage reads its own offset only when a toast appears. A margin also moves one that is showing. */
const BottomMarginContext = createContext(0);

interface Toast {
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function showToast(toast: Toast): void {
  const visibilityTime = toast.action || toast.message ? ACTION_DURATION_MS : NOTICE_DURATION_MS;
  ToastMessage.show({ type: 'pill', props: toast, visibilityTime });
  AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
}

function ToastPill({ title, message, icon = 'check', action }: Toast): ReactNode {
  const isNarrow = useIsNarrow();
  const marginBottom = use(BottomMarginContext);

  function handlePress(): void {
    ToastMessage.hide();
    action?.onPress();
  }

  return (
    <Pressable
      role="alert"
      onPress={handlePress}
      style={[floatingShadow, { marginBottom }]}
      className="mx-4 min-h-[60px] flex-row items-center gap-2 self-stretch rounded-[30px] bg-slate py-2 pl-2.5 pr-4"
    >
      {!isNarrow && (
        <View className="size-10 items-center justify-center rounded-full bg-highlight">
          <Icon name={icon} size={22} color="action" />
        </View>
      )}
      <View className={clsx('flex-1', isNarrow && 'pl-2')}>
        <Text variant="labelStrong" color="white">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="secondary-on-slate">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Text variant="labelStrong" color="white">
          {action.label}
        </Text>
      )}
    </Pressable>
  );
}

const config: ToastConfig = { pill: ({ props, isVisible }) => isVisible && <ToastPill {...(props as Toast)} /> };

/** Shows toasts over children. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [bottomOffset, setBottomOffset] = useState(MIN_BOTTOM_OFFSET);
  return (
    <SetBottomOffsetContext value={setBottomOffset}>
      {children}
      <BottomMarginContext value={insets.bottom + bottomOffset}>
        <ToastMessage config={config} position="bottom" bottomOffset={0} />
      </BottomMarginContext>
    </SetBottomOffsetContext>
  );
}

/** Keeps toasts above a screen's footer while the screen is in focus. A toast can outlast the screen that showed it. */
export function useToastAboveFooter(footerHeight: number, hasTabBar: boolean): void {
  const setBottomOffset = use(SetBottomOffsetContext);
  const navigation = use(NavigationContext);
  const offset = hasTabBar
    ? MIN_BOTTOM_OFFSET + footerHeight
    : Math.max(MIN_BOTTOM_OFFSET, footerHeight + FOOTER_MARGIN);

  useEffect(() => {
    const applyOffset = (): void => setBottomOffset?.(offset);
    if (!navigation || navigation.isFocused()) applyOffset();
    return navigation?.addListener('focus', applyOffset);
  }, [navigation, offset, setBottomOffset]);
}
