import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from './Services';

// A fixed UTC date keeps the phone's time zone and daylight saving out of an "HH:mm" value.
const createPickerDate = (timeOfDay: string) => new Date(`2000-01-01T${timeOfDay}:00Z`);
const getTimeOfDay = (pickerDate: Date) => pickerDate.toISOString().slice(11, 16);

/** Returns a function that closes the dialog without a result, if it is still open. */
function openAndroidDialog(value: Date, is24Hour: boolean, onResult: (date?: Date) => void) {
  let isOpen = true;

  function reportResult(date?: Date) {
    if (!isOpen) return;
    isOpen = false;
    onResult(date);
  }

  DateTimePickerAndroid.open({
    mode: 'time',
    value,
    timeZoneName: 'UTC',
    is24Hour,
    onValueChange: (_event, date) => reportResult(date),
    onDismiss: () => reportResult(),
    onError: () => reportResult(),
  });
  return () => {
    if (isOpen) void DateTimePickerAndroid.dismiss('time');
    isOpen = false;
  };
}

function AndroidTimeDialog({ value, uses24HourClock, onChange, onClose }: TimePickerProps) {
  const handleResult = useEffectEvent((date?: Date) => {
    if (date) onChange(getTimeOfDay(date));
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    openAndroidDialog(createPickerDate(value), uses24HourClock, (date) => handleResult(date)),
  );
  // The library's own component reopens the dialog whenever a callback changes identity.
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
