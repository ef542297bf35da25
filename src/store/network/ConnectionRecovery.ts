import type { Runtime } from '../runtime';
import { updateLanHost } from '../session/pairing';

const COOLDOWN_MS = 60_000;

/** Looks for the cause of an unreachable gateway: a denied permission or a changed address. */
export class ConnectionRecovery {
  private isRunning = false;
  private lastAttemptAtMs = -Infinity;

  constructor(private readonly getRuntime: () => Runtime) {}

  resetCooldown(): void {
    this.lastAttemptAtMs = -Infinity;
  }

  async attemptRecovery(): Promise<void> {
    const runtime = this.getRuntime();
    const nowMs = runtime.services.clock.getTimeMs();
    if (this.isRunning || nowMs - this.lastAttemptAtMs < COOLDOWN_MS) return;

    this.isRunning = true;
    this.lastAttemptAtMs = nowMs;
    try {
      await recoverConnection(runtime);
    } catch (error) {
      runtime.errorLog.recordError('gateway', error);
    } finally {
      this.isRunning = false;
    }
  }
}

async function recoverConnection(runtime: Runtime): Promise<void> {
  const { network, services } = runtime;
  const { pairingId } = network.getState();

  function isRecoveryNeeded() {
    const state = network.getState();
    return (
      services.lifecycle.isInForeground() &&
      state.pairingId === pairingId &&
      state.connectionStatus !== 'online' &&
      state.connectionStatus !== 'restarting' &&
      state.connectionStatus !== 'unauthorized'
    );
  }

  if (!services.lifecycle.isInForeground()) return;
  const isAccessDenied = await services.localNetwork.isAccessDenied();
  if (!isRecoveryNeeded()) return;
  network.updateState({ connectionStatus: isAccessDenied ? 'access_denied' : 'unreachable' });
  if (isAccessDenied) return;

  const lanHost = await services.gateway.findPairedGateway();
  if (lanHost !== null && isRecoveryNeeded()) await updateLanHost(runtime, lanHost);
}
