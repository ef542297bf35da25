import { setStringAsync } from 'expo-clipboard';
import { BackHandler, Linking, Share } from 'react-native';

import type { SystemActions } from './Services';

export const system: SystemActions = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  openAppSettings: () => Linking.openSettings(),
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
