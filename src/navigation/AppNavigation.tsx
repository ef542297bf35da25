import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { darkColors } from '@/design-system/colors';
import { fontAssets } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { useSession } from '@/hooks/useSession';
import { getSessionStage } from '@/store/session/sessionState';

import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function AppNavigation() {
  const colors = useColors();
  const stage = useSession(getSessionStage);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = stage !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  const theme = {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ErrorBoundary>
      <NavigationContainer theme={theme}>
        <OverlayProvider>
          <RootNavigator stage={stage} />
        </OverlayProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
