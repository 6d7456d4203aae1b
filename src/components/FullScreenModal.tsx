import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { NativeModal } from './NativeModal';

interface FullScreenModalProps {
  title: string;
  /** Also called by Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen while it is rendered, and leaves the form under it untouched. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactNode {
  return (
    <NativeModal title={title} onClose={onClose}>
      {/* The modal also covers the tab bar, so a Screen inside it must keep clear of the home bar itself. */}
      <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
    </NativeModal>
  );
}
