import { millisecondsInDay } from 'date-fns/constants';

import type {
  ClientDevice,
  DeviceCategory,
  SecurityEvent,
  SecurityEventKind,
} from '@/api/gateway/generated/types';

import { getDevices } from '../resources/records';
import { setSecurityEvents } from '../resources/security';
import { deriveSeed, getRandomFraction, pickRandomItem } from '../simulation/random';
import { generateId, type GatewayState } from '../state';
import { formatInstant } from '../values';

const MAX_EVENT_AGE_MS = 29 * millisecondsInDay;
/** Above 1, so that recent days have more events than earlier ones. */
const AGE_EXPONENT = 1.3;
const INTRUSION_PROBABILITY = 0.22;
const REMOVED_DEVICE_MAC = '00:00:5e:00:53:01';

const TARGETS_BY_KIND: Record<SecurityEventKind, string[]> = {
  site_blocked: [
    'prize-claim.example',
    'free-coins.example',
    'parcel-redelivery.example',
    'account-verify.example',
    'video-codec-update.example',
    'cdn.game-cheats.example',
  ],
  intrusion_blocked: ['203.0.113.24', '203.0.113.187', '198.51.100.61', '192.0.2.146'],
};
const CATEGORIES_BY_KIND: Record<SecurityEventKind, DeviceCategory[]> = {
  site_blocked: ['phone', 'tablet', 'laptop', 'desktop'],
  intrusion_blocked: ['camera', 'tv'],
};

/** Adds `eventCount` events within the retention period. */
export function addSecurityEvents(state: GatewayState, eventCount: number): void {
  const onlineDevices = getDevices(state).filter(({ online }) => online);
  const macsByKind = {
    site_blocked: listCandidateMacs(onlineDevices, 'site_blocked'),
    intrusion_blocked: listCandidateMacs(onlineDevices, 'intrusion_blocked'),
  };
  const events = Array.from({ length: eventCount }, (): SecurityEvent => {
    const id = generateId(state, 'security-event');
    const seed = deriveSeed(state.seed, id);
    const kind =
      getRandomFraction(seed, 0) < INTRUSION_PROBABILITY ? 'intrusion_blocked' : 'site_blocked';
    const ageMs = getRandomFraction(seed, 1) ** AGE_EXPONENT * MAX_EVENT_AGE_MS;
    return {
      id,
      kind,
      at: formatInstant(state.nowMs - ageMs),
      mac: pickRandomItem(macsByKind[kind], seed, 2),
      target: pickRandomItem(TARGETS_BY_KIND[kind], seed, 3),
    };
  });
  setSecurityEvents(state, [...state.securityEvents, ...events]);
}

function listCandidateMacs(devices: ClientDevice[], kind: SecurityEventKind): string[] {
  if (devices.length === 0) return [REMOVED_DEVICE_MAC];
  const typicalDevices = devices.filter(({ category }) =>
    CATEGORIES_BY_KIND[kind].includes(category),
  );
  return (typicalDevices.length > 0 ? typicalDevices : devices).map(({ mac }) => mac);
}
