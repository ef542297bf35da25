import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfile } from '@/store/network/selectors';

import { useDevice } from '../useDevice';
import { ActionTile } from './ActionTile';
import { ProfileSheet } from './ProfileSheet';

export function ProfileAction({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = useDevice(mac, (device, state) => selectProfile(state, device.profileId)?.name);
  return (
    <>
      <ActionTile
        icon={Users}
        iconColor={name ? 'schedule' : 'text'}
        label={name ?? t('deviceDetail.actions.profile')}
        aria-label={name && t('deviceDetail.actions.assignedProfile', { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ProfileSheet mac={mac} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
