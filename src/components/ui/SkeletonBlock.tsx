import { View, type DimensionValue } from 'react-native';

import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({ height, width, borderRadius = radius.tile }: SkeletonBlockProps) {
  return <View style={{ height, width, borderRadius, backgroundColor: useColors().border }} />;
}
