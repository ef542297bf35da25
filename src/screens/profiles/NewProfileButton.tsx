import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LIST_LIMITS } from '@/domain/limits';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { selectIsLive } from '@/store/network/selectors';
import { showErrorToast } from '@/store/overlay';

export function NewProfileButton({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  const canAddProfile = useNetwork((state) => state.profiles.length < LIST_LIMITS.profiles);

  function openEditor() {
    if (canAddProfile) navigation.navigate('ProfileEdit', { profileId: null });
    else showErrorToast(runtime, t('profiles.profileLimit', { maxCount: LIST_LIMITS.profiles }));
  }

  return (
    <Button
      variant={isCompact ? 'tinted' : 'primary'}
      icon={Plus}
      label={t('profiles.newProfile')}
      isCompact={isCompact}
      isDisabled={!isLive}
      onPress={openEditor}
    />
  );
}
