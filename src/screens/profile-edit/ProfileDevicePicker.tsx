import { useTranslation } from 'react-i18next';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { DevicePickerSheet } from '@/components/network/DevicePickerSheet';
import { Button } from '@/components/ui/Button';
import { getDeviceDescription } from '@/domain/device';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';

import { OwnPhoneWarning } from './OwnPhoneWarning';
import { useOtherProfileName } from './useOtherProfileName';
import type { ProfileEditor } from './useProfileEditor';

interface ProfileDevicePickerProps {
  editor: ProfileEditor;
  onClose: () => void;
}

export function ProfileDevicePicker({ editor, onClose }: ProfileDevicePickerProps) {
  const { t } = useTranslation();
  const getOtherProfileName = useOtherProfileName(editor.profileId);
  const ownPhoneMac = useNetwork((state) => state.info?.requesterMac);
  const { deviceMacs } = editor;

  function describeDevice(device: ClientDevice) {
    const name = getOtherProfileName(device);
    const key = deviceMacs.includes(device.mac) ? 'movesFrom' : 'inProfile';
    return joinDetails(
      device.mac === ownPhoneMac && t('network.thisPhone'),
      name === undefined ? getDeviceDescription(device) : t(`profileEdit.devices.${key}`, { name }),
    );
  }

  return (
    <DevicePickerSheet
      title={t('profileEdit.devices.chooseLabel')}
      subtitle={t('profileEdit.devices.selectedCount', { count: deviceMacs.length })}
      selectedMacs={deviceMacs}
      getSubtitle={describeDevice}
      onSelect={(mac) => editor.setDeviceAssigned(mac, !deviceMacs.includes(mac))}
      onClose={onClose}
      footer={
        <>
          <OwnPhoneWarning deviceMacs={deviceMacs} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    />
  );
}
