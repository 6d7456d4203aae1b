import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isApiFailure } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { ErrorHint } from '@/components/Hint';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { NewPasswordFields, passwordChangeSchema, type PasswordChangeValues } from '@/screens/shared/NewPasswordFields';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices } from '@/services/ServicesContext';
import type { Credentials } from '@/types/api';

import { BrandRow } from './BrandRow';

interface FirstPasswordScreenProps {
  /** The username, and the password that the administrator gave out. */
  credentials: Credentials;
  onCancel: () => void;
}

export function FirstPasswordScreen({ credentials, onCancel }: FirstPasswordScreenProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { attemptAction, failureText } = useAttempt();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: credentials.password, newPassword: '', repeatedPassword: '' },
  });

  async function signIn({ newPassword }: PasswordChangeValues): Promise<void> {
    try {
      await session.signIn({ ...credentials, newPassword });
    } catch (error) {
      // An earlier attempt whose response was lost has already replaced the password.
      if (isApiFailure(error, 'wrong_password')) return session.signIn({ ...credentials, password: newPassword });
      if (!isApiFailure(error, 'invalid_field')) throw error;
      setError('newPassword', { message: 'textTooLong' }, { shouldFocus: true });
    }
  }

  return (
    <Screen
      header={<BrandRow />}
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button
            label={t('signIn.savePassword')}
            onPress={handleSubmit((values) => attemptAction(() => signIn(values)))}
          />
        </>
      }
    >
      <View className="gap-1 pb-2 pt-4">
        <Text role="heading" variant="display">
          {t('signIn.choosePassword')}
        </Text>
        <Text color="secondary">{t('signIn.choosePasswordDetail', { username: credentials.username })}</Text>
      </View>
      <NewPasswordFields control={control} />
      <View className="items-center pt-4">
        <Button isCompact variant="outline" label={t('signIn.useOtherAccount')} onPress={onCancel} />
      </View>
    </Screen>
  );
}
