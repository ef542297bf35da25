import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LINK_GRAPHIC_COLORS, LINK_TEXT_COLORS } from '@/components/network/linkColors';
import { NODE_ICONS } from '@/components/network/networkIcons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconRing } from '@/components/ui/IconRing';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';
import { MAX_INDENTED_DEPTH, NODE_SIZE, type NodeRow } from '@/domain/map/mapLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';
import { selectIsRestarting } from '@/store/network/nodeRestarts';
import { selectNode } from '@/store/network/selectors';

export function NodeButton({ row, isLive }: { row: NodeRow; isLive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nodeId, parentId, depth, linkQuality, clientCount, centerX, paddingTop } = row;
  const node = useNetwork((state) => {
    const record = selectNode(state, nodeId);
    return record && { name: record.name, role: record.role, state: record.state };
  });
  // Beyond the last indent, position no longer shows the parent, so the label names it.
  const parentName = useNetwork((state) =>
    depth > MAX_INDENTED_DEPTH ? selectNode(state, parentId)?.name : undefined,
  );
  const isRestarting = useNetwork((state) => selectIsRestarting(state, nodeId));
  if (!node) return null;

  const isGateway = node.role === 'gateway';
  const extenderStatus =
    node.state === 'installing' ? t('network.installing') : t(`network.quality.${linkQuality}`);
  const idleStatus = isGateway ? t('network.role.gateway') : extenderStatus;
  const status = isRestarting ? t('network.restarting') : idleStatus;
  const detail = parentName
    ? t('map.via', { name: parentName })
    : t('format.deviceCount', { count: clientCount });
  const liveRingColor = isGateway ? 'accent' : LINK_GRAPHIC_COLORS[linkQuality];
  const ringColor = isLive ? liveRingColor : 'textSecondary';
  const statusColor = isLive ? LINK_TEXT_COLORS[linkQuality] : 'textSecondary';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: LIMITED_FONT_SCALE };

  return (
    <Touchable
      aria-label={`${node.name}, ${status}, ${detail}`}
      onPress={() => navigation.navigate('NodeDetail', { nodeId })}
      style={[
        layoutStyles.fill,
        layoutStyles.compactRow,
        { marginLeft: centerX - NODE_SIZE / 2, paddingTop },
      ]}
    >
      <IconRing
        hasHalo
        icon={NODE_ICONS[node.role]}
        size={NODE_SIZE}
        ringColor={isRestarting ? 'info' : ringColor}
        iconColor={node.state === 'offline' ? 'textSecondary' : 'text'}
      />
      <View style={styles.labels}>
        <AppText variant="rowTitle" {...textProps}>
          {node.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" {...textProps}>
          {isGateway && !isRestarting ? (
            joinDetails(status, detail)
          ) : (
            <>
              <AppText
                variant="label"
                color={isRestarting ? 'info' : statusColor}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {status}
              </AppText>
              {` · ${detail}`}
            </>
          )}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, marginLeft: spacing.sm },
});
