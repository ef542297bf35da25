import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';

export function MissingProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon={UserX}
        color="textSecondary"
        title={t('profileEdit.missing.title')}
        message={t('profileEdit.missing.message')}
      >
        <Button label={t('profileEdit.missing.action')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
