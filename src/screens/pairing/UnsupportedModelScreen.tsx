import { useTranslation } from 'react-i18next';

import { UnsupportedModelAdvice } from '@/components/network/UnsupportedModelAdvice';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function UnsupportedModelScreen({ navigation, route }: RootScreenProps<'UnsupportedModel'>) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          variant="secondary"
          label={t('pairing.unsupported.goBack')}
          onPress={navigation.goBack}
        />
      }
    >
      <UnsupportedModelAdvice {...route.params} />
    </ScrollScreen>
  );
}
