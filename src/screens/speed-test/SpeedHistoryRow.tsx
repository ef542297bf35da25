import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { RateLabel } from '@/components/network/RateLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormatters } from '@/hooks/useFormatters';

export function SpeedHistoryRow({ test }: { test: SpeedTestResult }) {
  const { t } = useTranslation();
  const { formatCount, formatDayAndTime, formatRate } = useFormatters();
  const title = formatDayAndTime(test.startedAt);

  if (test.status === 'failed') {
    const status = t('speedTest.history.failed');
    return (
      <View accessible role="group" aria-label={`${title}, ${status}`}>
        <ListRow
          title={title}
          subtitle={t('speedTest.history.noResult')}
          badge={<Pill label={status} color="danger" />}
        />
      </View>
    );
  }

  const status = t('speedTest.history.done', { latency: formatCount(test.latencyMs) });
  const rates = t('network.rates', {
    down: formatRate(test.downMbps),
    up: formatRate(test.upMbps),
  });
  return (
    <View accessible role="group" aria-label={`${title}, ${status}, ${rates}`}>
      <ListRow
        title={title}
        subtitle={status}
        badge={
          <View aria-hidden style={styles.rates}>
            <RateLabel direction="download" rateMbps={test.downMbps} />
            <RateLabel direction="upload" rateMbps={test.upMbps} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the arrows of rows whose rates differ in length.
  rates: { minWidth: 104 },
});
