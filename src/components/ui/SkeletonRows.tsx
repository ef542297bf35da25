import { View } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { Card } from './Card';
import { layoutStyles } from './layoutStyles';
import { SkeletonBlock } from './SkeletonBlock';

/** The shape of a `ListCard`, for use inside `Skeleton`. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <Card style={{ gap: spacing.xl }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={layoutStyles.row}>
          <SkeletonBlock width={42} height={42} />
          <View style={[layoutStyles.fill, layoutStyles.compactStack]}>
            <SkeletonBlock width="45%" height={14} />
            <SkeletonBlock width="70%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
}
