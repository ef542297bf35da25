import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createTint } from '@/design-system/colors';
import { durationMs } from '@/design-system/motion';
import { radius } from '@/design-system/radius';
import { MIN_TOUCH_SIZE } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useRuntime } from '@/hooks/useRuntime';

import { Touchable } from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
/** Gives the track a contrast of at least 3:1 against a card in both themes. */
const OFF_TRACK_OPACITY = 0.7;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** Moves only when `isOn` changes, whereas the native switch flips before a confirmation. */
export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps) {
  const colors = useColors();
  const { haptics } = useRuntime().services;
  const trackColor = isOn ? colors.accent : createTint(colors.textSecondary, OFF_TRACK_OPACITY);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationMs.fast }) }],
  }));

  function toggleValue() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={toggleValue}
      style={styles.touchTarget}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.white }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});
