import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { CLIENT_SIZE, NODE_SIZE } from '@/domain/map/mapLayout';

const BRANCH_INDENTS = [14, 62, 62];
const CLIENT_COUNT = 3;

export function MapSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} />
      {BRANCH_INDENTS.map((marginLeft, branchIndex) => (
        <View key={branchIndex} style={styles.branch}>
          <View style={[layoutStyles.row, { marginLeft }]}>
            <SkeletonBlock width={NODE_SIZE} height={NODE_SIZE} borderRadius={radius.round} />
            <SkeletonBlock width={120} height={14} />
          </View>
          <View style={styles.clients}>
            {Array.from({ length: CLIENT_COUNT }, (_, index) => (
              <SkeletonBlock
                key={index}
                width={CLIENT_SIZE}
                height={CLIENT_SIZE}
                borderRadius={radius.round}
              />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  branch: { gap: spacing.xl, paddingBottom: spacing.lg },
  clients: { flexDirection: 'row', gap: 22, marginLeft: 114 },
});
