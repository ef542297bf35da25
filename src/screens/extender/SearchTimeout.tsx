import Move from 'lucide-react-native/icons/move';
import Power from 'lucide-react-native/icons/power';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

import { SetupFailure } from './SetupFailure';
import type { StepProps } from './StepLayout';

const TROUBLESHOOTING_STEPS = [
  { name: 'power', icon: Power },
  { name: 'distance', icon: Move },
  { name: 'reset', icon: RotateCcw },
] as const;

export function SearchTimeout(props: StepProps) {
  const { t } = useTranslation();
  return (
    <SetupFailure {...props} reason="timeout">
      <ListCard>
        {TROUBLESHOOTING_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="info"
            title={t(`extender.timeout.${name}.title`)}
            subtitle={t(`extender.timeout.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </SetupFailure>
  );
}
