import type { DiscoveredGateway, GatewayCredentials } from '@/api/gateway/GatewayClient';
import type { GuestNetwork, SpeedTestResult } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { ADMIN_CODE, GATEWAY_NODE_ID } from '../defaults';
import { setTimeZone } from '../resources/info';
import { requireNode } from '../resources/nodes';
import { issueToken } from '../resources/pairings';
import { setSecurityEvents } from '../resources/security';
import { setGuest } from '../resources/wifi';
import { loadScenario } from '../scenarios/loadScenario';
import { addSecurityEvents } from '../scenarios/securityEvents';
import type { GatewayState, LineSpeed } from '../state';
import { cloneJson } from '../values';
import { bindControl } from './bindControl';

export function createClockControls(state: GatewayState) {
  return {
    advanceClock: bindControl(state, (_, durationMs: number) => {
      state.clockOffsetMs += durationMs;
    }),
    /** The clock keeps running from `date`. Call `loadScenario` to move the history with it. */
    setClock: bindControl(state, (_, date: Date | string) => {
      const epochMs = new Date(date).getTime();
      if (Number.isNaN(epochMs)) throw new RangeError(`date "${date}" is not a valid instant`);
      state.clockOffsetMs = epochMs - Date.now();
    }),
    setTimeZone: bindControl(state, (_, name: string) => {
      setTimeZone(state, { name });
    }),
  };
}

export function createIdentityControls(state: GatewayState) {
  return {
    setModel(model: string) {
      state.identity.model = model;
      requireNode(state, GATEWAY_NODE_ID).model = model;
    },
    setLanHost(lanHost: string) {
      state.lanHost = lanHost;
    },
    setDiscoverable(isDiscoverable: boolean) {
      state.isDiscoverable = isDiscoverable;
    },
    /** They can be discovered and identified, and refuse every admin code. */
    setOtherGateways(gateways: DiscoveredGateway[]) {
      state.otherGateways = cloneJson(gateways);
    },
    clearPairings() {
      state.tokensByPairingId.clear();
    },
    createPairing(pairingId: string): GatewayCredentials {
      const adminToken = issueToken(state, pairingId);
      return { lanHost: state.lanHost, serial: state.identity.serial, pairingId, adminToken };
    },
    getLabelPayload(): string {
      const { serial, model } = state.identity;
      const query = new URLSearchParams({ serial, model, code: ADMIN_CODE, host: state.lanHost });
      return `trellis://gateway?${query}`;
    },
  };
}

export function createNetworkControls(state: GatewayState) {
  return {
    /** Pairings, the clock and the other switches stay. */
    loadScenario: bindControl(state, loadScenario),
    setInternetOnline: bindControl(state, (_, isOnline: boolean) => {
      state.isInternetOnline = isOnline;
    }),
    /** Holds the rates. `lastSeen` still follows the clock. */
    setTrafficFrozen: bindControl(state, (_, isFrozen: boolean) => {
      state.trafficFrozenAtMs = isFrozen ? (state.trafficFrozenAtMs ?? state.nowMs) : null;
    }),
    setLineSpeed: bindControl(state, (_, lineSpeed: Partial<LineSpeed>) => {
      state.lineSpeed = { ...state.lineSpeed, ...lineSpeed };
    }),
    setSpeedTestStalled: bindControl(state, (_, isStalled: boolean) => {
      state.isSpeedTestStalled = isStalled;
    }),
    setSpeedTests(speedTests: SpeedTestResult[]) {
      state.speedTests = cloneJson(speedTests.slice(0, LIST_LIMITS.speedTests));
    },
    setProtectionSupported(isSupported: boolean) {
      state.protection = { isSupported, isEnabled: isSupported };
    },
    setSecurityEvents: bindControl(state, setSecurityEvents),
    addSecurityEvents: bindControl(state, addSecurityEvents),
    updateGuest: bindControl(state, (_, fields: Partial<GuestNetwork>) => {
      setGuest(state, { ...state.guest, ...fields });
    }),
  };
}
