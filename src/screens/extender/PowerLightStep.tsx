import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PowerOff from 'lucide-react-native/icons/power-off';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

import { SearchButton } from './SearchButton';
import { StepLayout, type StepProps } from './StepLayout';

const LED_STATES = [
  { name: 'ready', icon: Check, iconColor: 'accent' },
  { name: 'starting', icon: Hourglass, iconColor: 'warning' },
  { name: 'off', icon: PowerOff, iconColor: 'textSecondary' },
] as const;

export function PowerLightStep(props: StepProps) {
  const { t } = useTranslation();
  return (
    <StepLayout
      {...props}
      title={t('extender.powerLight.title')}
      message={t('extender.powerLight.message')}
      footer={<SearchButton wizard={props.wizard} label={t('extender.powerLight.confirm')} />}
    >
      <ListCard>
        {LED_STATES.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`extender.powerLight.${name}.title`)}
            subtitle={t(`extender.powerLight.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </StepLayout>
  );
}
