import type { ClientDevice, MeshNode } from '@/api/gateway/generated/types';
import { NO_PAUSE } from '@/domain/access';
import { getSignalQuality } from '@/domain/signal';

import { DEFAULT_EXTENDER_SIGNAL_DBM, FIRMWARE_VERSION, GATEWAY_NODE_ID } from '../defaults';
import type { DeviceLink, GatewayState } from '../state';
import { formatInstant } from '../values';
import { NO_LINK } from './connections';

export type DeviceFields = Partial<ClientDevice> & Pick<ClientDevice, 'mac'>;

const WIRED_LINK: DeviceLink = { ...NO_LINK, nodeId: GATEWAY_NODE_ID };
const WIRELESS_LINK: DeviceLink = { nodeId: GATEWAY_NODE_ID, band: '5', signalDbm: -55 };
const FIRST_HOST_NUMBER = 20;
const HOSTS_PER_SUBNET = 230;
const NOISE_FLOOR_DBM = -95;
const WIRED_UPLINK_MBPS = 1_000;
const MAX_UPLINK_MBPS = 1_200;
const MAX_UPLINK_SIGNAL_DBM = -48;

/** Stores a device whose other fields describe an unidentified device that has just joined. */
export function insertDevice(state: GatewayState, fields: DeviceFields): ClientDevice {
  const currentTime = formatInstant(state.nowMs);
  const { online = true, linkType = 'wireless' } = fields;
  const device: ClientDevice = {
    customName: null,
    vendor: null,
    model: null,
    category: 'unknown',
    ip: allocateIpAddress(state),
    online,
    linkType,
    ...getDefaultLink({ online, linkType }),
    rateMbps: null,
    downMbps: null,
    upMbps: null,
    ...NO_PAUSE,
    profileId: null,
    priorityRank: null,
    isGuest: false,
    firstSeen: fields.lastSeen ?? currentTime,
    lastSeen: currentTime,
    ...fields,
  };
  state.devices.set(device.mac, device);
  return device;
}

export function getDefaultLink({
  online,
  linkType,
}: Pick<ClientDevice, 'online' | 'linkType'>): DeviceLink {
  if (!online) return NO_LINK;
  return linkType === 'wired' ? WIRED_LINK : WIRELESS_LINK;
}

/** The other fields describe an online extender whose parent is the gateway. */
export function createNode(
  fields: Partial<MeshNode> & Pick<MeshNode, 'id' | 'bootedAt'>,
): MeshNode {
  const isWired = fields.backhaul === 'wired';
  const { signalDbm = isWired ? null : DEFAULT_EXTENDER_SIGNAL_DBM } = fields;
  return {
    name: 'New extender',
    role: 'extender',
    model: 'TX-700',
    parentId: GATEWAY_NODE_ID,
    backhaul: 'wireless',
    signalDbm,
    uplinkMbps: isWired ? WIRED_UPLINK_MBPS : estimateUplinkMbps(signalDbm),
    state: 'online',
    firmware: FIRMWARE_VERSION,
    ...fields,
  };
}

export function estimateUplinkMbps(signalDbm: number | null): number | null {
  if (signalDbm === null) return null;
  if (getSignalQuality(signalDbm) === 'unknown') return MAX_UPLINK_MBPS / 2;
  const strength = (signalDbm - NOISE_FLOOR_DBM) / (MAX_UPLINK_SIGNAL_DBM - NOISE_FLOOR_DBM);
  return Math.round(MAX_UPLINK_MBPS * Math.min(1, Math.max(0, strength)) ** 2);
}

function allocateIpAddress(state: GatewayState): string {
  const leaseIndex = state.leaseCount;
  state.leaseCount += 1;
  const subnetNumber = 1 + Math.floor(leaseIndex / HOSTS_PER_SUBNET);
  return `192.168.${subnetNumber}.${FIRST_HOST_NUMBER + (leaseIndex % HOSTS_PER_SUBNET)}`;
}
