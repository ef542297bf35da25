import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/gateway/generated/types';
import { ProfileAvatar } from '@/components/network/ProfileAvatar';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { setDefaultProfile } from '@/store/actions/profileSettingsActions';
import { selectIsLive } from '@/store/network/selectors';

/** Shows and changes the profile that new devices join automatically. */
export function DefaultProfileRow({ profiles }: { profiles: Profile[] }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const defaultProfile = profiles.find((profile) => profile.isDefault);
  const title = t('profiles.defaultProfile.title');

  function chooseProfile(profile: Profile | undefined) {
    setIsSheetOpen(false);
    if (profile !== defaultProfile) void setDefaultProfile(runtime, profile?.id ?? null);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={UserPlus}
          iconColor="accent"
          title={title}
          subtitle={
            defaultProfile
              ? t('profiles.defaultProfile.current', { name: defaultProfile.name })
              : t('profiles.defaultProfile.currentNone')
          }
          isDisabled={!isLive}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle={t('profiles.defaultProfile.subtitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            <ChoiceRow
              icon={UserRoundX}
              iconColor="textSecondary"
              title={t('profiles.defaultProfile.none')}
              subtitle={t('profiles.defaultProfile.noneDetail')}
              isSelected={!defaultProfile}
              isDisabled={!isLive}
              onPress={() => chooseProfile(undefined)}
            />
            {profiles.map((profile) => (
              <ChoiceRow
                key={profile.id}
                leading={<ProfileAvatar profile={profile} />}
                title={profile.name}
                subtitle={t(`profiles.card.filter.${profile.filterLevel}`)}
                isSelected={profile === defaultProfile}
                isDisabled={!isLive}
                onPress={() => chooseProfile(profile)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
