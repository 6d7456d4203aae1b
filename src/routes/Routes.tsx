import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Image } from 'expo-image';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useMemo } from 'react';

import { iconFont } from '@/components/Icon';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { runInBackground } from '@/services/background';
import { SignedInContext, useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectSession, selectUser } from '@/store/session';
import { colors } from '@/theme';

import { SignedInStack } from './SignedInStack';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

/** The splash screen until the stored session is read, then the sign-in screen or the user's routes. */
export function Routes(): ReactNode {
  const session = useAppSelector(selectSession);
  const user = useAppSelector(selectUser);
  const services = useServices().session.getUserServices();
  const signedIn = useMemo(() => user && services && { user, services }, [user, services]);
  const [isFontLoaded, fontError] = useFonts(iconFont);
  const isReady = session.status !== 'restoring' && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The image library keeps its own copies of the photos and signatures that the user has seen.
  useEffect(() => {
    if (session.status === 'signedOut') runInBackground(Image.clearDiskCache());
  }, [session.status]);

  if (!isReady) return null;
  if (!signedIn) return <SignInScreen sessionEnd={session.status === 'signedOut' ? session : {}} />;
  return (
    <SignedInContext value={signedIn}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <SignedInStack />
      </NavigationContainer>
    </SignedInContext>
  );
}
