import fc from 'fast-check';

import { NO_PAUSE } from '@/domain/access';
import * as deviceActions from '@/store/actions/deviceActions';
import { renameNode, restartNode } from '@/store/actions/nodeActions';
import { movePriority, togglePriority } from '@/store/actions/priorityActions';
import { grantBonusTime, setProfilePause } from '@/store/actions/profileActions';

import {
  FAMILY_MACS,
  FAMILY_NODE_IDS,
  FAMILY_PROFILE_IDS,
} from '../../dev/gateway/scenarios/familyIds';
import { startTestRuntime } from '../support/testRuntime';

// A model-based test: the fake gateway is the model. Set SEQUENCE_COUNT and SEED for a longer run.
const PARAMETERS = {
  seed: Number(process.env.SEED ?? 20270110),
  numRuns: Number(process.env.SEQUENCE_COUNT ?? 60),
};
const TIMEOUT_MS = 60_000 + PARAMETERS.numRuns * 1_000;
/** Longer than the slowest request plus the longest polling interval. */
const SETTLE_DURATION_MS = 30_000;

const { laptop, ipad, pixel, unidentified, kindle, oldPhone } = FAMILY_MACS;
const macArbitrary = fc.constantFrom(laptop, ipad, pixel, unidentified, kindle, oldPhone);
const profileIdArbitrary = fc.constantFrom(...Object.values(FAMILY_PROFILE_IDS));
const nodeIdArbitrary = fc.constantFrom(...Object.values(FAMILY_NODE_IDS));
const nameArbitrary = fc.constantFrom('Attic', 'Basement', 'Cellar');
const pauseArbitrary = fc.constantFrom(NO_PAUSE, { paused: true, pausedUntil: null });

/** Builds the arbitrary of a step that calls `runStep(app, ...arguments)`. */
function defineStep(name, runStep, ...argumentArbitraries) {
  return fc.tuple(...argumentArbitraries).map((stepArguments) => ({
    runStep: (app) => runStep(app, ...stepArguments),
    toString: () => `${name}(${JSON.stringify(stepArguments)})`,
  }));
}

/** The action is not awaited, so later steps overlap it. */
function defineWrite(action, ...argumentArbitraries) {
  return defineStep(
    action.name,
    ({ runtime }, ...values) => void action(runtime, ...values),
    ...argumentArbitraries,
  );
}

function defineControl(name, ...argumentArbitraries) {
  return defineStep(
    name,
    ({ gateway }, ...values) => gateway.controls[name](...values),
    ...argumentArbitraries,
  );
}

/** A process that has ended sends no more requests and writes nothing more to storage. */
async function restartProcess(app) {
  app.stopRuntime();
  app.runtime.network.resetState(null);
  Object.assign(app, await startTestRuntime(app.phone));
}

const STEPS_WITH_KNOWN_OUTCOME = [
  defineWrite(deviceActions.renameDevice, macArbitrary, fc.option(nameArbitrary)),
  defineWrite(deviceActions.setDevicePause, macArbitrary, pauseArbitrary),
  defineWrite(deviceActions.assignDevice, macArbitrary, fc.option(profileIdArbitrary)),
  defineWrite(deviceActions.deleteDevice, macArbitrary),
  defineWrite(
    deviceActions.mergeDevices,
    fc.constant(unidentified),
    fc.constantFrom(kindle, oldPhone, pixel),
  ),
  defineWrite(togglePriority, macArbitrary),
  defineWrite(movePriority, macArbitrary, fc.nat(2)),
  defineWrite(setProfilePause, profileIdArbitrary, pauseArbitrary),
  defineWrite(grantBonusTime, profileIdArbitrary, fc.constantFrom(15, 60)),
  defineWrite(renameNode, nodeIdArbitrary, nameArbitrary),
  defineControl('setReadDelay', fc.constantFrom(0, 300, 3_000)),
  defineControl('setWriteDelay', fc.constantFrom(0, 500, 5_000)),
  defineControl(
    'rejectNextWrite',
    fc.constantFrom(403, 409, 500).map((status) => ({ status, message: 'Refused.' })),
  ),
  defineStep('refreshNow', ({ runtime }) => void runtime.poller.refreshNow()),
  {
    weight: 5,
    arbitrary: defineStep(
      'advanceTime',
      (_, durationMs) => jest.advanceTimersByTimeAsync(durationMs),
      fc.nat(6_000),
    ),
  },
];

