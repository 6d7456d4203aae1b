import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog, type DialogProps } from '@/components/Dialog';
import { ReasonField } from '@/components/fields/ReasonField';
import { ErrorHint } from '@/components/Hint';
import { reasonSchema } from '@/domain/fieldSchemas';

import { DiscardDialog } from './DiscardDialog';
import { useDraftForm } from './useDraftForm';

const schema = z.object({ reason: reasonSchema });

interface ReasonDialogProps extends Omit<DialogProps, 'confirmation'> {
  /** From buildDraftKey, with what the reason is for. */
  draftKey: string;
  suggestions: string[];
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
}

export function ReasonDialog({
  draftKey,
  suggestions,
  confirmLabel,
  onConfirm,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactNode {
  const { t } = useTranslation();
  const { form, failureText, submitForm, discardDraft } = useDraftForm({
    draftKey,
    schema,
    defaultValues: { reason: '' },
    restoration: 'whole',
    onSave: ({ reason }) => onConfirm(reason).then(dialogProps.onClose),
  });
  const [isDiscarding, setIsDiscarding] = useState(false);

  const discardAndClose = (): Promise<void> => discardDraft().then(dialogProps.onClose);

  function requestClose(): void {
    const reason = form.getValues('reason').trim();
    const hasTypedText = reason !== '' && !suggestions.includes(reason);
    if (hasTypedText) setIsDiscarding(true);
    else void discardAndClose();
  }

  if (isDiscarding) return <DiscardDialog onDiscard={discardAndClose} onKeep={() => setIsDiscarding(false)} />;
  return (
    <Dialog {...dialogProps} confirmation={{ label: confirmLabel, onPress: submitForm }} onClose={requestClose}>
      <ReasonField control={form.control} name="reason" label={t('common.reason')} suggestions={suggestions} />
      {children}
      <ErrorHint text={failureText} />
    </Dialog>
  );
}
