import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useReportedDevice } from '@/components/network/useReportedDevice';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useFormatters } from '@/hooks/useFormatters';

const METER_HEIGHT = 5;

interface DeviceUsageRowProps {
  mac: string;
  totalBytes: number;
  /** The usage that fills the meter. */
  peakBytes: number;
}

export function DeviceUsageRow({ mac, totalBytes, peakBytes }: DeviceUsageRowProps) {
  const navigation = useNavigation();
  const colors = useColors();
  const { name, icon, isRemoved } = useReportedDevice(mac);
  const usage = useFormatters().formatBytes(totalBytes);
  const fillStyle = {
    width: `${(100 * totalBytes) / peakBytes}%`,
    backgroundColor: isRemoved ? colors.textSecondary : colors.accent,
  } as const;

  const content = (
    <View style={[layoutStyles.row, styles.row]}>
      <IconTile icon={icon} />
      <View style={[layoutStyles.fill, layoutStyles.compactStack]}>
        <View style={layoutStyles.wrappingRow}>
          <AppText variant="rowTitle" style={layoutStyles.shrink}>
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isTabular>
            {usage}
          </AppText>
        </View>
        <View style={[styles.meter, { backgroundColor: colors.surfaceRaised }]}>
          <View style={[styles.meter, fillStyle]} />
        </View>
      </View>
    </View>
  );
  if (isRemoved) return <View accessible>{content}</View>;

  return (
    <Touchable
      aria-label={`${name}, ${usage}`}
      onPress={() => navigation.navigate('DeviceDetail', { mac })}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  meter: { height: METER_HEIGHT, minWidth: METER_HEIGHT, borderRadius: radius.round },
});
