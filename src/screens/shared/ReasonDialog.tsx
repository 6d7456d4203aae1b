import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog, type DialogProps } from '@/components/Dialog';
import { ReasonField } from '@/components/fields/ReasonField';
import { ErrorHint } from '@/components/Hint';
import { reasonSchema } from '@/domain/fieldSchemas';

import { DiscardDialog } from './DiscardDialog';
import { useAttempt } from './useAttempt';

const schema = z.object({ reason: reasonSchema });

interface ReasonDialogProps extends Omit<DialogProps, 'confirmation'> {
  suggestions: string[];
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<void>;
}

export function ReasonDialog({
  suggestions,
  confirmLabel,
  onConfirm,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactNode {
  const { t } = useTranslation();
  const { attemptAction, failureText } = useAttempt();
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const submitReason = handleSubmit(({ reason }) => attemptAction(() => onConfirm(reason).then(dialogProps.onClose)));

  function requestClose(): void {
    const reason = getValues('reason').trim();
    const hasTypedText = reason !== '' && !suggestions.includes(reason);
    if (hasTypedText) setIsDiscarding(true);
    else dialogProps.onClose();
  }

  if (isDiscarding) return <DiscardDialog onDiscard={dialogProps.onClose} onKeep={() => setIsDiscarding(false)} />;
  return (
    <Dialog {...dialogProps} confirmation={{ label: confirmLabel, onPress: submitReason }} onClose={requestClose}>
      <ReasonField control={control} name="reason" label={t('common.reason')} suggestions={suggestions} />
      {children}
      <ErrorHint text={failureText} />
    </Dialog>
  );
}
