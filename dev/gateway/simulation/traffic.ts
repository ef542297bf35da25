import type { ClientDevice, HomeTimeZone } from '@/api/gateway/generated/types';
import { getAccessState } from '@/domain/access';

import { DEFAULT_LINE_SPEED } from '../defaults';
import type { GatewayState, TrafficRates } from '../state';
import { formatInstant, roundToTenth } from '../values';
import { TRAFFIC_BY_CATEGORY } from './categoryTraffic';
import { deriveSeed, getSmoothNoise } from './random';
import { resolveTimeZone } from './timeZone';
import { closeUsageInterval, openUsageInterval } from './usageIntervals';

const SLOW_NOISE = { periodMs: 19_000, amplitude: 1.3 };
const FAST_NOISE = { periodMs: 5_000, amplitude: 0.4 };
/** Above this many devices the rates shrink, so that their sum fits the internet line. */
const FULL_RATE_DEVICE_COUNT = 40;
const NO_TRAFFIC: TrafficRates = { downMbps: 0, upMbps: 0 };

/** Sets each device's rates and `lastSeen` for `state.nowMs`, and starts or stops its usage. */
export function updateTraffic(state: GatewayState): void {
  const timeZone = resolveTimeZone(state.timeZoneName, state.nowMs);
  const currentTime = formatInstant(state.nowMs);
  for (const device of state.devices.values()) {
    if (device.online) device.lastSeen = currentTime;
    if (hasInternetAccess(state, device, timeZone)) {
      setRates(device, state.fixedRatesByMac.get(device.mac) ?? simulateRates(state, device));
      openUsageInterval(state, device, state.nowMs);
    } else {
      setRates(device, device.online ? NO_TRAFFIC : null);
      closeUsageInterval(state, device.mac, state.nowMs);
    }
  }
}

export function getTotalRates(state: GatewayState): TrafficRates {
  const devices = [...state.devices.values()];
  const sumRates = (direction: keyof TrafficRates) =>
    roundToTenth(devices.reduce((sum, device) => sum + (device[direction] ?? 0), 0));
  return { downMbps: sumRates('downMbps'), upMbps: sumRates('upMbps') };
}

function hasInternetAccess(state: GatewayState, device: ClientDevice, timeZone: HomeTimeZone) {
  if (!device.online || !state.isInternetOnline) return false;
  const profile = device.profileId === null ? null : state.profiles.get(device.profileId);
  return !getAccessState({ device, profile, now: new Date(state.nowMs), timeZone }).isBlocked;
}

function setRates(device: ClientDevice, rates: TrafficRates | null): void {
  device.downMbps = rates && rates.downMbps;
  device.upMbps = rates && rates.upMbps;
  device.rateMbps = rates && roundToTenth(rates.downMbps + rates.upMbps);
}

function simulateRates(state: GatewayState, device: ClientDevice): TrafficRates {
  return {
    downMbps: simulateRate(state, device, 'downMbps'),
    upMbps: simulateRate(state, device, 'upMbps'),
  };
}

function simulateRate(state: GatewayState, device: ClientDevice, direction: keyof TrafficRates) {
  const timeMs = state.trafficFrozenAtMs ?? state.nowMs;
  const seed = deriveSeed(state.seed, device.mac + direction);
  const noiseFactor = [SLOW_NOISE, FAST_NOISE].reduce(
    (factor, { periodMs, amplitude }) =>
      factor + amplitude * (getSmoothNoise(seed, timeMs / periodMs) - 0.5),
    1,
  );
  const lineFactor = Math.min(1, state.lineSpeed[direction] / DEFAULT_LINE_SPEED[direction]);
  const contentionFactor = Math.min(1, FULL_RATE_DEVICE_COUNT / state.initialDeviceCount);
  const meanMbps = TRAFFIC_BY_CATEGORY[device.category][direction];
  return roundToTenth(meanMbps * noiseFactor * lineFactor * contentionFactor);
}
