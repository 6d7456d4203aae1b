import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isApiFailure } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/fields/PasswordField';
import { Header } from '@/components/Header';
import { ErrorHint, Hint } from '@/components/Hint';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { NewPasswordFields, passwordChangeSchema, type PasswordChangeValues } from '@/screens/shared/NewPasswordFields';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUserServices } from '@/services/ServicesContext';
import type { ScreenProps } from '@/types/navigation';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });

  async function changePassword({ currentPassword, newPassword }: PasswordChangeValues): Promise<void> {
    try {
      await api.post('/auth/password', { body: { currentPassword, newPassword } });
    } catch (error) {
      const field = isApiFailure(error, 'invalid_field') && error.failure.field;
      if (field !== 'currentPassword' && field !== 'newPassword') throw error;
      return setError(
        field,
        { message: field === 'currentPassword' ? 'wrongPassword' : 'textTooLong' },
        { shouldFocus: true },
      );
    }
    showToast({ title: t('profile.passwordChanged') });
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('profile.changePassword')} />}
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button
            label={t('profile.changePassword')}
            onPress={handleSubmit((values) => attemptAction(() => changePassword(values)))}
          />
        </>
      }
    >
      <PasswordField
        hasNextInput
        control={control}
        name="currentPassword"
        label={t('profile.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordFields control={control} />
      <Hint text={t('profile.passwordHint')} />
    </Screen>
  );
}
