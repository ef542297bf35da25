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

export function sortDevicesByName<Device extends DeviceIdentity>(devices: Device[]): Device[] {
  return devices
    .map((device) => ({ device, name: getDisplayName(device) }))
    .sort(
      (first, second) =>
        compareNames(first.name, second.name) || compareNames(first.device.mac, second.device.mac),
    )
    .map(({ device }) => device);
}
