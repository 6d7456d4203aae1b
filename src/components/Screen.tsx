import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { createContext, type ReactElement, type ReactNode, use, useRef, useState } from 'react';
import { type RefreshControlProps, View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomPanel } from './ToastLayout';

/** Room for a field's error message above the keyboard, and for its label below the header. */
const FIELD_MARGIN = 48;

/** The banner that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Scrolls a view of the screen's content into sight. */
export const ScrollToViewContext = createContext<((view: ViewInstance) => void) | undefined>(undefined);

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list or a map. */
  isScrollable?: boolean;
  hasBanner?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasBanner = true,
  refreshControl,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToView(view: ViewInstance): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, top) => scrollRef.current?.scrollTo({ y: top - FIELD_MARGIN }));
  }

  return (
    <View className="flex-1 bg-white" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      {header}
      {hasBanner && banner}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
          bottomOffset={footerHeight + FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View ref={contentRef} className="grow gap-3 px-4 pb-4 pt-1">
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <BottomPanel
            className={clsx('gap-2 bg-white px-4 py-3', !hasTabBar && 'border-t border-border')}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </BottomPanel>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
