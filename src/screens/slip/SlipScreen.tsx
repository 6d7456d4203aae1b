import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { ErrorHint, Hint } from '@/components/Hint';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { canRecordEvidence } from '@/domain/caseAccess';
import { formatCaseNo } from '@/format/caseText';
import { findSignature, listSlipSections } from '@/format/slipContent';
import { PhotoImage } from '@/screens/photos/PhotoImage';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { SignatureModal } from './SignatureModal';
import { useSlip } from './useSlip';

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
  const { saveSignature, printSlip, shareSlip } = useSlip(record);
  const { attemptAction, failureText } = useAttempt();
  const [isSigning, setIsSigning] = useState(false);
  const signature = findSignature(record);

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
      <Section
        title={t('slip.signature')}
        accessory={
          canSign && (
            <Button
              isCompact
              variant="tint"
              icon="draw"
              label={t(signature ? 'slip.signAgain' : 'slip.sign')}
              onPress={() => setIsSigning(true)}
            />
          )
        }
      >
        {signature ? (
          <Card className="h-28">
            <PhotoImage key={signature.id} photo={signature} size="original" />
          </Card>
        ) : (
          <Hint text={t('slip.unsigned')} />
        )}
      </Section>
      {listSlipSections(record).map(({ title, facts }) => (
        <Section key={title} title={title}>
          <Card className="gap-2 p-3">
            {facts.map(({ label, value }) => (
              <View accessible key={label} className="flex-row gap-3">
                <Text variant="label" color="secondary" className="max-w-[45%]">
                  {label}
                </Text>
                <Text variant="labelStrong" className="flex-1 text-right">
                  {value}
                </Text>
              </View>
            ))}
          </Card>
        </Section>
      ))}
      {isSigning && <SignatureModal record={record} onSave={saveSignature} onClose={() => setIsSigning(false)} />}
    </Screen>
  );
}
