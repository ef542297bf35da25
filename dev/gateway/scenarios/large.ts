import { millisecondsInDay } from 'date-fns/constants';

import { LIST_LIMITS } from '@/domain/limits';

import { deriveSeed, getRandomFraction, pickRandomItem } from '../simulation/random';
import { parseMac } from '../validation';
import { FAMILY_SCENARIO } from './family';
import { FAMILY_NODE_IDS } from './familyIds';
import type { Scenario, ScenarioDevice } from './Scenario';

const DEFAULT_DEVICE_COUNT = 250;
const SECURITY_EVENT_COUNT = 600;
const OFFLINE_PROBABILITY = 0.2;
const MAX_OFFLINE_MS = 40 * millisecondsInDay;
const MAC_SUFFIX_DIGIT_COUNT = 6;
const SIGNALS_DBM = [-44, -48, -52, -55, -58, -61, -64, -68, -73, -80];

const EXTENDERS: Scenario['extenders'] = [
  ...FAMILY_SCENARIO.extenders,
  { id: 'node-office', name: 'Office', backhaul: 'wired' },
  { id: 'node-kitchen', name: 'Kitchen', signalDbm: -50 },
  { id: 'node-attic', name: 'Attic', parentId: FAMILY_NODE_IDS.upstairs, signalDbm: -62 },
  { id: 'node-basement', name: 'Basement', parentId: 'node-kitchen', signalDbm: -68 },
  { id: 'node-garden', name: 'Garden', parentId: FAMILY_NODE_IDS.garage, signalDbm: -78 },
];
const NODE_IDS = [FAMILY_NODE_IDS.gateway, ...EXTENDERS.map(({ id }) => id)];
const TEMPLATE_DEVICES = FAMILY_SCENARIO.devices.filter(({ model }) => model);

/** The family's network, extended to 8 nodes and `deviceCount` devices. */
export function createLargeScenario(seed: number, deviceCount = DEFAULT_DEVICE_COUNT): Scenario {
  if (!Number.isInteger(deviceCount) || deviceCount < 0 || deviceCount > LIST_LIMITS.devices) {
    throw new RangeError(
      `deviceCount must be an integer from 0 to ${LIST_LIMITS.devices}; received ${deviceCount}`,
    );
  }
  return {
    ...FAMILY_SCENARIO,
    extenders: EXTENDERS,
    devices: Array.from(
      { length: deviceCount },
      (_, index) => FAMILY_SCENARIO.devices[index] ?? generateDevice(seed, index),
    ),
    securityEventCount: SECURITY_EVENT_COUNT,
  };
}

function generateDevice(seed: number, index: number): ScenarioDevice {
  const template = pickRandomItem(TEMPLATE_DEVICES, deriveSeed(seed, 'template'), index);
  const { vendor, model, category, band = '5' } = template;
  const macPrefix = template.mac.replaceAll(':', '').slice(0, -MAC_SUFFIX_DIGIT_COUNT);
  const mac = parseMac(macPrefix + index.toString(16).padStart(MAC_SUFFIX_DIGIT_COUNT, '0'));
  const identity = { mac, customName: `${model} (${index + 1})`, vendor, model, category };

  if (getRandomFraction(deriveSeed(seed, 'online'), index) < OFFLINE_PROBABILITY) {
    const offlineFraction = getRandomFraction(deriveSeed(seed, 'lastSeen'), index);
    return { ...identity, offlineMs: Math.ceil(offlineFraction * MAX_OFFLINE_MS) };
  }
  return {
    ...identity,
    band,
    nodeId: pickRandomItem(NODE_IDS, deriveSeed(seed, 'node'), index),
    signalDbm: pickRandomItem(SIGNALS_DBM, deriveSeed(seed, 'signal'), index),
  };
}
