import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { RateLabel } from '@/components/network/RateLabel';
import { TrafficChart } from '@/components/network/TrafficChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';
import {
  getDeviceTrafficPoints,
  getObservedDurationMs,
  getPeakRates,
  getTrafficSharePercent,
} from '@/domain/traffic';
import { useFormatters } from '@/hooks/useFormatters';
import { selectIsLive } from '@/store/network/selectors';

import { useDevice } from './useDevice';

export function LiveTrafficCard({ mac }: { mac: string }) {
  const { formatRate } = useFormatters();
  const traffic = useDevice(mac, (device, state) => {
    if (!device.online || !selectIsLive(state)) return null;
    return {
      downMbps: device.downMbps ?? 0,
      upMbps: device.upMbps ?? 0,
      points: getDeviceTrafficPoints(state.trafficHistory, mac),
      sharePercent: getTrafficSharePercent(state.trafficHistory, mac),
    };
  });
  if (!traffic) return null;

  const { downMbps, upMbps, points, sharePercent } = traffic;
  const peakRates = getPeakRates(points);
  const peakMbps = Math.max(peakRates.downMbps, peakRates.upMbps);
  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <View style={[layoutStyles.wrappingRow, styles.rates]}>
          <RateLabel direction="download" rateMbps={downMbps} />
          <RateLabel direction="upload" rateMbps={upMbps} />
        </View>
        <Caption text={describeDuration(getObservedDurationMs(points))} />
      </View>
      <TrafficChart points={points} height={72} />
      <View style={layoutStyles.wrappingRow}>
        <Caption text={describeShare(sharePercent, downMbps + upMbps)} />
        <Caption text={t('deviceDetail.traffic.peak', { rate: formatRate(peakMbps) })} />
      </View>
    </Card>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color="textSecondary" isTabular>
      {text}
    </AppText>
  );
}

function describeDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / millisecondsInSecond);
  if (seconds === 0) return t('deviceDetail.traffic.starting');
  return seconds < secondsInMinute
    ? t('deviceDetail.traffic.lastSeconds', { seconds })
    : t('deviceDetail.traffic.lastMinutes', { minutes: Math.round(seconds / secondsInMinute) });
}

function describeShare(percent: number, rateMbps: number): string {
  if (rateMbps === 0) return t('deviceDetail.traffic.idle');
  return percent === 0
    ? t('deviceDetail.traffic.smallShare')
    : t('deviceDetail.traffic.share', { percent });
}

const styles = StyleSheet.create({
  // `minWidth` stops the caption from changing lines whenever a rate gains or loses a digit.
  rates: { flexShrink: 1, minWidth: 210, justifyContent: 'flex-start', columnGap: spacing.md },
});
