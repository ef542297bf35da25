import { useTranslation } from 'react-i18next';

import { ReportFallback } from '@/components/network/ReportFallback';
import { ReportNotice } from '@/components/network/ReportNotice';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { LIST_LIMITS } from '@/domain/limits';
import { useGatewayRead } from '@/hooks/useGatewayRead';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import { loadSecurityEvents } from '@/store/actions/reportActions';
import { MAX_CACHED_SECURITY_EVENT_COUNT } from '@/store/cache/cacheDocuments';

import { EventList } from './EventList';
import { NoEventsView } from './NoEventsView';
import { ProtectionCard } from './ProtectionCard';
import { useRetainedEvents } from './useRetainedEvents';
import { WeeklySummary } from './WeeklySummary';

export function SecurityScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const refreshNetwork = usePolling();
  const { events, todayStartMs } = useRetainedEvents();
  const { error, reloadData } = useGatewayRead('securityEvents', () => loadSecurityEvents(runtime));

  const refreshScreen = () => Promise.all([refreshNetwork(), reloadData()]);
  const header = (
    <LargeHeader title={t('common.tabs.Security')} subtitle={t('security.subtitle')} />
  );
  const notice = <ReportNotice resource="securityEvents" error={error} onRetry={reloadData} />;

  if (events === null) {
    return (
      <ScrollScreen header={header} onRefresh={refreshScreen}>
        <ProtectionCard />
        <ReportFallback error={error} errorTitle={t('security.errorTitle')} onRetry={reloadData} />
      </ScrollScreen>
    );
  }
  if (events.length === 0) {
    return (
      <ScrollScreen header={header} onRefresh={refreshScreen}>
        {notice}
        <NoEventsView />
      </ScrollScreen>
    );
  }
  // Both the cache and the gateway keep only the newest events.
  const canBeTruncated =
    events.length === MAX_CACHED_SECURITY_EVENT_COUNT ||
    events.length === LIST_LIMITS.securityEvents;
  return (
    <Screen>
      {header}
      <EventList events={events} onRefresh={refreshScreen}>
        {notice}
        <ProtectionCard />
        <WeeklySummary
          events={events}
          todayStartMs={todayStartMs}
          canBeTruncated={canBeTruncated}
        />
      </EventList>
    </Screen>
  );
}
