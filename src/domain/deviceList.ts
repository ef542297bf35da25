import { millisecondsInDay } from 'date-fns/constants';

import type { ClientDevice, MeshNode, Profile } from '@/api/gateway/generated/types';

import { searchDevices } from './deviceSearch';
import { buildNodeTree } from './topology';

export const INACTIVE_AFTER_DAYS = 30;

export type DeviceFilter = 'all' | 'online' | 'offline';
export type DeviceGrouping = 'status' | 'node' | 'profile';

export interface DeviceListOptions {
  query: string;
  filter: DeviceFilter;
  grouping: DeviceGrouping;
  isInactiveExpanded: boolean;
}

/** In display order, after the groups of nodes or profiles. */
const BUILT_IN_GROUP_KEYS = ['online', 'unknownNode', 'noProfile', 'offline', 'inactive'] as const;

export type DeviceGroup =
  { key: string; name: string } | { key: (typeof BUILT_IN_GROUP_KEYS)[number] };

export type DeviceListItem =
  | { type: 'header'; key: string; group: DeviceGroup; deviceCount: number }
  | { type: 'inactiveToggle'; key: string; deviceCount: number; isExpanded: boolean }
  /** `key` is the MAC address. */
  | { type: 'device'; key: string; isFirst: boolean; isLast: boolean };

export interface DeviceList {
  items: DeviceListItem[];
  /** The number of devices that match the query, for each filter. */
  counts: Record<DeviceFilter, number>;
}

interface DeviceListSource {
  sortedDevices: ClientDevice[];
  nodes: MeshNode[];
  profiles: Profile[];
  now: Date;
}

/** Searches, filters and groups. Items hold no measurement, so most polls leave them equal. */
export function buildDeviceList(source: DeviceListSource, options: DeviceListOptions): DeviceList {
  const matches = searchDevices(source.sortedDevices, source.profiles, options.query);
  const online = matches.filter((device) => device.online);
  const offline = matches.filter((device) => !device.online);
  const listedDevices = { all: [...online, ...offline], online, offline }[options.filter];

  const groups = listGroups(source, options.grouping);
  const macsByGroupKey = new Map<string, string[]>(groups.map(({ key }) => [key, []]));
  for (const device of listedDevices) {
    const macs =
      macsByGroupKey.get(getGroupKey(device, options.grouping, source.now)) ??
      macsByGroupKey.get(options.grouping === 'node' ? 'unknownNode' : 'noProfile');
    macs?.push(device.mac);
  }

  return {
    items: groups.flatMap((group) =>
      listGroupItems(group, macsByGroupKey.get(group.key) ?? [], options),
    ),
    counts: { all: matches.length, online: online.length, offline: offline.length },
  };
}

function listGroups(
  { nodes, profiles }: DeviceListSource,
  grouping: DeviceGrouping,
): DeviceGroup[] {
  const builtInGroups = BUILT_IN_GROUP_KEYS.map((key) => ({ key }));
  if (grouping === 'status') return builtInGroups;
  const records = grouping === 'node' ? buildNodeTree(nodes).map(({ node }) => node) : profiles;
  return [...records.map(({ id, name }) => ({ key: `${grouping}/${id}`, name })), ...builtInGroups];
}

function getGroupKey(device: ClientDevice, grouping: DeviceGrouping, now: Date): string {
  if (isInactiveDevice(device, now)) return 'inactive';
  if (grouping === 'profile') return `profile/${device.profileId ?? ''}`;
  if (!device.online) return 'offline';
  return grouping === 'node' ? `node/${device.nodeId ?? ''}` : 'online';
}

function isInactiveDevice({ online, lastSeen }: ClientDevice, now: Date): boolean {
  return !online && now.getTime() - Date.parse(lastSeen) > INACTIVE_AFTER_DAYS * millisecondsInDay;
}

function listGroupItems(
  group: DeviceGroup,
  macs: string[],
  { query, isInactiveExpanded }: DeviceListOptions,
): DeviceListItem[] {
  const deviceCount = macs.length;
  if (deviceCount === 0) return [];
  // A search shows every match, so it has no collapsed group.
  const isCollapsible = group.key === 'inactive' && query.trim() === '';
  const header: DeviceListItem = isCollapsible
    ? { type: 'inactiveToggle', key: 'inactiveToggle', deviceCount, isExpanded: isInactiveExpanded }
    : { type: 'header', key: group.key, group, deviceCount };
  if (isCollapsible && !isInactiveExpanded) return [header];

  const rows = macs.map<DeviceListItem>((mac, index) => ({
    type: 'device',
    key: mac,
    // The toggle is the first row of its group's card.
    isFirst: index === 0 && !isCollapsible,
    isLast: index === deviceCount - 1,
  }));
  return [header, ...rows];
}
