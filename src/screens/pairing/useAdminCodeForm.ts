import { millisecondsInSecond } from 'date-fns/constants';
import { t } from 'i18next';
import { useState } from 'react';

import { getErrorResponse, hasErrorKind, isTransportError } from '@/api/ApiError';
import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import { validateAdminCode } from '@/domain/adminCode';
import { useCountdown } from '@/hooks/useCountdown';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDuration } from '@/i18n/formatters';
import { pairGateway } from '@/store/session/pairing';

const DEFAULT_LOCKOUT_SECONDS = 60;

export interface AdminCodeFormOptions {
  initialCode?: string;
  onPaired?: () => void;
}

export function useAdminCodeForm(
  gateway: DiscoveredGateway,
  { initialCode = '', onPaired }: AdminCodeFormOptions,
) {
  const runtime = useRuntime();
  const { clock, haptics } = runtime.services;
  const isMounted = useIsMounted();
  const [adminCode, setAdminCode] = useState(initialCode);
  const [error, setError] = useState<string | null>(null);
  const [isPairing, setIsPairing] = useState(false);
  const [lockoutEndMs, setLockoutEndMs] = useState<number | null>(null);
  const lockoutRemainingMs = useCountdown(lockoutEndMs);
  const isLockedOut = lockoutRemainingMs > 0;

  function changeCode(text: string) {
    setAdminCode(text);
    setError(null);
  }

  function handleSuccess() {
    haptics.playSuccess();
    if (isMounted()) onPaired?.();
  }

  function handleFailure(failure: unknown) {
    haptics.playRefusal();
    if (!hasErrorKind(failure, 'rate_limited')) return setError(getFailureMessage(failure));
    const seconds = getErrorResponse(failure)?.retryAfterSeconds ?? DEFAULT_LOCKOUT_SECONDS;
    setLockoutEndMs(clock.getTimeMs() + seconds * millisecondsInSecond);
  }

  async function submitCode() {
    if (isPairing || isLockedOut) return;
    const codeError = validateAdminCode(adminCode);
    setError(codeError && t(`pairing.code.${codeError}`));
    if (codeError) return;

    setIsPairing(true);
    await pairGateway(runtime, gateway, adminCode).then(handleSuccess, handleFailure);
    setIsPairing(false);
  }

  const lockoutMessage = t('pairing.code.lockedOut', {
    duration: formatDuration(lockoutRemainingMs),
  });
  return {
    adminCode,
    error: isLockedOut ? lockoutMessage : error,
    isPairing,
    isLockedOut,
    changeCode,
    submitCode,
  };
}

function getFailureMessage(failure: unknown): string {
  if (getErrorResponse(failure)?.code === 'wrong_admin_code') return t('pairing.code.wrong');
  return t(isTransportError(failure) ? 'pairing.code.unreachable' : 'pairing.code.failed');
}
