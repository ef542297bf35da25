import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

import type { HistoryRead } from './useDeviceHistory';

interface HistoryFallbackProps {
  resource: 'usage' | 'activity';
  read: HistoryRead<unknown>;
  skeletonRowCount: number;
}

/** The offline, error or loading state of a read that has no data yet. */
export function HistoryFallback({ resource, read, skeletonRowCount }: HistoryFallbackProps) {
  const { t } = useTranslation();
  const isLive = useNetwork(selectIsLive);

  if (!isLive) {
    return (
      <Notice
        icon={CloudOff}
        color="textSecondary"
        message={t(`deviceDetail.${resource}.offline`)}
      />
    );
  }
  if (read.error) {
    return (
      <Notice
        icon={TriangleAlert}
        color="warning"
        message={t(`deviceDetail.${resource}.error`)}
        actions={[{ label: t('common.tryAgain'), onPress: read.reloadData }]}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonRows rowCount={skeletonRowCount} />
    </Skeleton>
  );
}
