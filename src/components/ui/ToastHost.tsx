import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { durationMs } from '@/design-system/motion';
import { radius } from '@/design-system/radius';
import { createGlow } from '@/design-system/shadows';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { dismissToast } from '@/store/overlay';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

/** Leaves the back button and the header's actions visible. */
const HEADER_CLEARANCE = 70;
const VARIANTS = {
  success: { icon: CircleCheck, color: 'accent', visibleMs: 2_500 },
  error: { icon: CircleAlert, color: 'danger', visibleMs: 5_000 },
} as const;

export function ToastHost() {
  const runtime = useRuntime();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useStore(runtime.overlay, (state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(runtime), VARIANTS[toast.kind].visibleMs);
    return () => clearTimeout(timer);
  }, [runtime, toast]);

  if (toast === null) return null;
  const { icon, color } = VARIANTS[toast.kind];
  return (
    <Animated.View
      accessible
      accessibilityRole="alert"
      entering={FadeInUp.duration(durationMs.standard)}
      exiting={FadeOut.duration(durationMs.fast)}
      style={[
        layoutStyles.row,
        styles.toast,
        createGlow(colors.black),
        {
          top: insets.top + HEADER_CLEARANCE,
          backgroundColor: colors.surfaceRaised,
          borderColor: colors[color],
        },
      ]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="button" style={layoutStyles.fill}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 60,
    padding: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
