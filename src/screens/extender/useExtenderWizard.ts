import { useEffect, useEffectEvent, useState } from 'react';

import { normalizeName } from '@/domain/name';
import { isSupportedModel } from '@/domain/supportedModels';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import {
  cancelExtenderSetup,
  finishExtenderSetup,
  startExtenderSetup,
} from '@/store/actions/extenderSetupActions';
import { selectIsLive, selectNode } from '@/store/network/selectors';

import { SEARCH_TIMEOUT_MS, type WizardStep } from './wizardSteps';

export type ExtenderWizard = ReturnType<typeof useExtenderWizard>;

/** The wizard's state and writes. An unfinished setup is cancelled when the screen unmounts. */
export function useExtenderWizard() {
  const runtime = useRuntime();
  const isLive = useNetwork(selectIsLive);
  // A finished extender is no longer `installing`, so it is found by id from the submission on.
  const [submittedNodeId, setSubmittedNodeId] = useState<string | null>(null);
  const joinedNode = useNetwork(
    (state) =>
      selectNode(state, submittedNodeId) ?? state.nodes.find((node) => node.state === 'installing'),
  );
  const isUnsupported = joinedNode && !isSupportedModel('extender', joinedNode.model);
  const extender = isUnsupported ? undefined : joinedNode;
  // If the process was killed during a setup, the wizard resumes with the extender that joined.
  const [step, setStep] = useState<WizardStep>(extender ? 'search' : 'model');
  const [hasRequestedSetup, setHasRequestedSetup] = useState(false);
  const [model, setModel] = useState(extender?.model ?? null);
  const [searchDeadlineMs, setSearchDeadlineMs] = useState(0);
  const [roomName, setRoomName] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isFinished = extender !== undefined && extender.state !== 'installing';

  const cancelOpenSetup = useEffectEvent(() => {
    const hasSetup = hasRequestedSetup || joinedNode !== undefined;
    if (hasSetup && !isFinished) void cancelExtenderSetup(runtime);
  });
  useEffect(() => () => cancelOpenSetup(), []);

  async function startSearch() {
    if (model === null) return;
    // A request whose response is lost can still have opened the setup.
    setHasRequestedSetup(true);
    if (extender) return setStep('search');

    setIsSaving(true);
    const { isSuccess } = await startExtenderSetup(runtime, model);
    setIsSaving(false);
    if (!isSuccess) return;
    setSearchDeadlineMs(runtime.services.clock.getTimeMs() + SEARCH_TIMEOUT_MS);
    // The user may have gone back during the request.
    setStep((currentStep) => (currentStep === step ? 'search' : currentStep));
  }

  async function finishSetup() {
    if (!extender || roomName === null || isSaving) return;
    setSubmittedNodeId(extender.id);
    setIsSaving(true);
    await finishExtenderSetup(runtime, extender.id, normalizeName(roomName));
    setIsSaving(false);
  }

  return {
    step,
    model,
    extender,
    unsupportedModel: isUnsupported ? joinedNode.model : null,
    searchDeadlineMs,
    roomName,
    isLive,
    isSaving,
    isFinished,
    setStep,
    setModel,
    setRoomName,
    startSearch,
    finishSetup,
  };
}
