import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { setProtection } from '@/store/actions/protectionActions';
import { selectIsLive } from '@/store/network/selectors';

export function ProtectionCard() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  const protection = useNetwork((state) => state.info?.protection);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestChange(isEnabled: boolean) {
    if (isEnabled) void setProtection(runtime, true);
    else setIsConfirming(true);
  }

  if (!protection) return null;
  if (!protection.isSupported) {
    return (
      <Notice
        icon={ShieldOff}
        color="textSecondary"
        title={t('security.protection.unsupported.title')}
        message={t('security.protection.unsupported.message')}
      />
    );
  }

  const { isEnabled } = protection;
  const setting = isEnabled ? 'on' : 'off';
  return (
    <>
      <ListCard>
        <ListRow
          icon={isEnabled ? ShieldCheck : ShieldOff}
          iconColor={isEnabled ? 'accent' : 'danger'}
          title={t(`security.protection.${setting}.title`)}
          subtitle={t(`security.protection.${setting}.message`)}
          trailing={
            <Toggle
              label={t('security.protection.label')}
              isOn={isEnabled}
              isDisabled={!isLive}
              onChange={requestChange}
            />
          }
        />
      </ListCard>
      {isConfirming && (
        <ConfirmationSheet
          icon={ShieldOff}
          title={t('security.protection.turnOff.title')}
          message={t('security.protection.turnOff.message')}
          confirmLabel={t('security.protection.turnOff.confirm')}
          cancelLabel={t('security.protection.turnOff.cancel')}
          onConfirm={() => void setProtection(runtime, false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
