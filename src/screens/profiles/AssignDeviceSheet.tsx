import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '@/api/gateway/generated/types';
import { ProfileAvatar } from '@/components/network/ProfileAvatar';
import { ProfileNote } from '@/components/network/ProfileNote';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { isPrivateMac } from '@/domain/macAddress';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { assignDevice } from '@/store/actions/deviceActions';
import { markDevicesReviewed } from '@/store/actions/deviceReviewActions';
import { selectIsLive } from '@/store/network/selectors';
import { showSuccessToast } from '@/store/overlay';

import type { NewDevice } from './useNewDevices';

interface AssignDeviceSheetProps {
  device: NewDevice;
  onClose: () => void;
}

export function AssignDeviceSheet({
  device: { mac, name: deviceName },
  onClose,
}: AssignDeviceSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  const profiles = useNetwork((state) => state.profiles);

  async function assignToProfile({ id, name }: Profile) {
    onClose();
    const { isSuccess } = await assignDevice(runtime, mac, id);
    if (isSuccess) {
      showSuccessToast(runtime, t('profiles.newDevices.assigned', { deviceName, name }));
    }
  }

  function leaveUnassigned() {
    onClose();
    void markDevicesReviewed(runtime, [mac]);
  }

  function openDeviceDetail() {
    onClose();
    navigation.navigate('DeviceDetail', { mac });
  }

  return (
    <Sheet title={t('profiles.newDevices.assignTitle')} subtitle={deviceName} onClose={onClose}>
      {isPrivateMac(mac) && (
        <ProfileNote icon={EyeOff} color="info" message={t('profiles.newDevices.privateAddress')} />
      )}
      <ListCard>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            leading={<ProfileAvatar profile={profile} />}
            title={profile.name}
            aria-label={profile.name}
            isDisabled={!isLive}
            onPress={() => assignToProfile(profile)}
          />
        ))}
      </ListCard>
      <View style={layoutStyles.compactStack}>
        <Button
          variant="secondary"
          label={t('profiles.newDevices.leaveUnassigned')}
          onPress={leaveUnassigned}
        />
        <TextButton label={t('profiles.newDevices.viewDevice')} onPress={openDeviceDetail} />
      </View>
    </Sheet>
  );
}
