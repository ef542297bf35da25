import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { ColorName } from '@/design-system/colors';
import { spacing } from '@/design-system/spacing';
import { getGaugeFraction } from '@/domain/speedTest';

import { GAUGE_SIZES } from './gaugeAppearance';
import { GaugeArc } from './GaugeArc';

/** The largest scale at which four digits fit inside the arc. */
const MAX_INNER_FONT_SCALE = 1.15;

interface GaugeProps {
  size: keyof typeof GAUGE_SIZES;
  label: string;
  /** 0 means not measured. */
  value: number;
  unit: string;
  scale: number[];
  color: ColorName;
  formatValue: (value: number) => string;
  /** Tick labels, positioned from the gauge's centre. */
  children?: ReactNode;
}

export function Gauge({
  size,
  label,
  value,
  unit,
  scale,
  color,
  formatValue,
  children,
}: GaugeProps) {
  const { t } = useTranslation();
  const { diameter } = GAUGE_SIZES[size];
  const isLarge = size === 'large';
  const isMeasured = value > 0;
  const summary = isMeasured
    ? t('speedTest.gauge', { label, value: formatValue(value), unit })
    : t('speedTest.emptyGauge', { label });
  const captionProps = {
    variant: isLarge ? 'secondary' : 'axis',
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_INNER_FONT_SCALE,
  } as const;

  return (
    <View accessible accessibilityRole="image" aria-label={summary} style={layoutStyles.centered}>
      <View style={[layoutStyles.centered, { width: diameter, height: diameter }]}>
        <GaugeArc {...GAUGE_SIZES[size]} fraction={getGaugeFraction(value, scale)} color={color} />
        {children}
        {isLarge && <AppText {...captionProps}>{label}</AppText>}
        <AppText
          variant="heading"
          color={isMeasured ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={isLarge ? 1 : MAX_INNER_FONT_SCALE}
          isTabular
          style={isLarge && styles.largeValue}
        >
          {isMeasured ? formatValue(value) : '–'}
        </AppText>
        <AppText {...captionProps}>{unit}</AppText>
      </View>
      {!isLarge && (
        <AppText variant="secondary" color="textSecondary" style={styles.outerLabel}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  largeValue: { fontSize: 48, lineHeight: 54, letterSpacing: -2 },
  outerLabel: { marginTop: -spacing.sm },
});
