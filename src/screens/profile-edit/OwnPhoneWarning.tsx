import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ProfileNote } from '@/components/network/ProfileNote';
import { useNetwork } from '@/hooks/useNetwork';

/** Renders only when `deviceMacs` includes the phone that runs the app. */
export function OwnPhoneWarning({ deviceMacs }: { deviceMacs: string[] }) {
  const { t } = useTranslation();
  const ownPhoneMac = useNetwork((state) => state.info?.requesterMac);
  if (!ownPhoneMac || !deviceMacs.includes(ownPhoneMac)) return null;

  return (
    <ProfileNote
      icon={TriangleAlert}
      color="warning"
      message={t('profileEdit.devices.ownPhoneWarning')}
    />
  );
}
