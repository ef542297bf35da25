import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

import { PHASE_COLORS } from './gaugeAppearance';
import { OutcomeNotice } from './OutcomeNotice';
import { SpeedGauges } from './SpeedGauges';
import { StartTestButton } from './StartTestButton';

export function LatestTest({ test }: { test: SpeedTestResult }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const { status, phase } = test;
  const isRunning = status === 'running';
  const hasValues = status === 'done' || (isRunning && isLive);

  function getStatusPill(): PillProps {
    if (status !== 'running') {
      const label = t(`speedTest.status.${status}`, { time: formatTimestamp(test.startedAt) });
      return { label, color: status === 'failed' ? 'danger' : 'textSecondary' };
    }
    if (!isLive || phase === null) return { label: t('speedTest.status.waiting') };
    return { label: t(`speedTest.status.${phase}`), color: PHASE_COLORS[phase], hasDot: true };
  }

  const statusPill = getStatusPill();
  useAnnouncement(statusPill.label);

  return (
    <>
      <View style={layoutStyles.centered}>
        <Pill {...statusPill} />
      </View>
      <SpeedGauges values={hasValues ? test : undefined} />
      <StartTestButton label={t(`speedTest.action.${status}`)} isRunning={isRunning} />
      {!isRunning && <OutcomeNotice test={test} />}
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('speedTest.scope')}
      </AppText>
    </>
  );
}
