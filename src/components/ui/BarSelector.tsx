import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useRuntime } from '@/hooks/useRuntime';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface BarSelectorProps {
  label: string;
  valueText: string;
  columnWidth: number;
  selectedIndex: number;
  maxIndex: number;
  onSelect: (index: number) => void;
}

/**
 * Covers a bar chart and selects the column under a tap or a horizontal drag. It is one control,
 * because a month's bars are far narrower than a touch target.
 */
export function BarSelector({
  label,
  valueText,
  columnWidth,
  selectedIndex,
  maxIndex,
  onSelect,
}: BarSelectorProps) {
  const { haptics } = useRuntime().services;

  function selectIndex(index: number) {
    const clampedIndex = Math.max(0, Math.min(maxIndex, index));
    if (clampedIndex === selectedIndex) return;
    haptics.playSelection();
    onSelect(clampedIndex);
  }

  function selectAdjacentBar({ nativeEvent }: AccessibilityActionEvent) {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const tap = Gesture.Tap()
    .withTestId('bar-tap')
    .runOnJS(true)
    .onStart(({ x }) => selectIndex(Math.floor(x / columnWidth)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectIndex(Math.floor(x / columnWidth)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentBar}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
