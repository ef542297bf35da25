import X from 'lucide-react-native/icons/x';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { usePolling } from '@/hooks/usePolling';
import type { PollingPlan } from '@/store/network/Poller';

import { ModelStep } from './ModelStep';
import { PlacementStep } from './PlacementStep';
import { PlugInStep } from './PlugInStep';
import { PowerLightStep } from './PowerLightStep';
import { RoomStep } from './RoomStep';
import { SearchStep } from './SearchStep';
import type { StepProps } from './StepLayout';
import { useExtenderWizard } from './useExtenderWizard';
import { useWizardNavigation } from './useWizardNavigation';
import { WizardHeader } from './WizardHeader';
import type { WizardStep } from './wizardSteps';

// The device list is included because it sets the time that "Last updated" shows.
const POLLING_PLAN: PollingPlan = { intervalMs: 2_000, resources: ['nodes', 'devices'] };

const STEP_COMPONENTS: Record<WizardStep, ComponentType<StepProps>> = {
  model: ModelStep,
  plugIn: PlugInStep,
  powerLight: PowerLightStep,
  search: SearchStep,
  placement: PlacementStep,
  room: RoomStep,
};

export function AddExtenderScreen() {
  const { t } = useTranslation();
  usePolling(POLLING_PLAN);
  const wizard = useExtenderWizard();
  const { isConfirmingCancel, requestCancel, confirmCancel, dismissCancel } =
    useWizardNavigation(wizard);
  const Step = STEP_COMPONENTS[wizard.step];
  return (
    <>
      <Step wizard={wizard} header={<WizardHeader step={wizard.step} onCancel={requestCancel} />} />
      {isConfirmingCancel && (
        <ConfirmationSheet
          icon={X}
          title={t('extender.cancel.title')}
          message={t('extender.cancel.message')}
          confirmLabel={t('extender.cancel.confirm')}
          cancelLabel={t('extender.cancel.dismiss')}
          onConfirm={confirmCancel}
          onClose={dismissCancel}
        />
      )}
    </>
  );
}
