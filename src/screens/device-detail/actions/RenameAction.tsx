import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RenameSheet } from '@/components/ui/RenameSheet';
import { getDisplayName } from '@/domain/device';
import { useRuntime } from '@/hooks/useRuntime';
import { renameDevice } from '@/store/actions/deviceActions';

import { useDevice } from '../useDevice';
import { ActionTile } from './ActionTile';

export function RenameAction({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = useDevice(mac, (device) => ({
    customName: device.customName,
    automaticName: getDisplayName({ ...device, customName: null }),
  }));
  return (
    <>
      <ActionTile
        icon={Pencil}
        label={t('deviceDetail.actions.rename')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && names && (
        <DeviceNameSheet mac={mac} {...names} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface DeviceNameSheetProps {
  mac: string;
  customName: string | null;
  automaticName: string;
  onClose: () => void;
}

function DeviceNameSheet({ mac, customName, automaticName, onClose }: DeviceNameSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // `customName` changes optimistically, which would resize the sheet while it saves.
  const [initialName] = useState(customName);

  function restoreAutomaticName() {
    onClose();
    void renameDevice(runtime, mac, null);
  }

  return (
    <RenameSheet
      title={t('deviceDetail.rename.title')}
      field={{
        label: t('deviceDetail.rename.field'),
        hint: t('deviceDetail.rename.automaticName', { name: automaticName }),
      }}
      initialValue={initialName ?? ''}
      onSubmit={(name) => renameDevice(runtime, mac, name)}
      onClose={onClose}
    >
      {initialName !== null && (
        <Button
          variant="secondary"
          label={t('deviceDetail.rename.useAutomaticName')}
          onPress={restoreAutomaticName}
        />
      )}
    </RenameSheet>
  );
}
