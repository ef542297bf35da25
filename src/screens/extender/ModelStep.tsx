import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { TextButton } from '@/components/ui/TextButton';
import { SUPPORTED_MODELS } from '@/domain/supportedModels';

import { StepLayout, type StepProps } from './StepLayout';

export function ModelStep(props: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wizard } = props;
  return (
    <StepLayout
      {...props}
      title={t('extender.model.title')}
      message={t('extender.model.message')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={wizard.model === null}
          onPress={() => wizard.setStep('plugIn')}
        />
      }
    >
      <View accessibilityRole="radiogroup" aria-label={t('extender.model.title')}>
        <ListCard>
          {SUPPORTED_MODELS.extender.map((model) => (
            <ChoiceRow
              key={model}
              icon={NODE_ICONS.extender}
              iconColor={model === wizard.model ? 'accent' : 'text'}
              title={model}
              subtitle={t('extender.model.supported')}
              isSelected={model === wizard.model}
              onPress={() => wizard.setModel(model)}
            />
          ))}
        </ListCard>
      </View>
      <TextButton
        label={t('extender.model.notListed')}
        onPress={() => navigation.navigate('UnsupportedModel', { role: 'extender', model: null })}
      />
    </StepLayout>
  );
}
