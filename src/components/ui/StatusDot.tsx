import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';

export function StatusDot({ color }: { color: ColorName }) {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.round },
});
