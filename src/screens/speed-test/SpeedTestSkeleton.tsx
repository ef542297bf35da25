import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

import { SpeedGauges } from './SpeedGauges';

export function SpeedTestSkeleton() {
  return (
    <>
      <View style={layoutStyles.centered}>
        <SkeletonBlock height={26} width={140} />
      </View>
      <SpeedGauges />
      <SkeletonBlock height={48} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
