import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radius } from '@/design-system/radius';

export function DeviceDetailSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <SkeletonBlock height={64} borderRadius={radius.card} />
      <SkeletonBlock height={160} borderRadius={radius.card} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
