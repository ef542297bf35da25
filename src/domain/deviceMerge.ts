import type { ClientDevice } from '@/api/gateway/generated/types';

import { getMakeAndModel, isNewDevice } from './device';
import { isPrivateMac } from './macAddress';

/** The result of a merge. Where `previous` has no name, profile, pause or rank, `device` keeps its own. */
export function mergeDeviceRecords(device: ClientDevice, previous: ClientDevice): ClientDevice {
  return {
    ...device,
    customName: previous.customName ?? device.customName,
    profileId: previous.profileId ?? device.profileId,
    priorityRank: previous.priorityRank ?? device.priorityRank,
    firstSeen: previous.firstSeen,
    ...(previous.paused && { paused: true, pausedUntil: previous.pausedUntil }),
  };
}

/** The gateway refuses to merge a record that is still online. */
export function isMergeCandidate(candidate: ClientDevice, mac: string): boolean {
  return !candidate.online && candidate.mac !== mac;
}

/** True for an unnamed device that has just joined with a private address. */
export function isPossibleAddressChange(device: ClientDevice, now: Date): boolean {
  // `profileId` is ignored, because the gateway assigns the default profile without the owner.
  return isPrivateMac(device.mac) && isNewDevice({ ...device, profileId: null }, now);
}

/** Finds the most recently seen candidate that has the make and model of `device`. */
export function findLikelyPreviousDevice(
  device: ClientDevice,
  devices: ClientDevice[],
): ClientDevice | undefined {
  const makeAndModel = getMakeAndModel(device);
  if (makeAndModel === null) return undefined;
  return devices
    .filter((candidate) => isMergeCandidate(candidate, device.mac))
    .filter((candidate) => getMakeAndModel(candidate) === makeAndModel)
    .sort((first, second) => Date.parse(second.lastSeen) - Date.parse(first.lastSeen))[0];
}
