import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatCaseNo, formatVillageWithTownship } from '@/format/caseText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { LoadRow } from '@/screens/shared/LoadRow';
import type { ScreenProps } from '@/types/navigation';

const CODE_SHARE_OF_WIDTH = 0.6;

export function CaseCodeScreen({ route }: ScreenProps<'CaseCode'>): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('caseCode.title')}>
      {(record) => (
        <Screen header={<Header title={t('caseCode.title')} subtitle={formatVillageWithTownship(record)} />}>
          <View className="flex-row items-center gap-3 rounded-2xl bg-slate p-4">
            <Icon name="qrcode-scan" size={28} color="highlight" />
            <View className="flex-1">
              <Text variant="bodyStrong" color="white">
                {t('caseCode.instruction')}
              </Text>
              <Text variant="label" color="secondary-on-slate">
                {t('caseCode.instructionDetail')}
              </Text>
            </View>
          </View>
          <View className="grow items-center justify-center gap-4 py-4">
            <View
              accessible
              role="img"
              aria-label={t('caseCode.title')}
              className="rounded-3xl border-4 border-highlight bg-white p-6"
            >
              <QRCode value={record.id} size={Math.min(width * CODE_SHARE_OF_WIDTH, 240)} />
            </View>
            <Text selectable variant="heading">
              {formatCaseNo(record)}
            </Text>
          </View>
          <Card>
            <LoadRow record={record} />
          </Card>
        </Screen>
      )}
    </CaseLoader>
  );
}
