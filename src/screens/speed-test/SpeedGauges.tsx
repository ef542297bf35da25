import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';
import { LATENCY_SCALE_MS, RATE_SCALE_MBPS } from '@/domain/speedTest';
import { useFormatters } from '@/hooks/useFormatters';

import { Gauge } from './Gauge';
import { PHASE_COLORS } from './gaugeAppearance';
import { RateTicks } from './RateTicks';

const UNMEASURED_VALUES = { downMbps: 0, upMbps: 0, latencyMs: 0 };

interface SpeedGaugesProps {
  values?: Pick<SpeedTestResult, 'downMbps' | 'upMbps' | 'latencyMs'>;
}

export function SpeedGauges({ values = UNMEASURED_VALUES }: SpeedGaugesProps) {
  const { t } = useTranslation();
  const { formatCount, formatRate } = useFormatters();
  const rateProps = { unit: t('format.rateUnit'), scale: RATE_SCALE_MBPS, formatValue: formatRate };
  return (
    <View style={layoutStyles.centered}>
      <Gauge
        size="large"
        label={t('network.download')}
        value={values.downMbps}
        color={PHASE_COLORS.download}
        {...rateProps}
      >
        <RateTicks />
      </Gauge>
      <View style={styles.smallGauges}>
        <Gauge
          size="small"
          label={t('network.upload')}
          value={values.upMbps}
          color={PHASE_COLORS.upload}
          {...rateProps}
        />
        <Gauge
          size="small"
          label={t('speedTest.latency')}
          value={values.latencyMs}
          color={PHASE_COLORS.latency}
          unit={t('speedTest.latencyUnit')}
          scale={LATENCY_SCALE_MS}
          formatValue={formatCount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The large arc is open at the bottom, which leaves room for the row to overlap its square.
  smallGauges: { flexDirection: 'row', gap: 72, marginTop: -spacing.lg, marginBottom: spacing.xs },
});
