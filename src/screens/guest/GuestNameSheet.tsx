import { useTranslation } from 'react-i18next';

import { TextInputSheet } from '@/components/ui/TextInputSheet';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { getSsidErrorMessage } from '@/i18n/validationMessages';
import { updateGuestNetwork } from '@/store/actions/guestActions';

import type { GuestView } from './guestView';

interface GuestNameSheetProps {
  guest: GuestView;
  onClose: () => void;
}

export function GuestNameSheet({ guest, onClose }: GuestNameSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const mainSsid = useNetwork((state) => state.info?.ssid);
  return (
    <TextInputSheet
      title={t('guest.name.title')}
      field={{
        label: t('wifi.name'),
        hint: t(guest.isOn ? 'guest.rejoinHint' : 'wifi.nameHint'),
        autoCorrect: false,
      }}
      initialValue={guest.ssid}
      getError={(ssid) => getSsidErrorMessage(ssid, mainSsid)}
      onSubmit={(ssid) => updateGuestNetwork(runtime, { ssid })}
      onClose={onClose}
    />
  );
}
