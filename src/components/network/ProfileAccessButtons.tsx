import Hourglass from 'lucide-react-native/icons/hourglass';
import PauseIcon from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Pause } from '@/api/gateway/GatewayClient';
import type { Profile } from '@/api/gateway/generated/types';
import { spacing } from '@/design-system/spacing';
import { NO_PAUSE } from '@/domain/access';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { setProfilePause } from '@/store/actions/profileActions';
import { selectProfileDevices, selectProfileSummary } from '@/store/network/profileSelectors';
import { selectIsLive } from '@/store/network/selectors';

import { Button } from '../ui/Button';
import { BonusSheet } from './BonusSheet';
import { PauseSheet } from './PauseSheet';
import { ProfileAvatar } from './ProfileAvatar';

const MIN_BUTTON_WIDTH = 120;

/** Pause and bonus time, or resume while the profile is paused. Each acts at once. */
export function ProfileAccessButtons({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { fontScale } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const isLive = useNetwork(selectIsLive);
  const status = useNetwork((state) => selectProfileSummary(state, profile).status);
  const includesOwnPhone = useNetwork((state) =>
    selectProfileDevices(state, profile.id).some(({ mac }) => mac === state.info?.requesterMac),
  );
  const [openSheet, setOpenSheet] = useState<'pause' | 'bonus' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { name } = profile;
  const hasBonus = status === 'bonus';
  const buttonProps = {
    isDisabled: !isLive,
    style: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale },
  };

  function changePause(pause: Pause) {
    runtime.services.haptics.playSelection();
    void setProfilePause(runtime, profile.id, pause);
  }

  return (
    <View style={styles.buttons}>
      {status === 'profile_paused' ? (
        <Button
          {...buttonProps}
          icon={Play}
          label={t('profiles.actions.resume')}
          aria-label={t('profiles.actions.resumeProfile', { name })}
          onPress={() => changePause(NO_PAUSE)}
        />
      ) : (
        <>
          <Button
            {...buttonProps}
            variant="secondary"
            icon={isCompactLayout ? undefined : PauseIcon}
            label={t('profiles.actions.pause')}
            aria-label={t('network.pause.title', { name })}
            onPress={() => setOpenSheet('pause')}
          />
          <Button
            {...buttonProps}
            variant="secondary"
            icon={isCompactLayout || hasBonus ? undefined : Hourglass}
            label={t(hasBonus ? 'profiles.actions.changeBonus' : 'profiles.actions.bonus')}
            aria-label={t(hasBonus ? 'profiles.actions.changeBonusFor' : 'profiles.bonus.title', {
              name,
            })}
            onPress={() => setOpenSheet('bonus')}
          />
        </>
      )}
      {openSheet === 'pause' && (
        <PauseSheet
          name={name}
          leading={<ProfileAvatar profile={profile} />}
          profile={profile}
          hasMorningOption
          includesOwnPhone={includesOwnPhone}
          onPause={changePause}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'bonus' && <BonusSheet profileId={profile.id} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
