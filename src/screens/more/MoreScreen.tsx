import { useTranslation } from 'react-i18next';

import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { AppText } from '@/components/ui/AppText';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useGatewayRead } from '@/hooks/useGatewayRead';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import { loadUsage } from '@/store/actions/reportActions';
import { DEFAULT_POLLING_PLAN, type PollingPlan } from '@/store/network/Poller';

import { AccountSection } from './AccountSection';
import { GatewayCard } from './GatewayCard';
import { NetworkSection } from './NetworkSection';
import { SupportSection } from './SupportSection';

const POLLING_PLAN: PollingPlan = {
  ...DEFAULT_POLLING_PLAN,
  resources: [...DEFAULT_POLLING_PLAN.resources, 'guest', 'speedTests'],
};

export function MoreScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const refreshNetwork = usePolling(POLLING_PLAN);
  const { reloadData: reloadUsage } = useGatewayRead('week', () => loadUsage(runtime, 'week'));
  const ssid = useNetwork((state) => state.info?.ssid);
  return (
    <ScrollScreen
      header={<LargeHeader title={t('common.tabs.More')} subtitle={ssid} />}
      onRefresh={() => Promise.all([refreshNetwork(), reloadUsage()])}
    >
      {/* The cached guest state can be older than the device list, and its row shows no date. */}
      <ConnectionNotice resource="guest" />
      <GatewayCard />
      <NetworkSection />
      <SupportSection />
      <AccountSection />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('more.appVersion', { version: runtime.services.appInfo.appVersion })}
      </AppText>
    </ScrollScreen>
  );
}
