import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useRuntime } from '@/hooks/useRuntime';
import { togglePriority } from '@/store/actions/priorityActions';

import { DeviceRowDetails } from './DeviceRowDetails';
import { formatDeviceRow } from './deviceRowText';
import { useDeviceRowData } from './useDeviceRowData';

export function DeviceRow({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const device = useDeviceRowData(mac);

  // The list keeps a removed device's row until a touch ends, so that the rows below do not move.
  if (device === null) {
    return (
      <View style={[styles.row, layoutStyles.centered]}>
        <AppText variant="secondary" color="textSecondary">
          {t('devices.row.removed')}
        </AppText>
      </View>
    );
  }

  const { name, hasPriority } = device;
  const text = formatDeviceRow(device, formatters);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={text.accessibilityLabel}
        onPress={() => navigation.navigate('DeviceDetail', { mac })}
        style={[layoutStyles.row, styles.button]}
      >
        <IconTile
          icon={DEVICE_ICONS[device.category]}
          color={device.linkQuality === 'offline' ? 'textSecondary' : 'text'}
        />
        <DeviceRowDetails device={device} text={text} isCompact={isCompact} />
        {!isCompact && text.rate !== null && (
          <View style={styles.rate}>
            <AppText variant="button" color={device.rateMbps ? 'text' : 'textSecondary'} isTabular>
              {text.rate}
            </AppText>
            <AppText variant="axis" color="textSecondary">
              {t('format.rateUnit')}
            </AppText>
          </View>
        )}
      </Touchable>
      <IconButton
        variant="plain"
        icon={Star}
        color={hasPriority ? 'warningGraphic' : 'textSecondary'}
        isFilled={hasPriority}
        isDisabled={!device.isLive}
        label={t(hasPriority ? 'priority.remove' : 'devices.row.addPriority', { name })}
        onPress={() => void togglePriority(runtime, mac)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 81, paddingRight: 2 },
  button: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
    // A poll can unmount a badge or the rate, and a touch on an unmounted view reports no end.
    pointerEvents: 'box-only',
  },
  // The details keep their width when the rate gains a digit.
  rate: { alignItems: 'flex-end', minWidth: 36, marginLeft: -spacing.xs },
});
