import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radius } from '@/design-system/radius';

const CARD_COUNT = 3;

export function ProfilesSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <View style={layoutStyles.row}>
        <SkeletonBlock width={42} height={42} borderRadius={radius.round} />
        <SkeletonBlock width="35%" height={16} />
      </View>
      <SkeletonBlock height={10} />
      <View style={layoutStyles.wrappingRow}>
        <SkeletonBlock width="48%" height={48} />
        <SkeletonBlock width="48%" height={48} />
      </View>
    </Card>
  ));
}
