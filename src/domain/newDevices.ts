import { millisecondsInDay } from 'date-fns/constants';

import type { ClientDevice } from '@/api/gateway/generated/types';

import { isNewDevice } from './device';

export interface DeviceReview {
  /** The devices to prompt for, newest first. */
  pendingDevices: ClientDevice[];
  /** The addresses to add to `reviewedMacs`, so that they never raise a prompt later. */
  knownMacs: string[];
}

interface DeviceReviewQuery {
  devices: ClientDevice[];
  reviewedMacs: string[];
  ownPhoneMac: string | null;
  /** On the gateway's clock. */
  pairedAt: Date;
}

/**
 * Finds the new devices that follow no profile. Time matters only while `reviewedMacs` is empty,
 * to recognise the existing household; after that, a device stays pending until the owner acts.
 */
export function reviewDevices({
  devices,
  reviewedMacs,
  ownPhoneMac,
  pairedAt,
}: DeviceReviewQuery): DeviceReview {
  const householdDevices = reviewedMacs.length === 0 ? listHouseholdDevices(devices, pairedAt) : [];
  const householdMacs = new Set([ownPhoneMac, ...householdDevices.map(({ mac }) => mac)]);
  const isKnown = (device: ClientDevice) =>
    device.profileId !== null || householdMacs.has(device.mac);

  const dismissedMacSet = new Set(reviewedMacs);
  const candidates = devices.filter(({ mac, isGuest }) => !isGuest && !dismissedMacSet.has(mac));
  return {
    pendingDevices: candidates
      .filter((device) => !isKnown(device))
      .sort((first, second) => getFirstSeenMs(second) - getFirstSeenMs(first)),
    knownMacs: candidates.filter(isKnown).map(({ mac }) => mac),
  };
}

function listHouseholdDevices(devices: ClientDevice[], pairedAt: Date): ClientDevice[] {
  // On a gateway's first day every device is new, and none is worth a prompt.
  const firstDayEndMs = Math.min(...devices.map(getFirstSeenMs)) + millisecondsInDay;
  return devices
    .filter((device) => getFirstSeenMs(device) <= pairedAt.getTime())
    .filter((device) => !isNewDevice(device, pairedAt) || getFirstSeenMs(device) < firstDayEndMs);
}

function getFirstSeenMs(device: ClientDevice): number {
  return Date.parse(device.firstSeen);
}
