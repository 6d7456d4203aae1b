import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { formatPhone } from '@/domain/phone';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';

import { useDialer } from './useDialer';

export function CallDispatcherButton(): ReactNode {
  const { t } = useTranslation();
  const { dispatchers } = useAppSelector(selectReference);
  const { dialPhone, dialerDialog } = useDialer();
  const [isChoosing, setIsChoosing] = useState(false);
  const [firstDispatcher] = dispatchers;
  if (!firstDispatcher) return null;

  function callDispatcher(phone: string): Promise<void> {
    setIsChoosing(false);
    return dialPhone(phone);
  }

  return (
    <>
      <Button
        isCompact
        variant="outline"
        icon="phone"
        label={t('caseDetail.callDispatcher')}
        onPress={() => (dispatchers.length > 1 ? setIsChoosing(true) : callDispatcher(firstDispatcher.phone))}
      />
      {isChoosing && (
        <Dialog title={t('caseDetail.callDispatcher')} onClose={() => setIsChoosing(false)}>
          <RowCard>
            {dispatchers.map(({ id, name, phone }) => (
              <Row key={id} title={name} subtitle={formatPhone(phone)} onPress={() => callDispatcher(phone)} />
            ))}
          </RowCard>
        </Dialog>
      )}
      {dialerDialog}
    </>
  );
}
