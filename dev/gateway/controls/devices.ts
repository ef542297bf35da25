import type { ClientDevice } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { findDevice, removeDevice, requireDevice } from '../resources/devices';
import { changeRecords, getDevices, getProfiles } from '../resources/records';
import { disconnectDevice, recordDeviceEvent, roamDevice } from '../simulation/connections';
import { getDefaultLink, insertDevice, type DeviceFields } from '../simulation/entities';
import type { GatewayState, TrafficRates } from '../state';
import { parseMac } from '../validation';
import { formatInstant } from '../values';
import { bindControl } from './bindControl';

type DeviceChanges = Partial<Omit<ClientDevice, 'mac'>>;

export function createDeviceControls(state: GatewayState) {
  return {
    /** Connects a new device, or reconnects a known one. */
    joinDevice: bindControl(state, joinDevice),
    /** Rates given here or to `joinDevice` stay fixed while the device has internet access. */
    updateDevice: bindControl(state, (_, mac: string, changes: DeviceChanges) => {
      changeRecords(state, {}, () => applyChanges(state, requireDevice(state, mac), changes));
    }),
    disconnectDevice: bindControl(state, (_, mac: string) => {
      disconnectDevice(state, requireDevice(state, mac));
    }),
    roamDevice: bindControl(state, (_, mac: string, nodeId: string) => {
      roamDevice(state, requireDevice(state, mac), nodeId);
    }),
    removeDevice: bindControl(state, (_, mac: string) => {
      changeRecords(state, {}, () => removeDevice(state, requireDevice(state, mac).mac));
    }),
  };
}

function joinDevice(state: GatewayState, { mac, ...changes }: DeviceFields): void {
  changeRecords(state, {}, () => {
    const knownDevice = findDevice(state, mac);
    const isAlreadyOnline = knownDevice?.online ?? false;
    const device = knownDevice ?? registerDevice(state, { ...changes, mac: parseMac(mac) });
    applyChanges(state, device, { online: true, ...changes });
    if (device.online && !isAlreadyOnline) {
      recordDeviceEvent(state, device, { kind: 'connected', at: formatInstant(state.nowMs) });
    }
  });
}

function registerDevice(state: GatewayState, fields: DeviceFields): ClientDevice {
  if (state.devices.size >= LIST_LIMITS.devices) evictOfflineDevice(state);
  const defaultProfileId = getProfiles(state).find(({ isDefault }) => isDefault)?.id ?? null;
  return insertDevice(state, { profileId: fields.isGuest ? null : defaultProfileId, ...fields });
}

function evictOfflineDevice(state: GatewayState): void {
  const [oldestDevice] = getDevices(state)
    .filter(({ online }) => !online)
    .sort((first, second) => Date.parse(first.lastSeen) - Date.parse(second.lastSeen));
  if (!oldestDevice)
    throw new RangeError(`All ${LIST_LIMITS.devices} devices are online; none can be evicted`);
  removeDevice(state, oldestDevice.mac);
}

function applyChanges(state: GatewayState, device: ClientDevice, changes: DeviceChanges): void {
  const {
    online = device.online,
    linkType = device.linkType,
    rateMbps,
    downMbps,
    upMbps,
  } = changes;
  if (online !== device.online || linkType !== device.linkType) {
    Object.assign(device, getDefaultLink({ online, linkType }));
  }
  Object.assign(device, changes);
  if ([rateMbps, downMbps, upMbps].some((rate) => typeof rate === 'number')) {
    state.fixedRatesByMac.set(device.mac, completeRates(changes));
  }
}

/** A missing direction takes the remainder of `rateMbps`, download first. */
function completeRates({ rateMbps, downMbps, upMbps }: DeviceChanges): TrafficRates {
  const getRemainder = (usedMbps: number) => Math.max(0, (rateMbps ?? 0) - usedMbps);
  const fixedDownMbps = downMbps ?? getRemainder(upMbps ?? 0);
  return { downMbps: fixedDownMbps, upMbps: upMbps ?? getRemainder(fixedDownMbps) };
}
