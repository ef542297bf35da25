import { millisecondsInDay } from 'date-fns/constants';

import { NEW_PROFILE_FIELDS } from '../resources/profiles';
import { createNode, insertDevice } from '../simulation/entities';
import { deriveSeed, getRandomFraction } from '../simulation/random';
import { updateTraffic } from '../simulation/traffic';
import type { GatewayState } from '../state';
import { cloneJson, formatInstant } from '../values';
import { createEmptyNetwork, NODE_UPTIME_MS } from './empty';
import { FAMILY_SCENARIO } from './family';
import { addConnectionHistory, addSpeedTestHistory, addUsageHistory } from './history';
import { createLargeScenario } from './large';
import type { Scenario, ScenarioDevice } from './Scenario';
import { addSecurityEvents } from './securityEvents';

export type ScenarioName = 'empty' | 'family' | 'large';

const MIN_DEVICE_AGE_MS = 60 * millisecondsInDay;
const DEVICE_AGE_RANGE_MS = 240 * millisecondsInDay;

/** Replaces the network's records, with a history that ends at `state.nowMs`. */
export function loadScenario(state: GatewayState, name: ScenarioName, deviceCount?: number): void {
  Object.assign(state, createEmptyNetwork(state.identity.model, state.nowMs));
  if (name === 'family') populateNetwork(state, FAMILY_SCENARIO);
  if (name === 'large') populateNetwork(state, createLargeScenario(state.seed, deviceCount));
}

function populateNetwork(state: GatewayState, scenario: Scenario): void {
  const bootedAt = formatInstant(state.nowMs - NODE_UPTIME_MS);
  for (const extender of scenario.extenders) {
    state.nodes.set(extender.id, createNode({ bootedAt, ...extender }));
  }
  for (const profile of cloneJson(scenario.profiles)) {
    state.profiles.set(profile.id, { ...profile, isDefault: false, ...NEW_PROFILE_FIELDS });
  }
  for (const device of scenario.devices) addDevice(state, device);
  state.initialDeviceCount = scenario.devices.length;
  state.requesterMac = scenario.requesterMac;
  addSpeedTestHistory(state);
  addSecurityEvents(state, scenario.securityEventCount);
  updateTraffic(state);
}

function addDevice(state: GatewayState, { ageMs, offlineMs, ...fields }: ScenarioDevice): void {
  const ageFraction = getRandomFraction(deriveSeed(state.seed, fields.mac), 0);
  const defaultAgeMs = MIN_DEVICE_AGE_MS + ageFraction * DEVICE_AGE_RANGE_MS;
  const device = insertDevice(state, {
    ...fields,
    online: offlineMs === undefined,
    firstSeen: formatInstant(state.nowMs - (ageMs ?? defaultAgeMs)),
    lastSeen: formatInstant(state.nowMs - (offlineMs ?? 0)),
  });
  addUsageHistory(state, device);
  addConnectionHistory(state, device);
}
