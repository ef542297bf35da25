import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ACCESS_BADGES } from '@/components/network/accessBadges';
import { EmptyState } from '@/components/ui/EmptyState';

import { NewProfileButton } from './NewProfileButton';

const SATELLITES = [ACCESS_BADGES.profile_paused, ACCESS_BADGES.bonus, ACCESS_BADGES.schedule];

export function ProfilesEmptyState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Users}
      satellites={SATELLITES}
      title={t('profiles.empty.title')}
      message={t('profiles.empty.message')}
    >
      <NewProfileButton />
    </EmptyState>
  );
}
