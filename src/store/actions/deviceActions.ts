import type { Pause } from '@/api/gateway/GatewayClient';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { applyAffectedRecords, patchDevice } from '../network/snapshot';
import type { Runtime } from '../runtime';

/** A null `customName` returns the device to its automatic name. */
export function renameDevice(runtime: Runtime, mac: string, customName: string | null) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchDevice(snapshot, mac, { customName }),
    sendRequest: (gateway) => gateway.renameDevice(mac, customName),
    applyResponse: applyAffectedRecords,
  });
}

/** `NO_PAUSE` resumes the device. */
export function setDevicePause(runtime: Runtime, mac: string, pause: Pause) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchDevice(snapshot, mac, pause),
    sendRequest: (gateway) => gateway.pauseDevice(mac, pause),
    applyResponse: applyAffectedRecords,
  });
}

export function assignDevice(runtime: Runtime, mac: string, profileId: string | null) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchDevice(snapshot, mac, { profileId }),
    sendRequest: (gateway) => gateway.assignDevice(mac, profileId),
    applyResponse: applyAffectedRecords,
  });
}
