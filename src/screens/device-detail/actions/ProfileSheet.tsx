import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '@/components/network/ProfileAvatar';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { getDisplayName } from '@/domain/device';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { assignDevice } from '@/store/actions/deviceActions';
import { checkProfileCapacity } from '@/store/actions/profileActions';
import { selectIsLive, selectProfile } from '@/store/network/selectors';

import { useDevice } from '../useDevice';
import { selectProfileChoices, type ProfileChoice } from './profileChoices';

export function ProfileSheet({ mac, onClose }: { mac: string; onClose: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const deviceName = useDevice(mac, getDisplayName);
  const assignedId = useDevice(
    mac,
    (device, state) => selectProfile(state, device.profileId)?.id ?? null,
  );
  const choices = useNetwork((state) => selectProfileChoices(state, mac, formatters));
  const [unconfirmedChoice, setUnconfirmedChoice] = useState<ProfileChoice | null>(null);

  function assignProfile(profileId: string | null) {
    onClose();
    if (profileId === assignedId) return;
    runtime.services.haptics.playSelection();
    void assignDevice(runtime, mac, profileId);
  }

  function chooseProfile(choice: ProfileChoice) {
    if (choice.ownPhoneWarning && choice.id !== assignedId) setUnconfirmedChoice(choice);
    else assignProfile(choice.id);
  }

  function createProfile() {
    if (!checkProfileCapacity(runtime)) return;
    onClose();
    navigation.navigate('ProfileEdit', { profileId: null, initialDeviceMacs: [mac] });
  }

  if (unconfirmedChoice?.ownPhoneWarning) {
    return (
      <ConfirmationSheet
        icon={Smartphone}
        title={t('deviceDetail.profile.ownPhone.title', { name: unconfirmedChoice.name })}
        message={unconfirmedChoice.ownPhoneWarning}
        confirmLabel={t('deviceDetail.profile.ownPhone.confirm')}
        onConfirm={() => assignProfile(unconfirmedChoice.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('deviceDetail.profile.title')}
      subtitle={t('deviceDetail.profile.subtitle', { name: deviceName ?? mac })}
      onClose={onClose}
    >
      <ListCard>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.id}
            leading={<ProfileAvatar profile={choice} />}
            title={choice.name}
            subtitle={choice.summary}
            isSelected={choice.id === assignedId}
            isDisabled={!isLive}
            onPress={() => chooseProfile(choice)}
          />
        ))}
        <ChoiceRow
          icon={UserRoundX}
          iconColor="textSecondary"
          title={t('deviceDetail.profile.none')}
          subtitle={t('deviceDetail.profile.noRules')}
          isSelected={assignedId === null}
          isDisabled={!isLive}
          onPress={() => assignProfile(null)}
        />
      </ListCard>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('profiles.newProfile')}
        isDisabled={!isLive}
        onPress={createProfile}
      />
    </Sheet>
  );
}
