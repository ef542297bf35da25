import type { ClientDevice } from '@/api/gateway/generated/types';

import { createNameSorter } from './device';
import { getDeviceLinkQuality } from './signal';

export const RESORT_INTERVAL_MS = 10_000;
const MIN_RATE_TOLERANCE_MBPS = 0.2;
const RATE_TOLERANCE_FRACTION = 0.2;
const SIGNAL_TOLERANCE_DB = 3;

export type DeviceSort = 'name' | 'traffic' | 'signal' | 'newest';

interface SortRule {
  /** Ascending. A device with a null key sorts last. */
  getKey: (device: ClientDevice) => number | null;
  /** The largest change of `key` that is ignored as noise. */
  getTolerance: (key: number) => number;
}

const SORT_RULES: Record<Exclude<DeviceSort, 'name'>, SortRule> = {
  traffic: {
    getKey: (device) => (device.online ? -(device.rateMbps ?? 0) : null),
    getTolerance: (key) =>
      Math.max(MIN_RATE_TOLERANCE_MBPS, Math.abs(key) * RATE_TOLERANCE_FRACTION),
  },
  signal: {
    getKey: (device) =>
      ['good', 'fair', 'poor'].includes(getDeviceLinkQuality(device)) ? device.signalDbm : null,
    getTolerance: () => SIGNAL_TOLERANCE_DB,
  },
  newest: { getKey: (device) => -Date.parse(device.firstSeen), getTolerance: () => 0 },
};

/**
 * Returns a function that sorts the devices of successive polls, with ties in name order. Rates
 * and signals fluctuate, so a device keeps its key for `RESORT_INTERVAL_MS`, and after that for as
 * long as the measurement stays within the tolerance.
 */
export function createDeviceSorter(
  sort: DeviceSort,
): (devices: ClientDevice[], polledAtMs: number) => ClientDevice[] {
  const sortByName = createNameSorter();
  if (sort === 'name') return sortByName;

  const { getKey, getTolerance } = SORT_RULES[sort];
  let keyByMac = new Map<string, number | null>();
  let sampledAtMs = -Infinity;

  function getStableKey(device: ClientDevice, isSampleDue: boolean): number | null {
    const key = getKey(device);
    const previousKey = keyByMac.get(device.mac) ?? null;
    if (key === null || previousKey === null) return key;
    const isSignificant = Math.abs(key - previousKey) > getTolerance(previousKey);
    return isSampleDue && isSignificant ? key : previousKey;
  }

  return (devices, polledAtMs) => {
    // The gateway's clock can also be set back.
    const isSampleDue = Math.abs(polledAtMs - sampledAtMs) >= RESORT_INTERVAL_MS;
    if (isSampleDue) sampledAtMs = polledAtMs;
    const entries = sortByName(devices).map((device) => ({
      device,
      key: getStableKey(device, isSampleDue),
    }));
    keyByMac = new Map(entries.map(({ device, key }) => [device.mac, key]));
    return entries
      .sort((first, second) => (first.key ?? Number.MAX_VALUE) - (second.key ?? Number.MAX_VALUE))
      .map(({ device }) => device);
  };
}
