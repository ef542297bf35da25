import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/design-system/spacing';
import { isOvernight, type ScheduleTimes } from '@/domain/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPhoneOnHomeTime } from '@/hooks/useIsPhoneOnHomeTime';
import { useRuntime } from '@/hooks/useRuntime';

import { FieldMessage } from './FieldMessage';
import { TimeButton } from './TimeButton';

const TIME_FIELDS = ['start', 'end'] as const;

interface ScheduleTimeFieldsProps {
  times: ScheduleTimes;
  onChange: (changes: Partial<ScheduleTimes>) => void;
}

export function ScheduleTimeFields({ times, onChange }: ScheduleTimeFieldsProps) {
  const { t } = useTranslation();
  const { services, localeSettings } = useRuntime();
  const { formatTimeOfDay } = useFormatters();
  const uses24HourClock = useStore(localeSettings, (settings) => settings.uses24HourClock);
  const isPhoneOnHomeTime = useIsPhoneOnHomeTime();
  const [activeField, setActiveField] = useState<keyof ScheduleTimes | null>(null);

  function togglePicker(field: keyof ScheduleTimes) {
    Keyboard.dismiss();
    setActiveField(field === activeField ? null : field);
  }

  return (
    <>
      <View style={styles.buttons}>
        {TIME_FIELDS.map((field) => (
          <TimeButton
            key={field}
            label={t(`profileEdit.schedule.${field}`)}
            time={formatTimeOfDay(times[field])}
            isNextDay={field === 'end' && isOvernight(times)}
            isActive={field === activeField}
            onPress={() => togglePicker(field)}
          />
        ))}
      </View>
      {activeField && (
        <services.TimePicker
          key={activeField}
          label={t(`profileEdit.schedule.${activeField}`)}
          value={times[activeField]}
          uses24HourClock={uses24HourClock}
          onChange={(time) => onChange({ [activeField]: time })}
          onClose={() => setActiveField(null)}
        />
      )}
      {!isPhoneOnHomeTime && <FieldMessage message={t('profileEdit.schedule.homeTime')} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
