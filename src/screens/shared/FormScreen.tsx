import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';

import { DiscardDialog } from './DiscardDialog';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  draftForm: {
    hasDraft: boolean;
    failureText?: string;
    submitForm: () => unknown;
    discardDraft: () => Promise<unknown>;
  };
  children: ReactNode;
}

/** The frame of a form that keeps a draft: its header, its save button and the way to start over. */
export function FormScreen({ title, subtitle, saveLabel, draftForm, children }: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { hasDraft, failureText, submitForm, discardDraft } = draftForm;
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function confirmDiscard(): Promise<void> {
    await discardDraft();
    setIsDiscarding(false);
  }

  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t('common.discardDraft')}
      onPress={() => setIsDiscarding(true)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={[subtitle, hasDraft && t('common.draftSaved')].filter(Boolean).join('\n') || undefined}
          action={hasDraft && discardButton}
        />
      }
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button label={saveLabel} onPress={submitForm} />
        </>
      }
    >
      {children}
      {isDiscarding && <DiscardDialog onDiscard={confirmDiscard} onKeep={() => setIsDiscarding(false)} />}
    </Screen>
  );
}
