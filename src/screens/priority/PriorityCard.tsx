import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { SignalMeter } from '@/components/network/SignalMeter';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { useSurfaceStyle } from '@/components/ui/useSurfaceStyle';
import { radius } from '@/design-system/radius';
import { getDisplayName } from '@/domain/device';
import { getDeviceLinkQuality } from '@/domain/signal';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { removePriority } from '@/store/actions/priorityActions';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectIsLive } from '@/store/network/selectors';

import { DragHandle } from './DragHandle';
import { useCardDrag, type CardDragOptions } from './useCardDrag';

function selectCardData(state: NetworkState, mac: string) {
  const device = state.devicesByMac[mac];
  if (!device) return null;
  return {
    name: getDisplayName(device),
    category: device.category,
    linkQuality: getDeviceLinkQuality(device),
    rateMbps: selectIsLive(state) ? device.rateMbps : null,
  };
}

export function PriorityCard({ height, ...props }: CardDragOptions & { height: number }) {
  const { mac, index, cardCount, isDisabled } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const surfaceStyle = useSurfaceStyle();
  const { formatRate } = useFormatters();
  const isCompact = useIsCompactLayout();
  const dragOptions = { ...props, isDisabled: isDisabled || cardCount === 1 };
  const { gesture, dragStyle } = useCardDrag(dragOptions);
  const device = useNetwork((state) => selectCardData(state, mac));
  if (device === null) return null;

  const { name, category, linkQuality, rateMbps } = device;
  const status =
    rateMbps === null
      ? t(`network.signal.${linkQuality}`)
      : t('format.rate', { rate: formatRate(rateMbps) });
  return (
    <Animated.View style={[styles.card, surfaceStyle, { height }, dragStyle]}>
      <DragHandle {...dragOptions} name={name} gesture={gesture} />
      <Touchable
        aria-label={[name, t('priority.rank', { rank: index + 1 }), status].join(', ')}
        onPress={() => navigation.navigate('DeviceDetail', { mac })}
        style={[layoutStyles.row, styles.button]}
      >
        {!isCompact && <IconTile icon={DEVICE_ICONS[category]} />}
        <View style={layoutStyles.fill}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <View style={layoutStyles.compactRow}>
            <SignalMeter linkQuality={linkQuality} />
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              isTabular
              style={layoutStyles.shrink}
            >
              {status}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        color="textSecondary"
        label={t('priority.remove', { name })}
        isDisabled={isDisabled}
        onPress={() => void removePriority(runtime, mac)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radius.card,
  },
  button: { flex: 1, alignSelf: 'stretch' },
});
