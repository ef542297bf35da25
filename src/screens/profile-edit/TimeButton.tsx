import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { joinDetails } from '@/i18n/formatters';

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
  const borderColor = isActive ? colors.schedule : colors.surfaceRaised;
  return (
    <Touchable
      aria-expanded={isActive}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surfaceRaised, borderColor }]}
    >
      <AppText variant="secondary" color="textSecondary">
        {joinDetails(label, isNextDay && t('profileEdit.schedule.nextDay'))}
      </AppText>
      <AppText variant="title">{time}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two share a line, unless a time needs more than half of it.
  button: {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
