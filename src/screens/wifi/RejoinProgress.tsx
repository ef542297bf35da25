import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useCountdown } from '@/hooks/useCountdown';

import { REJOIN_TIMEOUT_MS } from './useRejoinStatus';

export function RejoinProgress({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const remainingMs = useCountdown(deadlineMs);
  const label = t('wifi.rejoin.progress');
  const timeLeft =
    remainingMs > 0
      ? t('wifi.rejoin.secondsLeft', { seconds: remainingMs / millisecondsInSecond })
      : t('wifi.rejoin.lastCheck');
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuetext={timeLeft}
      style={styles.progress}
    >
      <View style={layoutStyles.wrappingRow}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="secondary" color="textSecondary" isTabular>
          {timeLeft}
        </AppText>
      </View>
      <Bar
        animated={false}
        progress={1 - remainingMs / REJOIN_TIMEOUT_MS}
        width={null}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.border}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
