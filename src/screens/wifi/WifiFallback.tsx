import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { WifiCredentialsCard } from '@/components/network/WifiCredentialsCard';
import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radius } from '@/design-system/radius';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

import { NetworkSummary } from './NetworkSummary';

interface WifiFallbackProps {
  hasReadFailed: boolean;
  onRetry: () => void;
}

/** Shown until the credentials have been read. The cache holds the name but not the password. */
export function WifiFallback({ hasReadFailed, onRetry }: WifiFallbackProps) {
  const { t } = useTranslation();
  const isLive = useNetwork(selectIsLive);
  const cachedSsid = useNetwork((state) => state.info?.ssid);

  if (isLive && hasReadFailed) {
    return (
      <ErrorState
        title={t('wifi.loadError.title')}
        message={t('wifi.loadError.message')}
        onRetry={onRetry}
      />
    );
  }
  if (!isLive && cachedSsid !== undefined) {
    return (
      <>
        <ConnectionNotice />
        <NetworkSummary ssid={cachedSsid} />
        <WifiCredentialsCard ssid={cachedSsid} password={null} />
      </>
    );
  }
  return (
    <ConnectionFallback>
      <View style={[layoutStyles.centered, layoutStyles.stack]}>
        <SkeletonBlock width={168} height={168} borderRadius={radius.round} />
        <SkeletonBlock width="40%" height={24} />
        <SkeletonBlock width="60%" height={14} />
      </View>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={48} />
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={48} />
      <SkeletonRows rowCount={1} />
    </ConnectionFallback>
  );
}
