import { clsx } from 'clsx';
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useReducer, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '@/device/DeviceContext';
import { floatingShadow } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useToastLayout } from './ToastLayout';
import { isAlert, listVisibleToasts, type QueuedToast, reduceToasts, type Toast, type ToastEvent } from './toastQueue';
import { useIsNarrow } from './useIsNarrow';

const SHORT_DURATION_MS = 2_500;
export const LONG_DURATION_MS = 8_000;
const ENTERING_DURATION_MS = 150;

let dispatchToStack: ((event: ToastEvent) => void) | undefined;
let lastToastId = 0;

export function showToast(toast: Toast): void {
  dispatchToStack?.({ type: 'show', toast: { ...toast, id: ++lastToastId } });
  AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
}

/** Removes the alerts with subjectId, or all of them, including those still queued. */
export function dismissAlerts(subjectId?: string): void {
  dispatchToStack?.({ type: 'dismissAlerts', subjectId });
}

/** Shows the toasts above the focused screen's bottom panel and the keyboard. The app renders it once, over its screens. */
export function ToastStack(): ReactNode {
  const { system } = useDevice();
  const insets = useSafeAreaInsets();
  const { bottomOffset, isModalOpen } = useToastLayout();
  const isInForeground = useSyncExternalStore(system.addListener, system.isInForeground);
  const [toasts, dispatch] = useReducer(reduceToasts, []);
  const dismissToast = useCallback((id: number) => dispatch({ type: 'dismiss', id }), []);

  // A layout effect runs before the screens' effects, which can show a toast.
  useLayoutEffect(() => {
    dispatchToStack = dispatch;
    return () => (dispatchToStack = undefined);
  }, []);

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: 0, right: 0, bottom: insets.bottom + bottomOffset, gap: 8 }}
    >
      {listVisibleToasts(toasts).map((toast) => (
        <Animated.View key={toast.id} pointerEvents="box-none" entering={ZoomIn.duration(ENTERING_DURATION_MS)}>
          <ToastPill
            toast={toast}
            isPaused={isAlert(toast) && (isModalOpen || !isInForeground)}
            onDismiss={dismissToast}
          />
        </Animated.View>
      ))}
    </KeyboardStickyView>
  );
}

interface ToastPillProps {
  toast: QueuedToast;
  /** While the user cannot see the toast. Its duration starts again afterwards. */
  isPaused: boolean;
  onDismiss: (id: number) => void;
}

function ToastPill({ toast, isPaused, onDismiss }: ToastPillProps): ReactNode {
  const { id, title, message, icon = 'check', action } = toast;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const durationMs = action || message ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    if (isPaused) return undefined;
    const timer = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, id, isPaused, onDismiss]);

  function handlePress(): void {
    onDismiss(id);
    action?.onPress();
  }

  return (
    <View
      style={floatingShadow}
      className="mx-4 flex-row items-center rounded-[30px] border border-white bg-slate pr-1.5"
    >
      <Pressable
        role="alert"
        onPress={handlePress}
        className="min-h-[60px] flex-1 flex-row items-center gap-2 py-2 pl-2.5 active:opacity-70"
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
            <Text variant="caption" color="secondary-on-slate" numberOfLines={3}>
              {message}
            </Text>
          )}
        </View>
        {action && !isNarrow && (
          <Text variant="labelStrong" color="highlight">
            {action.label}
          </Text>
        )}
      </Pressable>
      {action && (
        <IconButton
          icon="close"
          color="white"
          background="slate"
          accessibilityLabel={t('common.dismiss')}
          onPress={() => onDismiss(id)}
        />
      )}
    </View>
  );
}
