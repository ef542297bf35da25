import { millisecondsInDay } from 'date-fns/constants';

import type { ClientDevice } from '@/api/gateway/generated/types';

import { findVendor } from './macVendor';
import { compareNames } from './name';

type DeviceIdentity = Pick<ClientDevice, 'mac' | 'customName' | 'vendor' | 'model'>;

export function getDeviceVendor({ vendor, mac }: DeviceIdentity): string | null {
  return vendor?.trim() || findVendor(mac);
}

/** "Apple iPad Air", or null while the model is unknown. */
export function getMakeAndModel(device: DeviceIdentity): string | null {
  const model = device.model?.trim();
  if (!model) return null;
  const vendor = getDeviceVendor(device);
  const isVendorNeeded =
    vendor && !`${model} `.toLowerCase().startsWith(`${vendor} `.toLowerCase());
  return isVendorNeeded ? `${vendor} ${model}` : model;
}

export function getDisplayName(device: DeviceIdentity): string {
  return device.customName || (getMakeAndModel(device) ?? device.mac);
}

/** The line beneath the display name: the next best identification that the name leaves out. */
export function getDeviceDescription(device: DeviceIdentity): string | null {
  const makeAndModel = getMakeAndModel(device);
  if (device.customName) return makeAndModel ?? device.mac;
  return makeAndModel ? device.mac : getDeviceVendor(device);
}

/** A device is new for 24 hours, or until it is named or given a profile. */
export function isNewDevice(device: ClientDevice, now: Date): boolean {
  return (
    device.customName === null &&
    device.profileId === null &&
    now.getTime() - Date.parse(device.firstSeen) < millisecondsInDay
  );
}

/** Devices that are known only by their MAC address come last. */
export function sortDevicesByName<Device extends DeviceIdentity>(devices: Device[]): Device[] {
  return devices
    .map((device) => {
      const name = getDisplayName(device);
      return { device, name, isUnnamed: name === device.mac };
    })
    .sort(
      (first, second) =>
        Number(first.isUnnamed) - Number(second.isUnnamed) ||
        compareNames(first.name, second.name) ||
        compareNames(first.device.mac, second.device.mac),
    )
    .map(({ device }) => device);
}

/**
 * Returns a memoised `sortDevicesByName` for a list that is polled. Collation is slow on Hermes,
 * so it runs only when a device was added, removed or renamed since the previous call.
 */
export function createNameSorter() {
  let cachedEntries = new Map<string, { name: string; index: number }>();

  return (devices: ClientDevice[]): ClientDevice[] => {
    const isCacheValid =
      devices.length === cachedEntries.size &&
      devices.every((device) => cachedEntries.get(device.mac)?.name === getDisplayName(device));
    if (!isCacheValid) {
      cachedEntries = new Map(
        sortDevicesByName(devices).map((device, index) => [
          device.mac,
          { name: getDisplayName(device), index },
        ]),
      );
    }
    const sortedDevices = [...devices];
    for (const device of devices) sortedDevices[cachedEntries.get(device.mac)?.index ?? 0] = device;
    return sortedDevices;
  };
}
