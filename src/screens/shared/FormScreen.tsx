import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatDayAndTime } from '@/format/timeText';

import { DiscardDialog } from './DiscardDialog';
import type { DraftOffer } from './useDraftForm';
import { useDraftText } from './useDraftText';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  draftForm: {
    hasDraft: boolean;
    offer?: DraftOffer;
    failureText?: string;
    submitForm: () => unknown;
    discardDraft: () => Promise<unknown>;
  };
  children: ReactNode;
}

/** The frame of a form that keeps a draft: its header, its save button and the way to start over. */
export function FormScreen({ title, subtitle, saveLabel, draftForm, children }: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { hasDraft, offer, failureText, submitForm, discardDraft } = draftForm;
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
      {offer && <DraftOfferDialog offer={offer} onDiscard={discardDraft} />}
      {isDiscarding && <DiscardDialog onDiscard={confirmDiscard} onKeep={() => setIsDiscarding(false)} />}
    </Screen>
  );
}

/** Closing it leaves the form, and keeps the draft. */
function DraftOfferDialog({ offer, onDiscard }: { offer: DraftOffer; onDiscard: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const listLines = useDraftText();
  return (
    <Dialog
      icon="pencil-outline"
      tone="info"
      title={t('drafts.offerQuestion')}
      message={offer.savedAt && t('drafts.typedAt', { time: formatDayAndTime(offer.savedAt, now) })}
      closeLabel={t('common.back')}
      confirmation={{ label: t('drafts.continue'), onPress: offer.accept }}
      onClose={navigation.goBack}
    >
      <View className="gap-1 rounded-2xl bg-mist p-3">
        {listLines(offer.changes, offer.currentValues).map((line) => (
          <Text key={line} variant="label">
            {line}
          </Text>
        ))}
      </View>
      <Button
        isCompact
        variant="dangerTint"
        icon="trash-can-outline"
        label={t('common.discardDraft')}
        onPress={onDiscard}
      />
    </Dialog>
  );
}
