import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DevicePickerSheet } from '@/components/network/DevicePickerSheet';
import { Notice } from '@/components/ui/Notice';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { markDevicesReviewed } from '@/store/actions/deviceReviewActions';
import { selectIsLive } from '@/store/network/selectors';

import { AssignDeviceSheet } from './AssignDeviceSheet';
import { useNewDevices, type NewDevice } from './useNewDevices';

/** Without this prompt, a child's phone would escape its rules by changing its private address. */
export function NewDevicesPrompt() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  const newDevices = useNewDevices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedDevice, setSelectedDevice] = useState<NewDevice>();
  const [newestDevice] = newDevices;
  const macs = newDevices.map(({ mac }) => mac);
  const count = newDevices.length;

  function selectDevice(mac: string) {
    setIsPickerOpen(false);
    setSelectedDevice(newDevices.find((device) => device.mac === mac));
  }

  return (
    <>
      {newestDevice && (
        <Notice
          icon={MonitorSmartphone}
          title={t('profiles.newDevices.title', { count })}
          message={t('profiles.newDevices.message', {
            count: count - 1,
            deviceName: newestDevice.name,
          })}
          actions={[
            {
              label: t('profiles.newDevices.assign'),
              isDisabled: !isLive,
              onPress: () => (count === 1 ? selectDevice(newestDevice.mac) : setIsPickerOpen(true)),
            },
            {
              label: t('profiles.newDevices.dismiss', { count }),
              color: 'textSecondary',
              onPress: () => markDevicesReviewed(runtime, macs),
            },
          ]}
        />
      )}
      {isPickerOpen && (
        <DevicePickerSheet
          title={t('profiles.newDevices.pickerTitle')}
          subtitle={t('profiles.newDevices.pickerSubtitle')}
          isListed={(device) => macs.includes(device.mac)}
          onSelect={selectDevice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedDevice && (
        <AssignDeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(undefined)} />
      )}
    </>
  );
}
