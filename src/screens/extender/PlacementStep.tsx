import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getPlacementQuality } from '@/domain/placement';

import { PlacementCard } from './PlacementCard';
import { SetupFailure } from './SetupFailure';
import { StepLayout, type StepProps } from './StepLayout';

export function PlacementStep(props: StepProps) {
  const { t } = useTranslation();
  const { extender, isLive, setStep } = props.wizard;
  if (!extender) return <SetupFailure {...props} reason="ended" />;

  const quality = getPlacementQuality(extender);
  const isDiscouraged = quality === 'poor' || quality === 'unknown';
  return (
    <StepLayout
      {...props}
      title={t('extender.placement.title')}
      message={t('extender.placement.message')}
      footer={
        <Button
          variant={isDiscouraged ? 'secondary' : 'primary'}
          label={t(`extender.placement.${isDiscouraged ? 'confirmAnyway' : 'confirm'}`)}
          isDisabled={!isLive || quality === 'offline'}
          onPress={() => setStep('room')}
        />
      }
    >
      <PlacementCard extender={extender} quality={quality} isLive={isLive} />
    </StepLayout>
  );
}
