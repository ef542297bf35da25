import { useTranslation } from 'react-i18next';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { applyTimeout } from '@/domain/speedTest';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';

import { FirstTestPrompt } from './FirstTestPrompt';
import { LatestTest } from './LatestTest';
import { IDLE_PLAN, RUNNING_PLAN } from './pollingPlans';
import { SpeedHistory } from './SpeedHistory';
import { SpeedTestSkeleton } from './SpeedTestSkeleton';
import { useSpeedTestTimeout } from './useSpeedTestTimeout';

export function SpeedTestScreen() {
  const { t } = useTranslation();
  const hasContent = useNetwork((state) => state.speedTests !== null);
  const reportedTest = useNetwork((state) => state.speedTests?.[0]);
  const timedOutTestId = useSpeedTestTimeout(reportedTest);
  const latestTest = reportedTest && applyTimeout(reportedTest, timedOutTestId);
  const refreshNetwork = usePolling(latestTest?.status === 'running' ? RUNNING_PLAN : IDLE_PLAN);

  return (
    <ScrollScreen header={<StackHeader title={t('speedTest.title')} />} onRefresh={refreshNetwork}>
      {hasContent ? (
        <>
          <ConnectionNotice resource="speedTests" />
          {latestTest ? <LatestTest test={latestTest} /> : <FirstTestPrompt />}
          <SpeedHistory timedOutTestId={timedOutTestId} />
        </>
      ) : (
        <ConnectionFallback>
          <SpeedTestSkeleton />
        </ConnectionFallback>
      )}
    </ScrollScreen>
  );
}
