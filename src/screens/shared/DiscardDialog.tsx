import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';

interface DiscardDialogProps {
  onDiscard: () => unknown;
  onKeep: () => void;
}

/** Asks before typed text is lost. */
export function DiscardDialog({ onDiscard, onKeep }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="trash-can-outline"
      tone="danger"
      title={t('common.discardDraftQuestion')}
      closeLabel={t('common.keepEditing')}
      confirmation={{ label: t('common.discard'), onPress: onDiscard }}
      onClose={onKeep}
    />
  );
}
