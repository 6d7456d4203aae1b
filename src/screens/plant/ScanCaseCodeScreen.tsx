import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorHint, Hint } from '@/components/Hint';
import { parseCaseCode } from '@/domain/traceSearch';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { ScannerScreen } from '@/screens/shared/ScannerScreen';
import type { ScreenProps } from '@/types/navigation';

export function ScanCaseCodeScreen({ navigation }: ScreenProps<'ScanCaseCode'>): ReactNode {
  const { t } = useTranslation();
  const [isWrongCode, setIsWrongCode] = useState(false);

  function openReceipt(text: string): void {
    const caseId = parseCaseCode(text);
    vibrateForScan(caseId ? 'accepted' : 'refused');
    if (caseId) navigation.replace('Receipt', { caseId });
    else setIsWrongCode(true);
  }

  return (
    <ScannerScreen
      title={t('caseCode.scanTitle')}
      hint={t('caseCode.scanHint')}
      cameraHeightRatio={0.78}
      onCodeScanned={openReceipt}
      footer={<Button variant="outline" label={t('caseCode.chooseFromList')} onPress={navigation.goBack} />}
    >
      <ErrorHint text={isWrongCode ? t('caseCode.notACaseCode') : undefined} />
      <Hint text={t('caseCode.scanHelp')} />
    </ScannerScreen>
  );
}
