import { useTranslation } from 'react-i18next';

import { NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNetwork } from '@/hooks/useNetwork';

import { StepLayout, type StepProps } from './StepLayout';

export function PlugInStep(props: StepProps) {
  const { t } = useTranslation();
  const name = useNetwork((state) => state.nodes.find((node) => node.role === 'gateway')?.name);
  return (
    <StepLayout
      {...props}
      title={t('extender.plugIn.title')}
      message={t('extender.plugIn.message')}
      footer={
        <Button
          label={t('extender.plugIn.confirm')}
          onPress={() => props.wizard.setStep('powerLight')}
        />
      }
    >
      <Notice
        icon={NODE_ICONS.gateway}
        title={name && t('extender.plugIn.tipTitle', { name })}
        message={t('extender.plugIn.tip')}
      />
    </StepLayout>
  );
}
