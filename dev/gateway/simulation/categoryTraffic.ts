import type { DeviceCategory } from '@/api/gateway/generated/types';

import type { TrafficRates } from '../state';

interface CategoryTraffic extends TrafficRates {
  dailyDownMegabytes: number;
  dailyUpMegabytes: number;
}

/** The mean live rates and daily volumes of a device. A category with rates of 0 is idle. */
export const TRAFFIC_BY_CATEGORY: Record<DeviceCategory, CategoryTraffic> = {
  phone: { downMbps: 5, upMbps: 0.7, dailyDownMegabytes: 1_300, dailyUpMegabytes: 240 },
  tablet: { downMbps: 7, upMbps: 0.4, dailyDownMegabytes: 3_000, dailyUpMegabytes: 160 },
  laptop: { downMbps: 26, upMbps: 4.2, dailyDownMegabytes: 3_800, dailyUpMegabytes: 800 },
  desktop: { downMbps: 9, upMbps: 1.6, dailyDownMegabytes: 2_200, dailyUpMegabytes: 450 },
  tv: { downMbps: 23, upMbps: 0.4, dailyDownMegabytes: 9_500, dailyUpMegabytes: 180 },
  console: { downMbps: 6, upMbps: 0.8, dailyDownMegabytes: 3_600, dailyUpMegabytes: 260 },
  speaker: { downMbps: 0.6, upMbps: 0, dailyDownMegabytes: 420, dailyUpMegabytes: 15 },
  watch: { downMbps: 0, upMbps: 0, dailyDownMegabytes: 30, dailyUpMegabytes: 10 },
  camera: { downMbps: 0.1, upMbps: 1.1, dailyDownMegabytes: 15, dailyUpMegabytes: 130 },
  printer: { downMbps: 0, upMbps: 0, dailyDownMegabytes: 12, dailyUpMegabytes: 3 },
  light: { downMbps: 0, upMbps: 0, dailyDownMegabytes: 4, dailyUpMegabytes: 3 },
  thermostat: { downMbps: 0, upMbps: 0, dailyDownMegabytes: 6, dailyUpMegabytes: 5 },
  plug: { downMbps: 0, upMbps: 0, dailyDownMegabytes: 2, dailyUpMegabytes: 2 },
  unknown: { downMbps: 0.4, upMbps: 0.1, dailyDownMegabytes: 140, dailyUpMegabytes: 30 },
};
