import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { WifiCredentialsCard } from '@/components/network/WifiCredentialsCard';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';

import type { GuestView } from './guestView';

export type GuestField = 'name' | 'password';

interface GuestCredentialsCardProps {
  guest: GuestView;
  /** Whether turning the guest network on replaces its password. */
  isPasswordRenewed: boolean;
  onRenewalChange: (isPasswordRenewed: boolean) => void;
  onEdit: (field: GuestField) => void;
}

export function GuestCredentialsCard({
  guest,
  isPasswordRenewed,
  onRenewalChange,
  onEdit,
}: GuestCredentialsCardProps) {
  const { t } = useTranslation();

  function renderEditButton(field: GuestField) {
    return (
      <IconButton
        variant="plain"
        color="textSecondary"
        icon={Pencil}
        label={t(`guest.${field}.edit`)}
        isDisabled={!guest.canEdit}
        onPress={() => onEdit(field)}
      />
    );
  }

  return (
    <WifiCredentialsCard
      ssid={guest.ssid}
      password={guest.password}
      isPasswordObsolete={!guest.isOn && isPasswordRenewed}
      ssidAction={renderEditButton('name')}
      passwordAction={renderEditButton('password')}
    >
      {!guest.isOn && (
        <ListRow
          title={t('guest.renewal.title')}
          subtitle={t(isPasswordRenewed ? 'guest.renewal.on' : 'guest.renewal.off')}
          trailing={
            <Toggle
              label={t('guest.renewal.title')}
              isOn={isPasswordRenewed}
              isDisabled={!guest.canEdit}
              onChange={onRenewalChange}
            />
          }
        />
      )}
    </WifiCredentialsCard>
  );
}
