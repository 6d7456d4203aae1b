import { createContext, type ReactNode, use, useCallback, useEffect, useRef, useState } from 'react';
import { Dimensions, type LayoutRectangle, View } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** How far the second half of a double tap can land from the first. It is less than the pitch of two touch targets. */
const DOUBLE_TAP_SLOP = 32;

export interface TapPosition {
  x: number;
  y: number;
}

interface Tap {
  /** Without it, as for a tap inside a WebView, the whole window is blocked. */
  position?: TapPosition;
  /** A repeatable tap blocks nothing. */
  isRepeatable?: boolean;
}

/** Returns false for the second half of a double tap. Otherwise blocks the area around tap until the timeout. */
type AcceptTap = (tap: Tap) => boolean;

const AcceptTapContext = createContext<AcceptTap>(() => true);
const BlockedAreaContext = createContext<LayoutRectangle | undefined>(undefined);

function buildBlockedArea(position?: TapPosition): LayoutRectangle {
  if (!position) return { x: 0, y: 0, ...Dimensions.get('window') };
  const size = 2 * DOUBLE_TAP_SLOP;
  return { x: position.x - DOUBLE_TAP_SLOP, y: position.y - DOUBLE_TAP_SLOP, width: size, height: size };
}

function isInArea({ x, y }: TapPosition, area: LayoutRectangle): boolean {
  return x >= area.x && x < area.x + area.width && y >= area.y && y < area.y + area.height;
}

function isSecondHalf(tap: Tap, firstTap: Tap): boolean {
  if (!firstTap.position) return true;
  return tap.position !== undefined && isInArea(tap.position, buildBlockedArea(firstTap.position));
}

/**
 * Discards the second half of a double tap, which would otherwise reach whatever the first half put under the finger:
 * the next screen, a dialog, the screen under a dialog, or a control that moved.
 */
export function DoubleTapProvider({ children }: { children: ReactNode }): ReactNode {
  const [blockedArea, setBlockedArea] = useState<LayoutRectangle>();
  // A phone hit-tests on its UI thread, so a second tap can reach a control before the overlay is mounted.
  const firstTapRef = useRef<Tap>(undefined);

  const acceptTap = useCallback<AcceptTap>((tap) => {
    if (firstTapRef.current && isSecondHalf(tap, firstTapRef.current)) return false;
    if (tap.isRepeatable) return true;
    firstTapRef.current = tap;
    setBlockedArea(buildBlockedArea(tap.position));
    return true;
  }, []);

  // The timer starts after the commit, so a slow render of the next screen does not use up the timeout.
  useEffect(() => {
    if (!blockedArea) return undefined;
    const timer = setTimeout(() => {
      firstTapRef.current = undefined;
      setBlockedArea(undefined);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedArea]);

  return (
    <AcceptTapContext value={acceptTap}>
      <BlockedAreaContext value={blockedArea}>
        {children}
        <DoubleTapOverlay />
      </BlockedAreaContext>
    </AcceptTapContext>
  );
}

export function useAcceptTap(): AcceptTap {
  return use(AcceptTapContext);
}

/**
 * Takes the touches in the blocked area, which also protects native views such as text fields and maps.
 * A Modal is a window of its own, so it renders one too.
 */
export function DoubleTapOverlay(): ReactNode {
  const area = use(BlockedAreaContext);
  if (!area) return null;
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View
        testID="double-tap-overlay"
        collapsable={false}
        className="absolute"
        style={{ left: area.x, top: area.y, width: area.width, height: area.height }}
      />
    </View>
  );
}
