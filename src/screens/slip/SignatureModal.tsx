import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useDevice } from '@/device/DeviceContext';
import { formatPhone } from '@/domain/phone';
import { getFiguresToSign, isBlankSignature, type Stroke } from '@/domain/signature';
import { joinDetails } from '@/format/listText';
import { formatSignatureTitle, formatSignedLoad } from '@/format/slipContent';
import { SizeGroupList } from '@/screens/shared/SizeGroupList';
import { useAttempt } from '@/screens/shared/useAttempt';
import type { Case, SignedFigures } from '@/types/api';

interface SignatureModalProps {
  record: Case;
  onSave: (dataUri: string, figures: SignedFigures) => Promise<void>;
  onClose: () => void;
}

export function SignatureModal({ record, onSave, onClose }: SignatureModalProps): ReactNode {
  const { t } = useTranslation();
  const { SignaturePad } = useDevice();
  const { attemptAction, failureText } = useAttempt();
  const [dataUri, setDataUri] = useState<string>();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [clearCount, setClearCount] = useState(0);
  const [isMissing, setIsMissing] = useState(false);
  // The keeper signs what they have read, even if another phone changes the case meanwhile.
  const [figures] = useState(() => getFiguresToSign(record));
  const isBlank = isBlankSignature(strokes);
  const blankText = t(strokes.length === 0 ? 'slip.signFirst' : 'slip.signInFull');

  function clearSignature(): void {
    setDataUri(undefined);
    setStrokes([]);
    setClearCount(clearCount + 1);
  }

  async function saveSignature(): Promise<void> {
    if (dataUri && !isBlank) await attemptAction(() => onSave(dataUri, figures).then(onClose));
    else setIsMissing(true);
  }

  return (
    <FullScreenModal title={formatSignatureTitle(record)} onClose={onClose}>
      <Screen
        header={
          <Header
            title={formatSignatureTitle(record)}
            subtitle={joinDetails(figures.keeperName, formatPhone(figures.keeperPhone))}
            onBack={onClose}
          />
        }
        isScrollable={false}
        hasBanner={false}
        footer={
          <>
            <ErrorHint text={failureText ?? (isMissing && isBlank ? blankText : undefined)} />
            <View className="flex-row gap-2">
              <Button variant="outline" label={t('common.clear')} onPress={clearSignature} className="flex-1" />
              <Button label={t('slip.saveSignature')} onPress={saveSignature} className="flex-[2]" />
            </View>
          </>
        }
      >
        <View className="flex-1 gap-3 px-4 pb-4 pt-1">
          <Notice tone="neutral" icon="draw" title={formatSignedLoad(figures)} message={t('slip.declaration')}>
            {figures.groups && <SizeGroupList groups={figures.groups} />}
          </Notice>
          <View className="max-h-64 flex-1 overflow-hidden rounded-2xl border border-dashed border-secondary">
            <SignaturePad key={clearCount} onChange={setDataUri} onStrokesChange={setStrokes} />
          </View>
        </View>
      </Screen>
    </FullScreenModal>
  );
}
