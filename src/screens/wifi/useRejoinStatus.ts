import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { watchWifiChange, type WifiChange, type WifiReadBack } from '@/store/actions/wifiActions';

export const REJOIN_TIMEOUT_MS = 90_000;

export type RejoinStatus = 'waiting' | 'timed_out' | 'rejoined';

/** Read-backs continue after the timeout, so a late rejoin is confirmed without a tap. */
export function useRejoinStatus(change: WifiChange, onNotSaved: () => void) {
  const runtime = useRuntime();
  const { clock, haptics } = runtime.services;
  const [deadlineMs, setDeadlineMs] = useState(change.sentAtMs + REJOIN_TIMEOUT_MS);
  const [status, setStatus] = useState<RejoinStatus>('waiting');

  const handleReadBack = useEffectEvent(({ outcome, startedAtMs }: WifiReadBack) => {
    if (outcome === 'not_saved') {
      haptics.playRefusal();
      onNotSaved();
    } else if (outcome === 'rejoined') {
      haptics.playSuccess();
      setStatus('rejoined');
    } else if (startedAtMs >= deadlineMs) {
      // The deadline alone is no timeout: the owner may have rejoined while the app was suspended.
      setStatus('timed_out');
    }
  });
  useEffect(
    () => watchWifiChange(runtime, change, (readBack) => handleReadBack(readBack)),
    [runtime, change],
  );

  function extendDeadline() {
    setDeadlineMs(clock.getTimeMs() + REJOIN_TIMEOUT_MS);
    setStatus('waiting');
  }

  return { status, deadlineMs, extendDeadline };
}
