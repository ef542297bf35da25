import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { LINK_GRAPHIC_COLORS } from '@/components/network/linkColors';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import { NODE_SIZE, type BackhaulLink } from '@/domain/map/mapLayout';

const DOT_SIZE = 8;

interface LinkDotProps {
  link: BackhaulLink;
  rowTop: number;
  progress: SharedValue<number>;
}

/** Every row that a link crosses draws the same dot, and clips it while it is elsewhere. */
export function LinkDot({ link, rowTop, progress }: LinkDotProps) {
  const backgroundColor = useColors()[LINK_GRAPHIC_COLORS[link.linkQuality]];
  const startY = link.startY - rowTop;
  const endY = link.endY - rowTop - NODE_SIZE / 2;
  const travelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [startY, endY]) }],
  }));
  return (
    <Animated.View
      style={[styles.dot, { left: link.laneX - DOT_SIZE / 2, backgroundColor }, travelStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
  },
});
