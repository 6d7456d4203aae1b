import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { canReadFarms } from '@/domain/caseAccess';
import { formatPhone } from '@/domain/phone';
import { formatRegion, formatReporter } from '@/format/caseText';
import { listOtherTimes } from '@/format/historyText';
import { formatTime } from '@/format/timeText';
import { OriginMark } from '@/screens/shared/OriginMark';
import { TimeNotes } from '@/screens/shared/TimeNotes';
import { useDialer } from '@/screens/shared/useDialer';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';

import { RouteButton } from './RouteButton';

export function ReporterCard({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const farmId = canReadFarms(useUser()) ? record.farmId : undefined;
  const { dialPhone, dialerDialog } = useDialer();
  return (
    <Card className="pt-1">
      <Row
        leading={<IconCircle name="account-outline" />}
        title={formatReporter(record)}
        subtitle={[formatPhone(record.reporterPhone), record.township && formatRegion(record.township)]
          .filter(Boolean)
          .join(' · ')}
        onPress={farmId ? () => navigation.dispatch(StackActions.push('Farm', { farmId })) : undefined}
        trailing={
          <View className="max-w-[35%] items-end">
            <Text variant="caption" color="secondary">
              {t('caseDetail.called')}
            </Text>
            <Text variant="labelStrong" className="text-right">
              {formatTime(record.sourceCallAt, now)}
            </Text>
          </View>
        }
      >
        <OriginMark record={record} />
        <TimeNotes notes={listOtherTimes({ sentAt: record.sourceCallSentAt }, now)} />
      </Row>
      <View className="flex-row gap-2 px-3 pb-3">
        <Button
          isCompact
          variant="tint"
          icon="phone"
          label={t('common.call')}
          accessibilityLabel={t('caseDetail.callPerson', { name: formatReporter(record) })}
          onPress={() => dialPhone(record.reporterPhone)}
          className="flex-1"
        />
        <RouteButton record={record} className="flex-1" />
      </View>
      {dialerDialog}
    </Card>
  );
}
