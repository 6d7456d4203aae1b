import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';

/** Replaces the routes after an error in rendering. It has no navigator around it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  // An error in the first render comes before the routes hide the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen footer={<Button icon="refresh" label={t('crash.retry')} onPress={() => resetErrorBoundary()} />}>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')} />
      <Notice
        tone="success"
        icon="shield-check-outline"
        title={t('crash.safeTitle')}
        message={t('crash.safeMessage')}
      />
    </Screen>
  );
}
