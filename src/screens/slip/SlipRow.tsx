import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { getSignatureWarning } from '@/format/slipContent';
import type { Case } from '@/types/api';

import { useSignature } from './useSignature';

/** Leads from a case to its slip, and says when the keeper's signature no longer holds. */
export function SlipRow({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warning = getSignatureWarning(useSignature(record));
  return (
    <Card>
      <Row
        leading={<IconCircle name="file-sign" tone={warning ? 'warning' : 'brand'} />}
        title={t('slip.title')}
        subtitle={warning?.title ?? t('slip.rowDetail')}
        subtitleColor={warning ? 'warning' : 'secondary'}
        onPress={() => navigation.navigate('Slip', { caseId: record.id })}
      />
    </Card>
  );
}
