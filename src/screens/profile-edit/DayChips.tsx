import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { createTint } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { MIN_TOUCH_SIZE, spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { listWeekdays, toggleDay } from '@/domain/schedule';
import { useRuntime } from '@/hooks/useRuntime';
import { formatWeekday } from '@/i18n/scheduleFormatters';

import { useFirstWeekday } from './useFirstWeekday';

const CHIP_SIZE = 40;

interface DayChipsProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function DayChips({ days, onChange }: DayChipsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useRuntime().services;
  const weekdays = listWeekdays(useFirstWeekday());
  const selectedStyle = {
    backgroundColor: createTint(colors.schedule),
    borderColor: colors.schedule,
  };
  const unselectedStyle = {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.surfaceRaised,
  };

  function toggleWeekday(weekday: number) {
    haptics.playSelection();
    onChange(toggleDay(days, weekday));
  }

  return (
    <View style={layoutStyles.compactStack}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {t('profileEdit.schedule.days')}
      </AppText>
      <View style={[styles.chips, { minWidth: weekdays.length * MIN_TOUCH_SIZE }]}>
        {weekdays.map((weekday) => {
          const isSelected = days.includes(weekday);
          return (
            <Touchable
              key={weekday}
              accessibilityRole="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[layoutStyles.centered, styles.touchTarget]}
            >
              <View
                style={[
                  layoutStyles.centered,
                  styles.chip,
                  isSelected ? selectedStyle : unselectedStyle,
                ]}
              >
                <AppText
                  variant="button"
                  color={isSelected ? 'schedule' : 'textSecondary'}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {formatWeekday(weekday, 'initial')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
  // On a 320 pt screen, seven touch targets extend into the sheet's margins.
  chips: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
  },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  chip: { width: CHIP_SIZE, height: CHIP_SIZE, borderRadius: radius.round, borderWidth: 1.5 },
});
