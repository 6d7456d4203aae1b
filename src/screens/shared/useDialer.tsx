import * as Clipboard from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';
import { formatPhone } from '@/domain/phone';

interface Dialer {
  dialPhone: (phone: string) => Promise<void>;
  /** Render this. It shows the number to copy when the phone cannot dial. */
  dialerDialog: ReactNode;
}

export function useDialer(): Dialer {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [undialledPhone, setUndialledPhone] = useState<string>();

  async function dialPhone(phone: string): Promise<void> {
    if (!(await links.openUrl(`tel:${phone}`))) setUndialledPhone(phone);
  }

  async function copyPhone(phone: string): Promise<void> {
    await Clipboard.setStringAsync(phone);
    setUndialledPhone(undefined);
    showToast({ title: t('common.numberCopied') });
  }

  const dialerDialog = undialledPhone !== undefined && (
    <Dialog
      icon="phone-off-outline"
      title={t('common.cannotDial')}
      closeLabel={t('common.close')}
      confirmation={{ label: t('common.copyNumber'), onPress: () => copyPhone(undialledPhone) }}
      onClose={() => setUndialledPhone(undefined)}
    >
      <Text selectable variant="display" className="text-center">
        {formatPhone(undialledPhone)}
      </Text>
    </Dialog>
  );
  return { dialPhone, dialerDialog };
}
