import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { CountdownCard } from '@/components/network/CountdownCard';
import { WifiCredentialsCard } from '@/components/network/WifiCredentialsCard';
import { WifiQrCode } from '@/components/network/WifiQrCode';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useNetwork } from '@/hooks/useNetwork';
import type { WifiChange } from '@/store/actions/wifiActions';

import { RejoinActions } from './RejoinActions';
import { RejoinExitGuard } from './RejoinExitGuard';
import { RejoinHeading } from './RejoinHeading';
import { RejoinSteps } from './RejoinSteps';
import { REJOIN_TIMEOUT_MS, useRejoinStatus } from './useRejoinStatus';
import { WifiLayout } from './WifiLayout';

interface RejoinGuideProps {
  change: WifiChange;
  onNotSaved: () => void;
}

/** The new credentials stay on screen in every status, because the phone stores them nowhere. */
export function RejoinGuide({ change, onNotSaved }: RejoinGuideProps) {
  const { t } = useTranslation();
  const { status, deadlineMs, extendDeadline } = useRejoinStatus(change, onNotSaved);
  const hasProfiles = useNetwork((state) => state.profiles.length > 0);
  const { credentials } = change;
  return (
    <WifiLayout
      footer={
        <RejoinActions
          status={status}
          password={credentials.password}
          onKeepWaiting={extendDeadline}
        />
      }
    >
      <RejoinHeading status={status} />
      <WifiCredentialsCard {...credentials} />
      {status === 'rejoined' ? (
        <>
          <Card>
            <WifiQrCode credentials={credentials} size={152} />
          </Card>
          {hasProfiles && <Notice icon={Users} message={t('wifi.rejoin.checkProfiles')} />}
        </>
      ) : (
        <>
          <RejoinSteps ssid={credentials.ssid} hasTimedOut={status === 'timed_out'} />
          <RejoinExitGuard />
        </>
      )}
      {status === 'waiting' && (
        <CountdownCard
          icon={Smartphone}
          color="accent"
          title={t('wifi.rejoin.progress.title')}
          message={t('wifi.rejoin.progress.message')}
          deadlineMs={deadlineMs}
          durationMs={REJOIN_TIMEOUT_MS}
        />
      )}
    </WifiLayout>
  );
}
