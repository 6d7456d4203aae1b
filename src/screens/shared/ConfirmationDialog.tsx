import type { ReactNode } from 'react';

import { Dialog, type DialogProps } from '@/components/Dialog';
import { ErrorHint } from '@/components/Hint';

import { useAttempt } from './useAttempt';

interface ConfirmationDialogProps extends Omit<DialogProps, 'confirmation'> {
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
}

export function ConfirmationDialog({
  confirmLabel,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmationDialogProps): ReactNode {
  const { attemptAction, failureText } = useAttempt();
  const confirmAction = (): Promise<boolean> => attemptAction(() => onConfirm().then(dialogProps.onClose));
  return (
    <Dialog {...dialogProps} confirmation={{ label: confirmLabel, onPress: confirmAction }}>
      {children}
      <ErrorHint text={failureText} />
    </Dialog>
  );
}
