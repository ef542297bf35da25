import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LINK_GRAPHIC_COLORS } from '@/components/network/linkColors';
import { BLOCK_BADGES, DEVICE_ICONS } from '@/components/network/networkIcons';
import { Icon } from '@/components/ui/Icon';
import { IconRing } from '@/components/ui/IconRing';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import type { BlockReason } from '@/domain/access';
import { getDisplayName } from '@/domain/device';
import type { MapClient } from '@/domain/map/mapBranches';
import { CLIENT_SIZE } from '@/domain/map/mapLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { selectDeviceAccess } from '@/store/network/selectors';

import { CellButton } from './CellButton';

export function ClientCell({ mac, linkQuality, isLive }: MapClient & { isLive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useNetwork((state) => {
    const device = state.devicesByMac[mac];
    return (
      device && {
        name: getDisplayName(device),
        category: device.category,
        blockReason: selectDeviceAccess(state, device).blockReason,
      }
    );
  });
  if (!client) return null;

  const { name, category, blockReason } = client;
  const labelParts = [name, t(`network.signal.${linkQuality}`)];
  if (blockReason) labelParts.push(t(`network.block.${blockReason}`));
  // A plain ring for good links lets the exceptions stand out.
  const isHighlighted = isLive && linkQuality !== 'good' && linkQuality !== 'unknown';

  return (
    <CellButton
      caption={name}
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('DeviceDetail', { mac })}
    >
      <View>
        <IconRing
          icon={DEVICE_ICONS[category]}
          size={CLIENT_SIZE}
          ringColor={isHighlighted ? LINK_GRAPHIC_COLORS[linkQuality] : 'border'}
          iconColor={blockReason ? 'textSecondary' : 'text'}
        />
        {blockReason && <BlockBadge blockReason={blockReason} />}
      </View>
    </CellButton>
  );
}

function BlockBadge({ blockReason }: { blockReason: BlockReason }) {
  const colors = useColors();
  const { icon, color } = BLOCK_BADGES[blockReason];
  const colorStyle = { backgroundColor: colors[color], borderColor: colors.background };
  return (
    <View style={[layoutStyles.centered, styles.badge, colorStyle]}>
      <Icon icon={icon} color="background" size={10} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -3,
    width: 21,
    height: 21,
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
