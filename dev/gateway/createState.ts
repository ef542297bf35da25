import {
  DEFAULT_EXTENDER_SIGNAL_DBM,
  DEFAULT_LAN_HOST,
  DEFAULT_LINE_SPEED,
  DEFAULT_MODEL,
  DEFAULT_SERIAL,
  FIRMWARE_VERSION,
} from './defaults';
import { createEmptyNetwork } from './scenarios/empty';
import { loadScenario, type ScenarioName } from './scenarios/loadScenario';
import { MACHINE_TIME_ZONE_NAME } from './simulation/timeZone';
import type { GatewayState } from './state';

export interface FakeGatewayOptions {
  scenario?: ScenarioName;
  /** The number of devices in the `large` scenario. */
  deviceCount?: number;
  serial?: string;
  model?: string;
  seed?: number;
}

export function createState({
  scenario = 'family',
  deviceCount,
  serial = DEFAULT_SERIAL,
  model = DEFAULT_MODEL,
  seed = 1,
}: FakeGatewayOptions): GatewayState {
  const nowMs = Date.now();
  const state: GatewayState = {
    ...createEmptyNetwork(model, nowMs),
    identity: { model, serial, firmware: FIRMWARE_VERSION },
    lanHost: DEFAULT_LAN_HOST,
    seed,
    lastSequenceNumber: 0,
    clockOffsetMs: 0,
    nowMs,
    timeZoneName: MACHINE_TIME_ZONE_NAME,
    tokensByPairingId: new Map(),
    wrongCodeCount: 0,
    lockoutEndsAtMs: null,
    protection: { isSupported: true, isEnabled: true },
    isReachable: true,
    isDiscoverable: true,
    otherGateways: [],
    isInternetOnline: true,
    lineSpeed: DEFAULT_LINE_SPEED,
    isSpeedTestStalled: false,
    trafficFrozenAtMs: null,
    nextExtender: {},
    extenderSignalDbm: DEFAULT_EXTENDER_SIGNAL_DBM,
    readDelayMs: 0,
    writeDelayMs: 0,
    writeFaults: [],
    readRejections: new Map(),
    requestLog: [],
  };
  loadScenario(state, scenario, deviceCount);
  return state;
}
