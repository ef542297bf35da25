import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import isDeepEqual from 'fast-deep-equal';

import { convertToWallClock } from '@/domain/homeTime';

import type { GatewayControls } from '../controls/createControls';
import { DEFAULT_EXTENDER_SIGNAL_DBM, DEFAULT_LINE_SPEED } from '../defaults';
import type { NextExtender } from '../state';
import type { ControlRow, ControlSection } from './ControlSection';
import { listDeviceRows } from './listDeviceRows';

const DELAYS_MS = { None: 0, '1 s': 1_000, '3 s': 3_000, '10 s': 10_000 };

export function listSections(controls: GatewayControls): ControlSection[] {
  return [
    { title: 'Gateway', rows: listGatewayRows(controls) },
    { title: 'Faults', rows: listFaultRows(controls) },
    {
      title: 'Devices and extenders',
      rows: [...listDeviceRows(controls), ...listExtenderRows(controls)],
    },
    { title: 'Internet and security', rows: listInternetRows(controls) },
  ];
}

function listGatewayRows(controls: GatewayControls): ControlRow[] {
  const { info, nodes, devices } = controls.getState();
  const wallClock = convertToWallClock(new Date(info.currentTime), info.timeZone);
  return [
    {
      label: 'Scenario',
      detail: `Nodes: ${nodes.length}, devices: ${devices.length}`,
      buttons: [
        { label: 'Empty', runAction: () => controls.loadScenario('empty') },
        { label: 'Family', runAction: () => controls.loadScenario('family') },
        { label: 'Large', runAction: () => controls.loadScenario('large') },
      ],
    },
    createSwitchRow('Model', info.model, controls.setModel, {
      'TG-700': 'TG-700',
      'TG-600': 'TG-600',
      Legacy: 'DSL-200',
    }),
    {
      label: 'Clock',
      detail: format(wallClock, 'EEE d MMM, HH:mm'),
      buttons: [
        { label: '+15 min', runAction: () => controls.advanceClock(15 * millisecondsInMinute) },
        { label: '+1 h', runAction: () => controls.advanceClock(millisecondsInHour) },
        { label: '+1 day', runAction: () => controls.advanceClock(millisecondsInDay) },
        { label: 'Reset', runAction: () => controls.setClock(new Date()) },
      ],
    },
    {
      ...createSwitchRow('Time zone', info.timeZone.name, controls.setTimeZone, {
        Berlin: 'Europe/Berlin',
        'New York': 'America/New_York',
        Kolkata: 'Asia/Kolkata',
      }),
      detail: info.timeZone.name,
    },
    {
      label: 'Pairings',
      detail: `Phones: ${controls.getSwitches().pairingCount}`,
      buttons: [{ label: 'Revoke all', runAction: controls.clearPairings }],
    },
  ];
}

function listFaultRows(controls: GatewayControls): ControlRow[] {
  const { isReachable, readDelayMs, writeDelayMs, writeFaultCount } = controls.getSwitches();
  const refusal = { status: 409, message: 'The gateway is busy. Try again in a minute.' };
  return [
    createSwitchRow('Connection', isReachable, controls.setReachable, {
      Reachable: true,
      Unreachable: false,
    }),
    createSwitchRow('Read delay', readDelayMs, controls.setReadDelay, DELAYS_MS),
    createSwitchRow('Write delay', writeDelayMs, controls.setWriteDelay, DELAYS_MS),
    {
      label: 'Next write',
      detail: `Queued faults: ${writeFaultCount}`,
      buttons: [
        { label: 'Refuse', runAction: () => controls.rejectNextWrite(refusal) },
        { label: 'Time out', runAction: () => controls.failNextWrite({ kind: 'timeout' }) },
        {
          label: 'Lose response',
          runAction: () => controls.failNextWrite({ kind: 'unreachable', isApplied: true }),
        },
      ],
    },
  ];
}

function listExtenderRows(controls: GatewayControls): ControlRow[] {
  const { nextExtender, extenderSignalDbm } = controls.getSwitches();
  return [
    createSwitchRow<NextExtender | null>('Next extender', nextExtender, controls.setNextExtender, {
      Joins: {},
      'Never joins': null,
      Unsupported: { model: 'RP-100' },
    }),
    createSwitchRow('Placement', extenderSignalDbm, controls.setExtenderSignal, {
      Good: DEFAULT_EXTENDER_SIGNAL_DBM,
      Fair: -70,
      Poor: -81,
      Unplugged: null,
    }),
  ];
}

function listInternetRows(controls: GatewayControls): ControlRow[] {
  const switches = controls.getSwitches();
  return [
    createSwitchRow('Internet', switches.isInternetOnline, controls.setInternetOnline, {
      Online: true,
      Offline: false,
    }),
    createSwitchRow('Line speed', switches.lineSpeed, controls.setLineSpeed, {
      '20 Mbps': { downMbps: 20, upMbps: 2, latencyMs: 38 },
      '512 Mbps': DEFAULT_LINE_SPEED,
      '2 Gbps': { downMbps: 2_000, upMbps: 940, latencyMs: 3 },
    }),
    createSwitchRow('Speed test', switches.isSpeedTestStalled, controls.setSpeedTestStalled, {
      Completes: false,
      Stalls: true,
    }),
    createSwitchRow('Traffic', switches.isTrafficFrozen, controls.setTrafficFrozen, {
      Moving: false,
      Frozen: true,
    }),
    createSwitchRow('Protection', switches.isProtectionSupported, controls.setProtectionSupported, {
      Supported: true,
      Unsupported: false,
    }),
    {
      label: 'Security events',
      buttons: [
        { label: 'Add 10', runAction: () => controls.addSecurityEvents(10) },
        { label: 'Add 10,000', runAction: () => controls.addSecurityEvents(10_000) },
        { label: 'Clear', runAction: () => controls.setSecurityEvents([]) },
      ],
    },
  ];
}

function createSwitchRow<Value>(
  label: string,
  currentValue: Value,
  setValue: (value: Value) => void,
  valuesByLabel: Record<string, Value>,
): ControlRow {
  const buttons = Object.entries(valuesByLabel).map(([buttonLabel, value]) => ({
    label: buttonLabel,
    isSelected: isDeepEqual(value, currentValue),
    runAction: () => setValue(value),
  }));
  return { label, buttons };
}
