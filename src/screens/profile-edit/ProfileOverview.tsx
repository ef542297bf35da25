import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/gateway/generated/types';
import { BLOCK_BADGES } from '@/components/network/networkIcons';
import { ProfileAccessButtons } from '@/components/network/ProfileAccessButtons';
import { ProfileAvatar } from '@/components/network/ProfileAvatar';
import { ProfileNote } from '@/components/network/ProfileNote';
import { useProfileStatus } from '@/components/network/useProfileStatus';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/design-system/spacing';

import { NameField, type NameFieldProps } from './NameField';

interface ProfileOverviewProps extends Pick<NameFieldProps, 'name' | 'onChange'> {
  profile: Profile;
}

/** The draft's name, with the status and the immediate actions of the saved profile. */
export function ProfileOverview({ profile, name, onChange }: ProfileOverviewProps) {
  const { t } = useTranslation();
  const { pill, note } = useProfileStatus(profile);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      {isRenaming ? (
        <NameField name={name} onChange={onChange} autoFocus />
      ) : (
        <View style={layoutStyles.row}>
          <ProfileAvatar profile={{ id: profile.id, name }} size={MIN_TOUCH_SIZE} />
          <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
            <Touchable
              aria-label={t('profileEdit.name.rename', { name })}
              onPress={() => setIsRenaming(true)}
              style={[layoutStyles.compactRow, styles.renameButton]}
            >
              <AppText variant="heading" style={layoutStyles.shrink}>
                {name}
              </AppText>
              <Icon icon={Pencil} color="textSecondary" size={16} />
            </Touchable>
            <Pill {...pill} />
          </View>
        </View>
      )}
      {note !== null && <ProfileNote {...BLOCK_BADGES.schedule} message={note} />}
      <ProfileAccessButtons profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({
  renameButton: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
