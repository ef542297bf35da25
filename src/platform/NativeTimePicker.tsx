import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from './Services';

// A fixed UTC date keeps the phone's time zone and daylight saving out of an "HH:mm" value.
const createPickerDate = (timeOfDay: string) => new Date(`2000-01-01T${timeOfDay}:00Z`);
const getTimeOfDay = (pickerDate: Date) => pickerDate.toISOString().slice(11, 16);

function AndroidTimeDialog({ value, uses24HourClock, onChange, onClose }: TimePickerProps) {
  // The library's component reopens the dialog whenever a callback changes identity.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate(value),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => {
        onChange(getTimeOfDay(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimeWheel({ label, value, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      value={createPickerDate(value)}
      timeZoneName="UTC"
      onValueChange={(_event, date) => onChange(getTimeOfDay(date))}
      style={styles.wheel}
    />
  );
}

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeWheel {...props} />;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
