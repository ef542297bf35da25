import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import type { RootScreenProps } from '@/navigation/routes';
import { showSuccessToast } from '@/store/overlay';

import type { ExtenderWizard } from './useExtenderWizard';
import { WIZARD_STEPS } from './wizardSteps';

/**
 * Turns the back button, Android's back and a swipe into one step back, and leaves the screen when
 * the setup is finished or cancelled, or has found an unsupported model.
 */
export function useWizardNavigation(wizard: ExtenderWizard) {
  const { step, extender, unsupportedModel, isFinished, setStep } = wizard;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<RootScreenProps<'AddExtender'>['navigation']>();
  const [cancelStatus, setCancelStatus] = useState<'confirming' | 'confirmed' | null>(null);
  const previousStep = WIZARD_STEPS[WIZARD_STEPS.indexOf(step) - 1];
  const isExiting = isFinished || unsupportedModel !== null || cancelStatus === 'confirmed';

  // Until an extender has joined, cancelling loses nothing.
  const requestCancel = () => setCancelStatus(extender ? 'confirming' : 'confirmed');

  usePreventRemove(!isExiting && (previousStep !== undefined || extender !== undefined), () =>
    previousStep ? setStep(previousStep) : requestCancel(),
  );

  const exitWizard = useEffectEvent(() => {
    if (extender && isFinished) {
      runtime.services.haptics.playSuccess();
      showSuccessToast(runtime, t('extender.room.finished', { name: extender.name }));
      navigation.popTo('Tabs', { screen: 'Map', params: { revealedNodeId: extender.id } });
    } else if (unsupportedModel !== null) {
      navigation.replace('UnsupportedModel', { role: 'extender', model: unsupportedModel });
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (isExiting) exitWizard();
  }, [isExiting]);

  return {
    isConfirmingCancel: cancelStatus === 'confirming',
    requestCancel,
    confirmCancel: () => setCancelStatus('confirmed'),
    dismissCancel: () => setCancelStatus(null),
  };
}
