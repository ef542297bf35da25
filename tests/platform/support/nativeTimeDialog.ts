import { NativeModules } from 'react-native';

export const nativeTimeDialog = { open: jest.fn(), dismiss: jest.fn() };

/** A `jest.mock` factory: on Android the library requires all four native modules when it loads. */
export function loadDateTimePicker() {
  Object.assign(NativeModules, {
    RNCTimePicker: nativeTimeDialog,
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  return jest.requireActual('@react-native-community/datetimepicker');
}
