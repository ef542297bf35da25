import type { ClientDevice, GatewayInfo } from '@/api/gateway/generated/types';

const TRAFFIC_WINDOW_MS = 120_000;

export interface TrafficRates {
  downMbps: number;
  upMbps: number;
}

export interface TrafficPoint extends TrafficRates {
  timeMs: number;
}

/** The total traffic at one poll, and that of each device that had any. */
export interface TrafficSample extends TrafficPoint {
  ratesByMac: Record<string, TrafficRates>;
}

const NO_TRAFFIC: TrafficRates = { downMbps: 0, upMbps: 0 };

/** Adds one poll to `history` and drops the samples outside `TRAFFIC_WINDOW_MS`. */
export function appendTrafficSample(
  history: TrafficSample[],
  info: GatewayInfo,
  devices: ClientDevice[],
): TrafficSample[] {
  const timeMs = Date.parse(info.currentTime);
  const ratesByMac: TrafficSample['ratesByMac'] = {};
  for (const { mac, downMbps, upMbps } of devices) {
    if (downMbps || upMbps) ratesByMac[mac] = { downMbps: downMbps ?? 0, upMbps: upMbps ?? 0 };
  }
  return [
    ...history.filter(
      (sample) => sample.timeMs < timeMs && sample.timeMs >= timeMs - TRAFFIC_WINDOW_MS,
    ),
    { timeMs, downMbps: info.downMbps, upMbps: info.upMbps, ratesByMac },
  ];
}

export function getTotalTrafficPoints(history: TrafficSample[]): TrafficPoint[] {
  return history.map(({ timeMs, downMbps, upMbps }) => ({ timeMs, downMbps, upMbps }));
}

export function getDeviceTrafficPoints(history: TrafficSample[], mac: string): TrafficPoint[] {
  return history.map(({ timeMs, ratesByMac }) => ({ timeMs, ...(ratesByMac[mac] ?? NO_TRAFFIC) }));
}

/** The highest rate of each direction. */
export function getPeakRates(points: TrafficRates[]): TrafficRates {
  return {
    downMbps: Math.max(0, ...points.map((point) => point.downMbps)),
    upMbps: Math.max(0, ...points.map((point) => point.upMbps)),
  };
}

/** The time from the first point to the last. */
export function getObservedDurationMs(points: TrafficPoint[]): number {
  return (points.at(-1)?.timeMs ?? 0) - (points[0]?.timeMs ?? 0);
}

/** The device's part of all devices' traffic in the latest sample, as a whole percentage. */
export function getTrafficSharePercent(history: TrafficSample[], mac: string): number {
  const ratesByMac = history.at(-1)?.ratesByMac ?? {};
  const totalMbps = sumRates(Object.values(ratesByMac));
  if (totalMbps === 0) return 0;
  return Math.round((100 * sumRates([ratesByMac[mac] ?? NO_TRAFFIC])) / totalMbps);
}

function sumRates(rates: TrafficRates[]): number {
  return rates.reduce((sum, { downMbps, upMbps }) => sum + downMbps + upMbps, 0);
}
