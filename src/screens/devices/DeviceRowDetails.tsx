import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignalMeter } from '@/components/network/SignalMeter';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/design-system/spacing';
import { joinDetails } from '@/i18n/formatters';

import type { DeviceRowData } from './deviceRowData';
import type { DeviceRowText } from './deviceRowText';

interface DeviceRowDetailsProps {
  device: DeviceRowData;
  text: DeviceRowText;
  /** Wraps long lines and adds a line for the rate. */
  isCompact: boolean;
}

export function DeviceRowDetails({ device, text, isCompact }: DeviceRowDetailsProps) {
  const { t } = useTranslation();
  const { profileName } = device;
  const isOnline = device.linkQuality !== 'offline';
  const detailProps = {
    variant: 'secondary',
    color: 'textSecondary',
    numberOfLines: isCompact ? 3 : 1,
    style: layoutStyles.shrink,
  } as const;

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.title}>
        <AppText
          variant="rowTitle"
          color={isOnline ? 'text' : 'textSecondary'}
          numberOfLines={isCompact ? 3 : 2}
          style={layoutStyles.shrink}
        >
          {device.name}
        </AppText>
        {text.badges.map((badge) => (
          <Pill key={badge.label} isSmall {...badge} />
        ))}
      </View>
      {isCompact || profileName === undefined ? (
        <AppText {...detailProps}>{joinDetails(text.description, profileName)}</AppText>
      ) : (
        // Two texts, so that a long make and model never truncates the profile.
        <View style={styles.identity}>
          <AppText {...detailProps}>{text.description}</AppText>
          <AppText {...detailProps} style={styles.profile}>{`· ${profileName}`}</AppText>
        </View>
      )}
      <View style={layoutStyles.compactRow}>
        {isOnline && <SignalMeter linkQuality={device.linkQuality} />}
        <AppText {...detailProps}>{text.connection}</AppText>
      </View>
      {isCompact && text.rate !== null && (
        <AppText variant="label" isTabular>
          {t('format.rate', { rate: text.rate })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  identity: { flexDirection: 'row', gap: spacing.xs },
  profile: { flexShrink: 0, maxWidth: '50%' },
});
