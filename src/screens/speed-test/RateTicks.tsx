import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RATE_SCALE_MBPS } from '@/domain/speedTest';
import { useFormatters } from '@/hooks/useFormatters';

import { GAUGE_SIZES, getArcPoint } from './gaugeAppearance';

const MBPS_PER_GBPS = 1_000;
const TICK_INSET = 30;

/** The labels of the large gauge's scale, which is not linear. */
export function RateTicks() {
  const { t } = useTranslation();
  const { formatCount, formatRate } = useFormatters();

  function formatTick(rateMbps: number): string {
    if (rateMbps < MBPS_PER_GBPS) return formatCount(rateMbps);
    const rateGbps = rateMbps / MBPS_PER_GBPS;
    const rate = Number.isInteger(rateGbps) ? formatCount(rateGbps) : formatRate(rateGbps);
    return t('speedTest.gigabitTick', { rate });
  }

  return RATE_SCALE_MBPS.map((rateMbps, index) => {
    const fraction = index / (RATE_SCALE_MBPS.length - 1);
    const { x, y } = getArcPoint(fraction, GAUGE_SIZES.large.diameter / 2 - TICK_INSET);
    return (
      <AppText
        key={rateMbps}
        variant="axis"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={[styles.tick, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        {formatTick(rateMbps)}
      </AppText>
    );
  });
}

const styles = StyleSheet.create({
  tick: { position: 'absolute' },
});
