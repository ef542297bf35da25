import Check from 'lucide-react-native/icons/check';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { CountdownCard } from '@/components/network/CountdownCard';
import { NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useGatewayTimeout } from '@/hooks/useGatewayTimeout';

import { SearchTimeout } from './SearchTimeout';
import { StepIllustration } from './StepIllustration';
import { StepLayout, type StepProps } from './StepLayout';
import { SEARCH_TIMEOUT_MS } from './wizardSteps';

export function SearchStep(props: StepProps) {
  const { t } = useTranslation();
  const { extender, searchDeadlineMs, setStep } = props.wizard;
  const hasTimedOut = useGatewayTimeout(searchDeadlineMs);

  if (extender) {
    return (
      <StepLayout
        {...props}
        illustration={<StepIllustration name="found" />}
        title={t('extender.found.title')}
        message={t('extender.found.message')}
        footer={<Button label={t('common.continue')} onPress={() => setStep('placement')} />}
      >
        <ListCard>
          <ListRow
            icon={NODE_ICONS.extender}
            iconColor="accent"
            title={extender.model}
            subtitle={t('network.role.extender')}
            badge={<Pill icon={Check} color="accent" label={t('extender.found.badge')} />}
          />
        </ListCard>
      </StepLayout>
    );
  }
  if (hasTimedOut) return <SearchTimeout {...props} />;
  return (
    <StepLayout
      {...props}
      title={t('extender.search.title')}
      message={t('extender.search.message')}
    >
      <CountdownCard
        icon={Radar}
        color="accent"
        title={t('extender.search.progressTitle')}
        message={t('extender.search.progressMessage')}
        deadlineMs={searchDeadlineMs}
        durationMs={SEARCH_TIMEOUT_MS}
      />
    </StepLayout>
  );
}
