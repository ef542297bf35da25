import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design-system/useColors';
import type { LinkQuality } from '@/domain/signal';

import { Icon } from '../ui/Icon';
import { LINK_GRAPHIC_COLORS } from './linkColors';

const BAR_HEIGHTS = [5, 8, 12];
const FILLED_BAR_COUNTS = { good: 3, fair: 2, poor: 1, unknown: 0, offline: 0 };

/** Decorative: the row that holds it names the quality in its label. */
export function SignalMeter({ linkQuality }: { linkQuality: LinkQuality }) {
  const colors = useColors();
  const color = LINK_GRAPHIC_COLORS[linkQuality];
  if (linkQuality === 'wired') return <Icon icon={EthernetPort} color={color} size={14} />;

  return (
    <View aria-hidden style={styles.meter}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = colors[index < FILLED_BAR_COUNTS[linkQuality] ? color : 'border'];
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    width: 14,
  },
  bar: { width: 3.5, borderRadius: 1 },
});
