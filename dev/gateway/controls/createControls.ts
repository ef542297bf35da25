import type { Profile } from '@/api/gateway/generated/types';

import { findDevice } from '../resources/devices';
import { getInfo } from '../resources/info';
import { getNodes } from '../resources/nodes';
import { deleteProfile, findProfile, requireProfile, storeProfile } from '../resources/profiles';
import { getDevices, getProfiles } from '../resources/records';
import type { GatewayState } from '../state';
import { cloneJson } from '../values';
import { bindControl } from './bindControl';
import { createDeviceControls } from './devices';
import { createClockControls, createIdentityControls, createNetworkControls } from './environment';
import { createFaultControls } from './faults';
import { createNodeControls } from './nodes';

export type GatewayControls = ReturnType<typeof createControls>;

/** All controls are synchronous and work while the gateway is unreachable. */
export function createControls(state: GatewayState) {
  return {
    ...createClockControls(state),
    ...createIdentityControls(state),
    ...createNetworkControls(state),
    ...createFaultControls(state),
    ...createDeviceControls(state),
    ...createNodeControls(state),
    ...createProfileControls(state),
    ...createStateReaders(state),
  };
}

function createProfileControls(state: GatewayState) {
  return {
    /** Acts as another phone would: a change of the settings increments `revision`. */
    updateProfile: bindControl(
      state,
      (_, profileId: string, fields: Partial<Omit<Profile, 'id'>>) => {
        storeProfile(state, { ...requireProfile(state, profileId), ...cloneJson(fields) });
      },
    ),
    removeProfile: bindControl(state, (_, profileId: string) => {
      deleteProfile(state, profileId);
    }),
  };
}

function createStateReaders(state: GatewayState) {
  return {
    getDevice: bindControl(state, findDevice),
    getProfile: bindControl(state, findProfile),
    getState: bindControl(state, () => ({
      info: getInfo(state),
      nodes: getNodes(state),
      devices: getDevices(state),
      profiles: getProfiles(state),
      guest: state.guest,
      wifi: state.wifi,
      speedTests: state.speedTests,
    })),
    getSwitches: bindControl(state, () => ({
      model: state.identity.model,
      isReachable: state.isReachable,
      isInternetOnline: state.isInternetOnline,
      isTrafficFrozen: state.trafficFrozenAtMs !== null,
      isSpeedTestStalled: state.isSpeedTestStalled,
      isProtectionSupported: state.protection.isSupported,
      readDelayMs: state.readDelayMs,
      writeDelayMs: state.writeDelayMs,
      lineSpeed: state.lineSpeed,
      nextExtender: state.nextExtender,
      extenderSignalDbm: state.extenderSignalDbm,
      pairingCount: state.tokensByPairingId.size,
      writeFaultCount: state.writeFaults.length,
    })),
    /** The method names of the latest requests, oldest first, failed ones included. */
    getRequestLog: () => [...state.requestLog],
    clearRequestLog() {
      state.requestLog = [];
    },
  };
}
