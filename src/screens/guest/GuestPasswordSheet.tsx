import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextInputSheet } from '@/components/ui/TextInputSheet';
import { generateWifiPassword, MIN_WIFI_PASSWORD_LENGTH } from '@/domain/wifi';
import { useRuntime } from '@/hooks/useRuntime';
import { getWifiPasswordErrorMessage } from '@/i18n/validationMessages';
import { updateGuestNetwork } from '@/store/actions/guestActions';
import { showSuccessToast } from '@/store/overlay';

import type { GuestView } from './guestView';

interface GuestPasswordSheetProps {
  guest: GuestView;
  onSaved?: () => void;
  onClose: () => void;
}

export function GuestPasswordSheet({ guest, onSaved, onClose }: GuestPasswordSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hint = guest.isOn
    ? t('guest.rejoinHint')
    : t('wifi.passwordHint', { minLength: MIN_WIFI_PASSWORD_LENGTH });

  async function savePassword(password: string) {
    const result = await updateGuestNetwork(runtime, { password });
    if (result.isSuccess) onSaved?.();
    return result;
  }

  async function saveGeneratedPassword() {
    onClose();
    const password = generateWifiPassword(runtime.services.random.getRandomBytes);
    const { isSuccess } = await savePassword(password);
    if (isSuccess) showSuccessToast(runtime, t('guest.password.generated'));
  }

  return (
    <TextInputSheet
      title={t('guest.password.title')}
      field={{ label: t('wifi.password'), hint, isVerbatim: true }}
      initialValue={guest.password ?? ''}
      getError={getWifiPasswordErrorMessage}
      onSubmit={savePassword}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('guest.password.generate')}
        onPress={saveGeneratedPassword}
      />
    </TextInputSheet>
  );
}
