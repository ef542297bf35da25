import isEqual from 'fast-deep-equal';

import type {
  AffectedRecords,
  ClientDevice,
  GatewayInfo,
  GuestNetwork,
  MeshNode,
  Profile,
  SecurityEvent,
  SpeedTestResult,
  UsagePeriod,
  UsageReport,
} from '@/api/gateway/generated/types';

export type DevicesByMac = Record<string, ClientDevice>;

/** `password` is null when the record comes from the cache, which never holds it. */
export type GuestState = Omit<GuestNetwork, 'password'> & { password: string | null };

/** What the app knows of the gateway. Null means not loaded yet. Never mutated. */
export interface NetworkSnapshot {
  info: GatewayInfo | null;
  nodes: MeshNode[];
  devicesByMac: DevicesByMac;
  profiles: Profile[];
  guest: GuestState | null;
  speedTests: SpeedTestResult[] | null;
  usageByPeriod: Partial<Record<UsagePeriod, UsageReport>>;
  securityEvents: SecurityEvent[] | null;
}

export type SnapshotChange = (snapshot: NetworkSnapshot) => NetworkSnapshot;

export const EMPTY_SNAPSHOT: NetworkSnapshot = {
  info: null,
  nodes: [],
  devicesByMac: {},
  profiles: [],
  guest: null,
  speedTests: null,
  usageByPeriod: {},
  securityEvents: null,
};

/** Returns `previous` when it equals `next`, so that an unchanged record keeps its identity. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

export function reuseEqualRecords<Item extends { id: string }>(previous: Item[], next: Item[]) {
  const previousById = new Map(previous.map((record) => [record.id, record]));
  const records = next.map((record) => reuseIfEqual(previousById.get(record.id), record));
  return reuseIfEqual(previous, records);
}

export function indexDevices(devices: ClientDevice[], previous: DevicesByMac = {}): DevicesByMac {
  const devicesByMac: DevicesByMac = {};
  for (const device of devices) {
    devicesByMac[device.mac] = reuseIfEqual(previous[device.mac], device);
  }
  return devicesByMac;
}

/** Replaces records by id and appends the new ones. */
export function upsertRecords<Item extends { id: string }>(records: Item[], changed: Item[]) {
  return [...new Map([...records, ...changed].map((record) => [record.id, record])).values()];
}

export function applyAffectedRecords(
  snapshot: NetworkSnapshot,
  { devices, profiles }: AffectedRecords,
): NetworkSnapshot {
  return {
    ...snapshot,
    devicesByMac: { ...snapshot.devicesByMac, ...indexDevices(devices, snapshot.devicesByMac) },
    profiles: upsertRecords(snapshot.profiles, profiles),
  };
}

/** Has no effect when the device does not exist. */
export function patchDevice(
  snapshot: NetworkSnapshot,
  mac: string,
  fields: Partial<ClientDevice>,
): NetworkSnapshot {
  const device = snapshot.devicesByMac[mac];
  if (!device) return snapshot;
  return {
    ...snapshot,
    devicesByMac: { ...snapshot.devicesByMac, [mac]: { ...device, ...fields } },
  };
}
