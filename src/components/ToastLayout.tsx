import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactNode, use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';

/** Clears the tab bar. */
const MIN_BOTTOM_OFFSET = 84;
const PANEL_MARGIN = 8;

/** What an open modal or a bottom panel requires of the toasts. */
interface ToastConstraint {
  isModal?: boolean;
  bottomOffset?: number;
}

/** Returns the function that removes constraint. */
type AddConstraint = (constraint: ToastConstraint) => () => void;

const AddConstraintContext = createContext<AddConstraint | undefined>(undefined);
const ConstraintsContext = createContext<ToastConstraint[]>([]);

export function ToastLayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const [constraints, setConstraints] = useState<ToastConstraint[]>([]);
  const addConstraint = useCallback<AddConstraint>((constraint) => {
    setConstraints((current) => [...current, constraint]);
    return () => setConstraints((current) => current.filter((other) => other !== constraint));
  }, []);

  return (
    <AddConstraintContext value={addConstraint}>
      <ConstraintsContext value={constraints}>{children}</ConstraintsContext>
    </AddConstraintContext>
  );
}

export function useToastLayout(): { bottomOffset: number; isModalOpen: boolean } {
  const constraints = use(ConstraintsContext);
  return {
    bottomOffset: Math.max(MIN_BOTTOM_OFFSET, ...constraints.map(({ bottomOffset = 0 }) => bottomOffset)),
    isModalOpen: constraints.some(({ isModal }) => isModal),
  };
}

/** For a modal, which covers the toasts: no alert expires while the caller is mounted. */
export function usePauseAlerts(): void {
  const addConstraint = use(AddConstraintContext);
  useEffect(() => addConstraint?.({ isModal: true }), [addConstraint]);
}

/** A view at the bottom of a screen that holds its main controls. Toasts stay above it while the screen is in focus. */
export function BottomPanel({ onLayout, ...props }: ViewProps): ReactNode {
  const addConstraint = use(AddConstraintContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);
  const bottomOffset = height + (hasTabBar ? MIN_BOTTOM_OFFSET : PANEL_MARGIN);

  useEffect(
    () => (isFocused ? addConstraint?.({ bottomOffset }) : undefined),
    [addConstraint, bottomOffset, isFocused],
  );

  return (
    <View
      {...props}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    />
  );
}

/** Unlike useIsFocused, it also works outside a navigator, as on the sign-in screen. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeListeners = (['focus', 'blur'] as const).map((event) => navigation?.addListener(event, listener));
      return () => removeListeners.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