const STEPS_WITH_UNKNOWN_OUTCOME = [
  defineControl('setReadDelay', fc.constant(10_000)),
  defineControl('setWriteDelay', fc.constant(10_000)),
  defineControl(
    'failNextWrite',
    fc.record({ kind: fc.constantFrom('timeout', 'unreachable'), isApplied: fc.boolean() }),
  ),
  defineControl('setReachable', fc.boolean()),
  defineControl('joinDevice', fc.record({ mac: macArbitrary, customName: nameArbitrary })),
  defineControl('removeProfile', profileIdArbitrary),
  defineStep('setForeground', ({ phone }, isActive) => phone.setForeground(isActive), fc.boolean()),
  defineStep(
    'restartNode',
    ({ runtime }, index) => void restartNode(runtime, runtime.network.getState().nodes[index]),
    fc.nat(2),
  ),
  defineStep('restartProcess', restartProcess),
];

async function assertForAnySequence(stepArbitraries, runSequence) {
  const sequenceArbitrary = fc.array(fc.oneof(...stepArbitraries), { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    // In the evening, schedules block and bonus time can be granted.
    jest.setSystemTime(new Date('2027-01-12T20:00:00+01:00'));
    const app = await startTestRuntime();
    await runSequence(app, steps).finally(() => jest.clearAllTimers());
  });
  await fc.assert(property, PARAMETERS);
}

/** Omits the values that change with time alone. */
function getSettings({ nodes, devices, profiles }) {
  const deviceEntries = devices.map(
    ({ lastSeen, rateMbps, downMbps, upMbps, signalDbm, ...device }) => [device.mac, device],
  );
  return {
    nodes: nodes.map(({ id, name, state }) => ({ id, name, state })),
    devices: Object.fromEntries(deviceEntries),
    profiles,
  };
}

function expectAppToMatchGateway({ runtime, gateway }) {
  const state = runtime.network.getState();
  expect(getSettings({ ...state, devices: Object.values(state.devicesByMac) })).toEqual(
    getSettings(gateway.controls.getState()),
  );
}

it(
  "equals the gateway's state once faults have ended and requests have settled",
  async () => {
    await assertForAnySequence(
      [...STEPS_WITH_KNOWN_OUTCOME, ...STEPS_WITH_UNKNOWN_OUTCOME],
      async (app, steps) => {
        for (const { runStep } of steps) await runStep(app);

        app.gateway.controls.setReachable(true);
        app.gateway.controls.setReadDelay(0);
        app.gateway.controls.setWriteDelay(0);
        app.phone.setForeground(true);
        // Queued writes drain first; the last of them may restart a node.
        await jest.advanceTimersByTimeAsync(2 * SETTLE_DURATION_MS);

        expect(app.runtime.network.getState()).toMatchObject({
          connectionStatus: 'online',
          pendingChanges: [],
        });
        expectAppToMatchGateway(app);
      },
    );
  },
  TIMEOUT_MS,
);

it(
  "equals the gateway's state whenever no write is pending, if every response arrives",
  async () => {
    await assertForAnySequence(STEPS_WITH_KNOWN_OUTCOME, async (app, steps) => {
      for (const { runStep } of steps) {
        await runStep(app);
        if (app.runtime.network.getState().pendingChanges.length === 0)
          expectAppToMatchGateway(app);
      }
    });
  },
  TIMEOUT_MS,
);
