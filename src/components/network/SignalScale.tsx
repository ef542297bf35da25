import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createTint } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { getPositionInQualityRange } from '@/domain/placement';
import { getSignalQuality } from '@/domain/signal';

import { AppText } from '../ui/AppText';
import { LINK_GRAPHIC_COLORS } from './linkColors';

const QUALITIES = ['poor', 'fair', 'good'] as const;
const INACTIVE_OPACITY = 0.3;
const TRACK_HEIGHT = 8;
const MARKER_SIZE = 20;

/** Marks a signal between poor and good. Decorative: the text beside it names the quality. */
export function SignalScale({ signalDbm }: { signalDbm: number | null }) {
  const { t } = useTranslation();
  const colors = useColors();
  const position = getPositionInQualityRange(signalDbm);
  const markerColors = { backgroundColor: colors.text, borderColor: colors.surface };
  return (
    <View aria-hidden style={styles.scale}>
      {QUALITIES.map((quality) => {
        const isActive = quality === getSignalQuality(signalDbm);
        const color = colors[LINK_GRAPHIC_COLORS[quality]];
        const backgroundColor = isActive ? color : createTint(color, INACTIVE_OPACITY);
        return (
          <View key={quality} style={styles.segment}>
            <View style={[styles.track, { backgroundColor }]}>
              {isActive && position !== null && (
                <View>
                  <View style={[styles.marker, markerColors, { left: `${position * 100}%` }]} />
                </View>
              )}
            </View>
            <AppText variant="axis" color={isActive ? 'text' : 'textSecondary'} isCentered>
              {t(`network.quality.${quality}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  segment: { flex: 1, gap: 10 },
  track: { height: TRACK_HEIGHT, paddingHorizontal: MARKER_SIZE / 2, borderRadius: radius.round },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 3,
  },
});
