import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HardwareIllustration } from '@/components/network/HardwareIllustration';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/design-system/spacing';
import { joinDetails } from '@/i18n/formatters';

import type { NodeDetail } from './selectNodeDetail';

const STATUSES = {
  online: { labelKey: 'network.online', color: 'accent', ledColor: 'ledOnline' },
  offline: { labelKey: 'network.offline', color: 'textSecondary', ledColor: 'ledOff' },
  installing: { labelKey: 'network.installing', color: 'warning', ledColor: 'ledAttention' },
  restarting: { labelKey: 'network.restarting', color: 'info', ledColor: 'ledAttention' },
  cachedOnline: { labelKey: 'node.lastSeenOnline', color: 'textSecondary', ledColor: 'ledOff' },
} as const;

function getStatus({ node, restartDeadlineMs, isLive }: NodeDetail): keyof typeof STATUSES {
  if (restartDeadlineMs !== null) return 'restarting';
  return node.state === 'online' && !isLive ? 'cachedOnline' : node.state;
}

export function NodeSummary(detail: NodeDetail) {
  const { t } = useTranslation();
  const { role, name, model } = detail.node;
  const status = getStatus(detail);
  const { labelKey, color, ledColor } = STATUSES[status];
  return (
    <View style={styles.summary}>
      <HardwareIllustration
        role={role}
        size={184}
        pictureRatio={0.68}
        ledColor={ledColor}
        ringColor={color}
        isPulsing={status === 'restarting'}
      />
      <AppText accessibilityRole="header" variant="title" isCentered>
        {name}
      </AppText>
      <View style={styles.details}>
        <AppText color="textSecondary" isCentered>
          {joinDetails(t(`network.role.${role}`), model)}
        </AppText>
        <Pill hasDot color={color} label={t(labelKey)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingBottom: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
