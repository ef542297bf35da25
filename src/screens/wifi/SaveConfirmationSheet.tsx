import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useNetwork } from '@/hooks/useNetwork';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectDevices } from '@/store/network/selectors';

interface SaveConfirmationSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

function selectAffectedDeviceCount(state: NetworkState): number {
  return selectDevices(state).filter(
    (device) => device.online && device.linkType === 'wireless' && !device.isGuest,
  ).length;
}

export function SaveConfirmationSheet(props: SaveConfirmationSheetProps) {
  const { t } = useTranslation();
  const count = useNetwork(selectAffectedDeviceCount);
  return (
    <ConfirmationSheet
      icon={RefreshCw}
      isDestructive={false}
      title={t('wifi.confirmation.title')}
      message={t('wifi.confirmation.message', { count })}
      confirmLabel={t('wifi.confirmation.confirm')}
      {...props}
    />
  );
}
