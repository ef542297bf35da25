import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { joinDetails } from '@/i18n/formatters';

/** Fits "10:30 PM". Two buttons share a line unless the text is enlarged. */
const MIN_BUTTON_WIDTH = 140;

interface TimeButtonProps {
  label: string;
  time: string;
  isNextDay: boolean;
  /** True while its picker is open. */
  isActive: boolean;
  onPress: () => void;
}

export function TimeButton({ label, time, isNextDay, isActive, onPress }: TimeButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompactLayout = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_BUTTON_WIDTH * fontScale;
  const borderColor = isActive ? colors.schedule : colors.surfaceRaised;
  return (
    <Touchable
      aria-expanded={isActive}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surfaceRaised, borderColor, flexBasis }]}
    >
      <AppText variant="secondary" color="textSecondary">
        {joinDetails(label, isNextDay && t('profileEdit.schedule.nextDay'))}
      </AppText>
      <AppText variant={isCompactLayout ? 'heading' : 'title'}>{time}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
