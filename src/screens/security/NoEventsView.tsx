import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNetwork } from '@/hooks/useNetwork';

import { ProtectionCard } from './ProtectionCard';

const { camera, laptop, phone, tablet } = DEVICE_ICONS;
const SATELLITES = [laptop, camera, tablet, phone].map((icon) => ({ icon }));

export function NoEventsView() {
  const { t } = useTranslation();
  const protection = useNetwork((state) => state.info?.protection);

  // "No threats blocked" would suggest that the gateway is checking for them.
  if (!protection?.isSupported) {
    return (
      <EmptyState
        icon={ShieldOff}
        color="textSecondary"
        satellites={SATELLITES}
        title={t('security.protection.unsupported.title')}
        message={t('security.protection.unsupported.message')}
      />
    );
  }
  const { isEnabled } = protection;
  return (
    <>
      <ProtectionCard />
      <EmptyState
        icon={isEnabled ? ShieldCheck : ShieldOff}
        color={isEnabled ? 'accent' : 'textSecondary'}
        satellites={SATELLITES}
        title={t('security.empty.title')}
        message={t(isEnabled ? 'security.empty.on' : 'security.empty.off')}
      />
    </>
  );
}
