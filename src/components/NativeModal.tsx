import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { DoubleTapOverlay } from './DoubleTap';
import { usePauseAlerts } from './ToastLayout';

/**
 * iOS refuses to present a modal while another is still being dismissed, and React Native does not try again.
 * An unmounted Modal gets no onDismiss, so the next one waits for a few frames.
 */
export const IOS_PRESENTATION_DELAY_MS = 100;

interface NativeModalProps {
  title: string;
  isTransparent?: boolean;
  /** Called by Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge Modal that is open while it is rendered, and can replace another in the same render. */
export function NativeModal({ title, isTransparent = false, onClose, children }: NativeModalProps): ReactNode {
  const [isVisible, setIsVisible] = useState(Platform.OS !== 'ios');
  usePauseAlerts();

  useEffect(() => {
    if (isVisible) return undefined;
    const timer = setTimeout(() => setIsVisible(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
      <DoubleTapOverlay />
    </Modal>
  );
}
