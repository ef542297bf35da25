import { StyleSheet, View } from 'react-native';

import { radius } from '@/design-system/radius';
import { MIN_TOUCH_SIZE } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { useRuntime } from '@/hooks/useRuntime';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { useSurfaceStyle } from './useSurfaceStyle';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const { haptics } = useRuntime().services;

  function selectValue(selectedValue: Value) {
    if (selectedValue === value) return;
    haptics.playSelection();
    onChange(selectedValue);
  }

  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={[styles.track, surfaceStyle]}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          accessibilityRole="radio"
          aria-checked={option.value === value}
          isDisabled={isDisabled}
          onPress={() => selectValue(option.value)}
          style={styles.touchTarget}
        >
          <View
            style={[
              layoutStyles.centered,
              styles.segment,
              option.value === value && { backgroundColor: colors.surfaceRaised },
            ]}
          >
            <AppText
              variant="label"
              color={option.value === value ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              isCentered
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: { flexGrow: 1, borderRadius: radius.button - SEGMENT_INSET },
});
