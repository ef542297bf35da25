import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { getDisplayName } from '@/domain/device';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteDevice } from '@/store/actions/deviceActions';
import { selectIsLive } from '@/store/network/selectors';
import { showSuccessToast } from '@/store/overlay';

import { useDevice } from '../useDevice';

export function RemoveDeviceButton({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const target = useDevice(mac, (device, state) => ({
    name: getDisplayName(device),
    isOnline: device.online,
    isLive: selectIsLive(state),
  }));
  if (!target) return null;
  const { name, isOnline, isLive } = target;

  async function removeDevice() {
    navigation.goBack();
    const { isSuccess } = await deleteDevice(runtime, mac);
    if (isSuccess) showSuccessToast(runtime, t('deviceDetail.remove.done', { name }));
  }

  return (
    <>
      {!isOnline && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('deviceDetail.remove.action')}
          isDisabled={!isLive}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          icon={Trash}
          title={t('deviceDetail.remove.title', { name })}
          message={t('deviceDetail.remove.message')}
          confirmLabel={t('deviceDetail.remove.confirm')}
          onConfirm={removeDevice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
