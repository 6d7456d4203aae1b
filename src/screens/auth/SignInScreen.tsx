import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { PasswordField } from '@/components/fields/PasswordField';
import { TextField } from '@/components/fields/TextField';
import { ErrorHint, Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { SessionEnd } from '@/store/session';

import { BrandRow } from './BrandRow';
import { FirstPasswordScreen } from './FirstPasswordScreen';
import { useSignInForm } from './useSignInForm';

const ILLUSTRATION_HEIGHT_RATIO = 0.28;
const SMALL_ILLUSTRATION_HEIGHT = 88;
const SMALL_PHONE_HEIGHT = 700;

export function SignInScreen({ sessionEnd }: { sessionEnd: SessionEnd }): ReactNode {
  const { expiredUsername, isAfterRestore } = sessionEnd;
  const { t } = useTranslation();
  const { control, failureText, submitForm, firstCredentials, clearFirstCredentials } = useSignInForm(
    expiredUsername ?? '',
  );
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isNarrow = useIsNarrow();
  const isCompact = isKeyboardVisible || height < SMALL_PHONE_HEIGHT || expiredUsername !== undefined;

  if (firstCredentials) return <FirstPasswordScreen credentials={firstCredentials} onCancel={clearFirstCredentials} />;
  return (
    <Screen
      header={<BrandRow />}
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button label={t('signIn.title')} onPress={submitForm} />
        </>
      }
    >
      {!isNarrow && (
        <Image
          aria-hidden
          source={require('../../../assets/art/sign-in.svg')}
          style={{
            height: isCompact ? SMALL_ILLUSTRATION_HEIGHT : height * ILLUSTRATION_HEIGHT_RATIO,
            borderRadius: 24,
          }}
          contentPosition={{ top: '80%' }}
        />
      )}
      <View className="gap-1 pb-2 pt-4">
        <Text role="heading" variant="display">
          {t('signIn.title')}
        </Text>
        <Text color="secondary">{t('signIn.tagline')}</Text>
      </View>
      {expiredUsername !== undefined && (
        <Notice
          tone="warning"
          icon={isAfterRestore ? 'backup-restore' : 'lock-clock'}
          title={t(isAfterRestore ? 'signIn.restored' : 'signIn.sessionExpired')}
          message={t(isAfterRestore ? 'signIn.restoredDetail' : 'signIn.sessionExpiredDetail')}
        />
      )}
      <TextField
        hasNextInput
        control={control}
        name="username"
        label={t('signIn.username')}
        icon="account-outline"
        autoCapitalize="none"
        autoComplete="username"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
      />
      <Hint text={t('signIn.forgotPassword')} />
    </Screen>
  );
}
