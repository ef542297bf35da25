import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WifiConfig, WifiCredentials } from '@/api/gateway/generated/types';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { MIN_WIFI_PASSWORD_LENGTH } from '@/domain/wifi';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import {
  getOuterSpaceHint,
  getSsidErrorMessage,
  getWifiPasswordErrorMessage,
} from '@/i18n/validationMessages';
import { changeWifiCredentials, type WifiChange } from '@/store/actions/wifiActions';
import { selectIsLive } from '@/store/network/selectors';

import { NetworkSummary } from './NetworkSummary';
import { NotSavedNotice } from './NotSavedNotice';
import { PasswordField } from './PasswordField';
import { RejoinExitGuard } from './RejoinExitGuard';
import { SaveConfirmationSheet } from './SaveConfirmationSheet';
import { WifiLayout } from './WifiLayout';

interface WifiFormProps {
  config: WifiConfig;
  /** The input of an earlier attempt that the gateway did not apply. */
  unsavedCredentials: WifiCredentials | null;
  onSent: (change: WifiChange) => void;
  onRefresh: () => Promise<unknown>;
}

export function WifiForm({ config, unsavedCredentials, onSent, onRefresh }: WifiFormProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  const guestSsid = useNetwork((state) => state.guest?.ssid);
  const [editedSsid, setEditedSsid] = useState(unsavedCredentials?.ssid);
  const [editedPassword, setEditedPassword] = useState(unsavedCredentials?.password);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const ssid = editedSsid ?? config.ssid;
  const password = editedPassword ?? config.password;
  const ssidError = getSsidErrorMessage(ssid, guestSsid);
  const passwordError = getWifiPasswordErrorMessage(password);
  const hasChanges = ssid !== config.ssid || password !== config.password;
  const canSave = isLive && hasChanges && ssidError === null && passwordError === null;

  async function saveCredentials() {
    setIsSaving(true);
    const change = await changeWifiCredentials(runtime, { ssid, password });
    setIsSaving(false);
    if (change) onSent(change);
  }

  const footer = (
    <Button
      label={t('common.save')}
      isDisabled={!canSave}
      isBusy={isSaving}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <WifiLayout footer={footer} onRefresh={onRefresh}>
      {!isSaving && <ConnectionNotice />}
      {unsavedCredentials ? (
        <NotSavedNotice />
      ) : (
        <NetworkSummary ssid={config.ssid} updatedAt={config.updatedAt} />
      )}
      <TextField
        autoCorrect={false}
        enterKeyHint="done"
        label={t('wifi.name')}
        hint={getOuterSpaceHint(ssid) ?? t('wifi.nameHint')}
        value={ssid}
        error={ssidError}
        readOnly={isSaving}
        onChangeText={setEditedSsid}
      />
      <PasswordField
        enterKeyHint="done"
        label={t('wifi.password')}
        hint={
          getOuterSpaceHint(password) ??
          t('wifi.passwordHint', { minLength: MIN_WIFI_PASSWORD_LENGTH })
        }
        value={password}
        error={passwordError}
        readOnly={isSaving}
        onChangeText={setEditedPassword}
      />
      <Notice
        icon={RefreshCw}
        color="warning"
        title={t('wifi.warning.title')}
        message={t('wifi.warning.message')}
      />
      {isConfirming && (
        <SaveConfirmationSheet onConfirm={saveCredentials} onClose={() => setIsConfirming(false)} />
      )}
      {isSaving ? <RejoinExitGuard /> : <UnsavedChangesGuard hasUnsavedChanges={hasChanges} />}
    </WifiLayout>
  );
}
