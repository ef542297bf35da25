import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonRows } from '../ui/SkeletonRows';

const BAR_HEIGHTS = [56, 68, 92, 132, 112, 52, 76];

/** The shape of a bar chart card above a list, for use inside `Skeleton`. */
export function ReportSkeleton() {
  return (
    <>
      <Card>
        <SkeletonBlock height={12} width="25%" />
        <SkeletonBlock height={32} width="45%" />
        <SkeletonBlock height={12} width="55%" />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} height={height} width="9%" borderRadius={spacing.sm} />
          ))}
        </View>
      </Card>
      <SkeletonRows rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    paddingVertical: spacing.xl,
  },
});
