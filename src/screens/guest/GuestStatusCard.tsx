import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { getGuestRemainingMs } from '@/domain/guest';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDuration } from '@/i18n/formatters';
import { disableGuestNetwork } from '@/store/actions/guestActions';

import type { GuestView } from './guestView';

interface GuestStatusCardProps {
  guest: GuestView;
  onEnable: () => void;
}

export function GuestStatusCard({ guest, onEnable }: GuestStatusCardProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatLabelledHomeTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const guestCount = guest.guestCount ?? 0;
  const timeLeft = useNetwork((state) => {
    const remainingMs = state.guest && getGuestRemainingMs(state.guest, state.now);
    if (remainingMs === null) return t('guest.unlimitedSummary');
    const time = formatLabelledHomeTime(new Date(state.now.getTime() + remainingMs), state.now);
    return t('guest.timeLeft', { duration: formatDuration(remainingMs), time });
  });

  function handleToggle(isOn: boolean) {
    if (isOn) onEnable();
    else if (guestCount > 0) setIsConfirming(true);
    else void disableGuestNetwork(runtime);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={UserPlus}
          iconColor={guest.isOn ? 'accent' : 'textSecondary'}
          title={t(guest.isOn ? 'guest.on' : 'guest.off')}
          subtitle={guest.isOn ? timeLeft : t('guest.offSummary')}
          trailing={
            <Toggle
              label={t('guest.toggle')}
              isOn={guest.isOn}
              isDisabled={!guest.canEdit}
              onChange={handleToggle}
            />
          }
        />
      </ListCard>
      {isConfirming && (
        <ConfirmationSheet
          icon={WifiOff}
          title={t('guest.turnOff.title')}
          message={t('guest.turnOff.message', { count: guestCount })}
          confirmLabel={t('guest.turnOff.confirm')}
          onConfirm={() => disableGuestNetwork(runtime)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
