import type { Pause } from '@/api/gateway/GatewayClient';
import { mergeDeviceRecords } from '@/domain/deviceMerge';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { applyAffectedRecords, patchDevice, type NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';
import { clearDeviceReview, isDeviceReviewed, markDevicesReviewed } from './deviceReviewActions';
import { applyPriorityOrder, selectPriorityMacs } from './priorityActions';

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

/** The gateway refuses this for an online device. */
export async function deleteDevice(runtime: Runtime, mac: string) {
  const result = await runOptimisticWrite(runtime, {
    applyChange: (snapshot) => omitDevice(snapshot, mac),
    sendRequest: (gateway) => gateway.deleteDevice(mac),
    applyResponse: applyAffectedRecords,
  });
  // If the device rejoins, it has lost its profile and must raise a prompt.
  if (result.isSuccess) void clearDeviceReview(runtime, mac);
  return result;
}

/** Moves the settings and history of `previousMac` to `mac`, and deletes `previousMac`. */
export async function mergeDevices(runtime: Runtime, mac: string, previousMac: string) {
  const result = await runOptimisticWrite(runtime, {
    applyChange: (snapshot) => applyMerge(snapshot, mac, previousMac),
    sendRequest: (gateway) => gateway.mergeDevices(mac, previousMac),
    applyResponse: applyAffectedRecords,
  });
  if (result.isSuccess && isDeviceReviewed(runtime, previousMac)) {
    void markDevicesReviewed(runtime, [mac]);
    void clearDeviceReview(runtime, previousMac);
  }
  return result;
}

function applyMerge(snapshot: NetworkSnapshot, mac: string, previousMac: string): NetworkSnapshot {
  const device = snapshot.devicesByMac[mac];
  const previous = snapshot.devicesByMac[previousMac];
  if (!device || !previous) return snapshot;
  return omitDevice(patchDevice(snapshot, mac, mergeDeviceRecords(device, previous)), previousMac);
}

/** Deletes the record and compacts the remaining priority ranks. */
function omitDevice(snapshot: NetworkSnapshot, mac: string): NetworkSnapshot {
  const devicesByMac = { ...snapshot.devicesByMac };
  delete devicesByMac[mac];
  const remaining = { ...snapshot, devicesByMac };
  return applyPriorityOrder(remaining, selectPriorityMacs(remaining));
}
