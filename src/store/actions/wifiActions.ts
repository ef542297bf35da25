import { isTransportError } from '@/api/ApiError';
import type { WifiCredentials } from '@/api/gateway/generated/types';
import type { Unsubscribe } from '@/platform/Services';

import { runOptimisticWrite } from '../network/optimisticWrite';
import type { Runtime } from '../runtime';

const READ_BACK_INTERVAL_MS = 2_000;
/** After this delay the radios count as restarted, even if the app was suspended for the outage. */
const MAX_RADIO_RESTART_DELAY_MS = 30_000;

export interface WifiChange {
  credentials: WifiCredentials;
  /** On the phone's clock. */
  sentAtMs: number;
}

export interface WifiReadBack {
  outcome: 'pending' | 'rejoined' | 'not_saved';
  startedAtMs: number;
}

/**
 * Resolves with null when the write has failed for certain. A lost response is expected, because
 * the radios restart; `watchWifiChange` determines its outcome.
 */
export async function changeWifiCredentials(
  runtime: Runtime,
  credentials: WifiCredentials,
): Promise<WifiChange | null> {
  const result = await runOptimisticWrite(runtime, {
    sendRequest: (gateway) => gateway.setWifi(credentials),
    applyResponse: (snapshot, { ssid }) => ({
      ...snapshot,
      info: snapshot.info && { ...snapshot.info, ssid },
    }),
    isErrorHandled: isTransportError,
  });
  if (!result.isSuccess && !isTransportError(result.error)) return null;
  return { credentials, sentAtMs: runtime.services.clock.getTimeMs() };
}

/**
 * Reads the credentials back, periodically in the foreground and at once on return to it, until
 * the outcome is no longer `pending`.
 */
export function watchWifiChange(
  { services, poller }: Runtime,
  { credentials, sentAtMs }: WifiChange,
  onReadBack: (readBack: WifiReadBack) => void,
): Unsubscribe {
  let isWatching = true;
  let isReading = false;
  let hasLostConnection = false;

  async function readOutcome(startedAtMs: number): Promise<WifiReadBack['outcome']> {
    try {
      const { ssid, password } = await services.gateway.getWifi();
      if (ssid !== credentials.ssid || password !== credentials.password) return 'not_saved';
      // Until the radios restart, the gateway reports the new credentials over the old network.
      const hasRestarted =
        hasLostConnection || startedAtMs - sentAtMs >= MAX_RADIO_RESTART_DELAY_MS;
      return hasRestarted ? 'rejoined' : 'pending';
    } catch (error) {
      hasLostConnection ||= isTransportError(error);
      return 'pending';
    }
  }

  async function runReadBack() {
    if (isReading || !services.lifecycle.isInForeground()) return;
    isReading = true;
    const startedAtMs = services.clock.getTimeMs();
    const outcome = await readOutcome(startedAtMs);
    isReading = false;
    if (!isWatching) return;
    if (outcome !== 'pending') {
      stopWatching();
      void poller.refreshNow();
    }
    onReadBack({ outcome, startedAtMs });
  }

  function stopWatching() {
    isWatching = false;
    clearInterval(timer);
    unsubscribeFromLifecycle();
  }

  const timer = setInterval(() => void runReadBack(), READ_BACK_INTERVAL_MS);
  const unsubscribeFromLifecycle = services.lifecycle.subscribeToChanges(() => void runReadBack());
  return stopWatching;
}
