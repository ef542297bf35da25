import { updatePreferences } from '../preferences';
import type { Runtime } from '../runtime';

// A reviewed device raises no prompt on the Profiles tab. It was present at pairing, has had a
// profile, or was dismissed by the owner.

export function isDeviceReviewed(runtime: Runtime, mac: string): boolean {
  return getReviewedMacs(runtime).includes(mac);
}

export function markDevicesReviewed(runtime: Runtime, macs: string[]) {
  return saveReviewedMacs(runtime, [...new Set([...getReviewedMacs(runtime), ...macs])]);
}

export function clearDeviceReview(runtime: Runtime, mac: string) {
  const remainingMacs = getReviewedMacs(runtime).filter((otherMac) => otherMac !== mac);
  return saveReviewedMacs(runtime, remainingMacs);
}

function getReviewedMacs(runtime: Runtime): string[] {
  return runtime.preferences.getState().reviewedDeviceMacs;
}

function saveReviewedMacs(runtime: Runtime, macs: string[]) {
  return updatePreferences(runtime, { reviewedDeviceMacs: macs });
}
