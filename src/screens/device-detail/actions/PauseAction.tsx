import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { PauseSheet } from '@/components/network/PauseSheet';
import { IconTile } from '@/components/ui/IconTile';
import { isPauseActive, NO_PAUSE, type PauseRule } from '@/domain/access';
import { getDisplayName } from '@/domain/device';
import { useRuntime } from '@/hooks/useRuntime';
import { setDevicePause } from '@/store/actions/deviceActions';
import { selectProfile } from '@/store/network/selectors';

import { useDevice } from '../useDevice';
import { ActionTile } from './ActionTile';

export function PauseAction({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const target = useDevice(mac, (device, state) => ({
    name: getDisplayName(device),
    category: device.category,
    isPaused: isPauseActive(device, state.now),
    profile: selectProfile(state, device.profileId),
    isOwnPhone: mac === state.info?.requesterMac,
  }));
  if (!target) return null;

  function applyPause(pause: PauseRule) {
    runtime.services.haptics.playSelection();
    void setDevicePause(runtime, mac, pause);
  }

  return (
    <>
      {target.isPaused ? (
        <ActionTile
          icon={Play}
          iconColor="accent"
          isFilled
          label={t('deviceDetail.actions.resume')}
          onPress={() => applyPause(NO_PAUSE)}
        />
      ) : (
        <ActionTile
          icon={Pause}
          label={t('deviceDetail.actions.pause')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PauseSheet
          name={target.name}
          leading={<IconTile icon={DEVICE_ICONS[target.category]} />}
          profile={target.profile}
          includesOwnPhone={target.isOwnPhone}
          onPause={applyPause}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
