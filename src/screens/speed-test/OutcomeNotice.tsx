import Gauge from 'lucide-react-native/icons/gauge';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { Notice } from '@/components/ui/Notice';
import { getSpeedTier, getSpeedWarning } from '@/domain/speedTest';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

/** What the result of a finished test is good for, or why the test failed. */
export function OutcomeNotice({ test }: { test: SpeedTestResult }) {
  const { t } = useTranslation();
  const hasOutage = useNetwork((state) => selectIsLive(state) && !state.info?.isInternetOnline);

  if (test.status === 'failed') {
    const reason = hasOutage ? 'no_internet' : 'unfinished';
    return (
      <Notice
        icon={hasOutage ? Unplug : TimerOff}
        color="danger"
        title={t(`speedTest.failure.${reason}.title`)}
        message={t(`speedTest.failure.${reason}.message`)}
      />
    );
  }

  const tier = getSpeedTier(test.downMbps);
  const warning = getSpeedWarning(test);
  const tierMessage = t(`speedTest.tier.${tier}.message`);
  return (
    <Notice
      icon={Gauge}
      color={tier === 'slow' || warning ? 'warning' : 'accent'}
      title={t(`speedTest.tier.${tier}.title`)}
      message={warning ? `${tierMessage} ${t(`speedTest.warning.${warning}`)}` : tierMessage}
    />
  );
}
