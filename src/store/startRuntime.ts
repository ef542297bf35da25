import type { Unsubscribe } from '@/platform/Services';

import { startClockTicks } from './network/clockTicks';
import { synchronizePairingRecords } from './session/pairingRecords';
import { restoreSession } from './session/restoreSession';
import { getSessionStage } from './session/sessionState';
import { completeSignIn } from './session/signIn';
import type { Runtime } from './runtime';

/** Restores stored state and connects the runtime to the phone's events until it is stopped. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { services, session, network, poller } = runtime;
  let wasInForeground = services.lifecycle.isInForeground();

  function updatePolling() {
    const isEnabled = wasInForeground && getSessionStage(session.getState()) === 'paired';
    if (isEnabled) network.expireStaleConnection();
    poller.setEnabled(isEnabled);
  }

  /** The phone may now be on another network, where another host has the gateway's address. */
  function handleNetworkChange() {
    services.gateway.resetVerification();
    runtime.recovery.resetCooldown();
    if (!wasInForeground) return;
    void poller.refreshNow();
    void synchronizePairingRecords(runtime);
  }

  function handleLifecycleChange() {
    if (services.lifecycle.isInForeground() === wasInForeground) return;
    wasInForeground = !wasInForeground;
    if (wasInForeground) {
      runtime.localeSettings.setState(services.getLocaleSettings());
      handleNetworkChange();
    } else {
      // On resume, a queued write can start before the lifecycle event arrives.
      services.gateway.resetVerification();
      void runtime.cache.saveNow();
    }
    updatePolling();
  }

  const subscriptions = [
    session.subscribe(updatePolling),
    services.lifecycle.subscribeToChanges(handleLifecycleChange),
    services.localNetwork.subscribeToChanges(handleNetworkChange),
    services.signInBrowser.subscribeToUrls((url) => void completeSignIn(runtime, url)),
    startClockTicks(network),
  ];
  void restoreSession(runtime);

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    poller.setEnabled(false);
  };
}
