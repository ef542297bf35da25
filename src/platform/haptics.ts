import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './Services';

const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playRefusal: () => void notificationAsync(NotificationFeedbackType.Warning),
};

// On Android the calls above drive the vibrator directly, which needs the VIBRATE permission.
const androidHaptics: Haptics = {
  playSelection: () => playAndroidEffect(AndroidHaptics.Context_Click),
  playSuccess: () => playAndroidEffect(AndroidHaptics.Confirm),
  playRefusal: () => playAndroidEffect(AndroidHaptics.Reject),
};

function playAndroidEffect(effect: AndroidHaptics): void {
  // The call rejects for an effect that this Android version lacks; the feedback is optional.
  performAndroidHapticsAsync(effect).catch(() => {});
}

export const haptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
