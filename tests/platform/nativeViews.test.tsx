import { act, render, screen } from '@testing-library/react-native';
import nativeCamera from 'expo-camera/build/ExpoCameraManager';

import { camera } from '@/platform/camera';
import { NativeTimePicker } from '@/platform/NativeTimePicker';

import { nativeTimeDialog } from './support/nativeTimeDialog';
import { describePlatform } from './support/platformSuites';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./support/nativeTimeDialog').loadDateTimePicker(),
);

describe('camera', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, true],
    [{ status: 'denied', granted: false, canAskAgain: false }, false],
  ])('maps the permission response %j to %s', async (response, expected) => {
    nativeCamera.requestCameraPermissionsAsync.mockResolvedValueOnce(response);

    expect(await camera.requestPermission()).toBe(expected);
  });

  it.each([
    ['`data` when it is the only text, as on iOS', { data: 'payload' }],
    ['`raw` rather than the display text of Android', { data: 'display', raw: 'payload' }],
  ])('reports %s', (_description, barcode) => {
    const onScan = jest.fn();
    render(<camera.QrScanner onScan={onScan} />);

    screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'qr', ...barcode } });

    expect(onScan.mock.calls).toEqual([['payload']]);
  });
});

describe('NativeTimePicker', () => {
  const INITIAL_TIMESTAMP = Date.UTC(2000, 0, 1, 21, 0);
  const PICKED_TIMESTAMP = Date.UTC(2000, 0, 1, 0, 5);

  function renderPicker() {
    const props = {
      label: 'Starts',
      value: '21:00',
      uses24HourClock: false,
      onChange: jest.fn(),
      onClose: jest.fn(),
    };
    render(<NativeTimePicker {...props} />);
    return props;
  }

  describePlatform('ios', () => {
    it('shows the value in UTC, whatever the time zone of the phone', () => {
      renderPicker();

      expect(screen.getByLabelText('Starts').props).toMatchObject({
        date: INITIAL_TIMESTAMP,
        timeZoneName: 'UTC',
      });
    });

    it('reports the picked time and stays open', () => {
      const { onChange, onClose } = renderPicker();

      screen.root.props.onChange({ nativeEvent: { timestamp: PICKED_TIMESTAMP } });

      expect(onChange.mock.calls).toEqual([['00:05']]);
      expect(onClose).not.toHaveBeenCalled();
    });
  });

  describePlatform('android', () => {
    const PICKED_RESULT = { action: 'timeSetAction', timestamp: PICKED_TIMESTAMP, utcOffset: 0 };
    const DISMISSED_RESULT = { action: 'dismissedAction' };
    let resolveDialog;
    const closeDialog = (result) => act(async () => resolveDialog(result));

    beforeEach(() => {
      nativeTimeDialog.open
        .mockReset()
        .mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
      nativeTimeDialog.dismiss
        .mockReset()
        .mockImplementation(async () => resolveDialog(DISMISSED_RESULT));
    });

    it('opens one dialog in UTC, however often it renders', () => {
      const props = renderPicker();

      screen.rerender(<NativeTimePicker {...props} onChange={jest.fn()} />);

      expect(nativeTimeDialog.open.mock.calls).toMatchObject([
        [{ value: INITIAL_TIMESTAMP, timeZoneName: 'UTC', is24Hour: false }],
      ]);
    });

    it('reports the picked time to the latest onChange and closes', async () => {
      const props = renderPicker();
      const onChange = jest.fn();
      screen.rerender(<NativeTimePicker {...props} onChange={onChange} />);

      await closeDialog(PICKED_RESULT);

      expect(onChange.mock.calls).toEqual([['00:05']]);
      expect(props.onClose).toHaveBeenCalledTimes(1);
    });

    it('closes without a change when the user cancels', async () => {
      const { onChange, onClose } = renderPicker();

      await closeDialog(DISMISSED_RESULT);

      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('closes when the dialog fails to open', async () => {
      const { onClose } = renderPicker();

      await closeDialog(Promise.reject(new Error('Not attached to an Activity')));

      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('dismisses the dialog without a callback when it unmounts', async () => {
      const { onClose } = renderPicker();

      screen.unmount();
      await jest.advanceTimersByTimeAsync(0);

      expect(nativeTimeDialog.dismiss).toHaveBeenCalledTimes(1);
      expect(onClose).not.toHaveBeenCalled();
    });
  });
});
