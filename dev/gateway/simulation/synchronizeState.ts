import { advanceExtenderSetup } from '../resources/extenderSetup';
import { finishDueRestarts } from '../resources/nodes';
import { advanceSpeedTest } from '../resources/speedTests';
import { expireGuestNetwork } from '../resources/wifi';
import type { GatewayState } from '../state';
import { expireAccessRules } from './accessExpiry';
import { updateTraffic } from './traffic';

/** Reads the clock and applies everything that has become due, so that no timer is needed. */
export function synchronizeState(state: GatewayState): void {
  state.nowMs = Math.round(Date.now() + state.clockOffsetMs);
  if (state.nowMs >= (state.outageEndsAtMs ?? Infinity)) state.outageEndsAtMs = null;
  if (state.nowMs >= (state.lockoutEndsAtMs ?? Infinity)) state.lockoutEndsAtMs = null;
  finishDueRestarts(state);
  advanceExtenderSetup(state);
  advanceSpeedTest(state);
  expireGuestNetwork(state);
  expireAccessRules(state);
  updateTraffic(state);
}
