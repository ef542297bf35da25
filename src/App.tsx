import '@/i18n/setup';

import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { darkColors, lightColors } from '@/design-system/colors';
import { ColorsContext } from '@/design-system/useColors';
import { RuntimeContext } from '@/hooks/useRuntime';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/platform/Services';
import { createRuntime } from '@/store/runtime';
import { startRuntime } from '@/store/startRuntime';

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  useEffect(() => startRuntime(runtime), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <ColorsContext value={colors}>
              <StatusBar style="auto" />
              <AppNavigation />
            </ColorsContext>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
