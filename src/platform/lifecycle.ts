import { AppState } from 'react-native';

import type { AppLifecycle } from './Services';

export const lifecycle: AppLifecycle = {
  // iOS reports `inactive` behind a system prompt, while the app is still visible.
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToChanges(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
