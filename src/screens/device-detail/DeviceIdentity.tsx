import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/design-system/spacing';
import { getDeviceDescription, getDisplayName } from '@/domain/device';

import { selectStatusPill, selectTagPills } from './identityPills';
import { useDevice } from './useDevice';

export function DeviceIdentity({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const identity = useDevice(mac, (device, state) => ({
    name: getDisplayName(device),
    description: getDeviceDescription(device),
    category: device.category,
    statusPill: selectStatusPill(state, device),
    tagPills: selectTagPills(state, device),
  }));
  if (!identity) return null;

  const { name, description, category, statusPill, tagPills } = identity;
  return (
    <View style={[layoutStyles.row, styles.identity]}>
      <IconTile icon={DEVICE_ICONS[category]} color={statusPill.color} size={54} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View style={layoutStyles.shrink}>
          <AppText accessibilityRole="header" variant="heading">
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {description ?? t('deviceDetail.unknownMake')}
          </AppText>
        </View>
        <View style={[layoutStyles.compactRow, styles.pills]}>
          <Pill {...statusPill} />
          {tagPills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: spacing.xs },
  pills: { flexShrink: 1, flexWrap: 'wrap' },
});
