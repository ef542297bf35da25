import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { checkProfileCapacity } from '@/store/actions/profileActions';
import { selectIsLive } from '@/store/network/selectors';

export function NewProfileButton({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);

  function openEditor() {
    if (checkProfileCapacity(runtime)) navigation.navigate('ProfileEdit', { profileId: null });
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
