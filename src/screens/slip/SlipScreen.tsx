import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { ErrorHint, Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { splitIntoBatches } from '@/domain/batches';
import { canRecordEvidence } from '@/domain/caseAccess';
import { listMissingRequirements } from '@/domain/collectRequirements';
import type { Signature } from '@/domain/signature';
import { formatCaseNo } from '@/format/caseText';
import {
  formatSignatureCaption,
  formatSignatureTitle,
  formatTagCount,
  formatTagList,
  getSignatureWarning,
  listAppendedTagNos,
  listSlipSections,
} from '@/format/slipContent';
import { PhotoImage } from '@/screens/photos/PhotoImage';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { FactList } from './FactList';
import { SignatureModal } from './SignatureModal';
import { useSignature } from './useSignature';
import { useSlip } from './useSlip';

/** A phone lays one text out as a whole, which is slow for thousands of tags. */
const TAGS_PER_TEXT = 100;

export function SlipScreen({ route }: ScreenProps<'Slip'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('slip.title')}>
      {(record) => <SlipPreview record={record} />}
    </CaseLoader>
  );
}

function SlipPreview({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const canSign = canRecordEvidence(useUser(), record);
  const signature = useSignature(record);
  const { saveSignature, printSlip, shareSlip } = useSlip(record, signature);
  const { attemptAction, failureText } = useAttempt();
  const [isSigning, setIsSigning] = useState(false);

  return (
    <Screen
      header={<Header title={t('slip.title')} subtitle={formatCaseNo(record)} />}
      footer={
        <>
          <ErrorHint text={failureText && t('slip.failed')} />
          <View className="flex-row gap-2">
            <Button
              variant="outline"
              icon="printer-outline"
              label={t('slip.print')}
              onPress={() => attemptAction(printSlip)}
              className="flex-1"
            />
            <Button
              icon="share-variant-outline"
              label={t('slip.share')}
              onPress={() => attemptAction(shareSlip)}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <SignatureSection
        title={formatSignatureTitle(record)}
        signature={signature}
        onSign={canSign ? () => setIsSigning(true) : undefined}
      />
      {canSign && listMissingRequirements(record).includes('ear_tags') && (
        <Hint icon="alert-outline" color="warning" text={t('slip.tagsMissing')} />
      )}
      {listSlipSections(record, signature).map(({ title, facts }) => (
        <Section key={title} title={title}>
          <FactList facts={facts} />
        </Section>
      ))}
      <AppendedTags tagNos={listAppendedTagNos(record, signature)} />
      {isSigning && <SignatureModal record={record} onSave={saveSignature} onClose={() => setIsSigning(false)} />}
    </Screen>
  );
}

interface SignatureSectionProps {
  title: string;
  signature?: Signature;
  /** Absent for a user who cannot take a signature. */
  onSign?: () => void;
}

function SignatureSection({ title, signature, onSign }: SignatureSectionProps): ReactNode {
  const { t } = useTranslation();
  const warning = getSignatureWarning(signature);
  const signLabel = t(signature ? 'slip.signAgain' : 'slip.sign');

  if (warning) {
    return (
      <Notice tone="warning" icon="alert-outline" title={warning.title} message={warning.message}>
        {warning.signedFacts.length > 0 && <FactList facts={warning.signedFacts} />}
        {onSign && <Button isCompact variant="outline" icon="draw" label={signLabel} onPress={onSign} />}
      </Notice>
    );
  }
  return (
    <Section
      title={title}
      accessory={onSign && <Button isCompact variant="tint" icon="draw" label={signLabel} onPress={onSign} />}
    >
      {signature ? (
        <>
          <Card className="h-28">
            <PhotoImage key={signature.photo.id} photo={signature.photo} size="original" />
          </Card>
          <Text variant="caption" color="secondary">
            {formatSignatureCaption(signature)}
          </Text>
        </>
      ) : (
        <Hint text={t('slip.unsigned')} />
      )}
    </Section>
  );
}

function AppendedTags({ tagNos }: { tagNos: string[] }): ReactNode {
  if (tagNos.length === 0) return null;
  return (
    <Section title={formatTagCount(tagNos.length)}>
      <Card className="p-3">
        {splitIntoBatches(tagNos, TAGS_PER_TEXT).map((batch) => (
          <Text key={batch[0]} variant="caption">
            {formatTagList(batch)}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
