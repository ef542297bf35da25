import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationMs } from '@/design-system/motion';
import { useColors } from '@/design-system/useColors';
import { moveToIndex } from '@/domain/priorityOrder';
import { useRuntime } from '@/hooks/useRuntime';
import { movePriority } from '@/store/actions/priorityActions';

/** Less than a scroll view's threshold, so that a drag on the handle never scrolls. */
const ACTIVATION_DISTANCE = 2;
const DRAGGED_SCALE = 1.03;
const TIMING = { duration: durationMs.fast };

export interface CardDragOptions {
  mac: string;
  index: number;
  cardCount: number;
  /** The order on screen. During a drag it differs from the store's. */
  displayedOrder: SharedValue<string[]>;
  /** The distance between the tops of two slots. */
  slotStride: number;
  isDisabled: boolean;
}

/** The pan gesture and position of one card. The order is saved when the card is dropped. */
export function useCardDrag({
  mac,
  index,
  cardCount,
  displayedOrder,
  slotStride,
  isDisabled,
}: CardDragOptions) {
  const runtime = useRuntime();
  const { border, warningGraphic } = useColors();
  /** Null unless the card is being dragged. */
  const dragY = useSharedValue<number | null>(null);

  const playHaptic = () => runtime.services.haptics.playSelection();
  const saveIndex = (targetIndex: number) => void movePriority(runtime, mac, targetIndex);

  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(playHaptic))
    .onUpdate(({ translationY }) => {
      const y = clamp(index * slotStride + translationY, 0, (cardCount - 1) * slotStride);
      const targetIndex = Math.round(y / slotStride);
      dragY.set(y);
      if (targetIndex === displayedOrder.get().indexOf(mac)) return;
      displayedOrder.set(moveToIndex(displayedOrder.get(), mac, targetIndex));
      scheduleOnRN(playHaptic);
    })
    .onEnd((_, isDropped) => {
      if (isDropped) scheduleOnRN(saveIndex, displayedOrder.get().indexOf(mac));
      else displayedOrder.set(moveToIndex(displayedOrder.get(), mac, index));
      dragY.set(null);
    });

  const dragStyle = useAnimatedStyle(() => {
    const y = dragY.get();
    // A new card renders once before `displayedOrder` contains it.
    const slotIndex = displayedOrder.get().includes(mac)
      ? displayedOrder.get().indexOf(mac)
      : index;
    return {
      zIndex: y === null ? 0 : 1,
      borderColor: y === null ? border : warningGraphic,
      transform: [
        { translateY: y ?? withTiming(slotIndex * slotStride, TIMING) },
        { scale: withTiming(y === null ? 1 : DRAGGED_SCALE, TIMING) },
      ],
    };
  });

  return { gesture, dragStyle };
}
