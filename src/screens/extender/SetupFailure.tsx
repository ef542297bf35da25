import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HardwareIllustration } from '@/components/network/HardwareIllustration';

import { SearchButton } from './SearchButton';
import { StepLayout, type StepProps } from './StepLayout';

interface SetupFailureProps extends StepProps {
  /** `ended` means that the gateway has closed the setup and removed the extender. */
  reason: 'timeout' | 'ended';
  children?: ReactNode;
}

/** Replaces a step that has no extender to continue with, and offers another search. */
export function SetupFailure({ reason, ...props }: SetupFailureProps) {
  const { t } = useTranslation();
  return (
    <StepLayout
      {...props}
      illustration={<HardwareIllustration role="extender" size={240} ledColor="ledAttention" />}
      title={t(`extender.${reason}.title`)}
      message={t(`extender.${reason}.message`)}
      footer={<SearchButton wizard={props.wizard} label={t('common.tryAgain')} />}
    />
  );
}
