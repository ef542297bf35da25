import { RESTART_TIMEOUT_MS, SHUTDOWN_TIMEOUT_MS } from '@/domain/nodeRestart';
import { removeExtender, restartNode } from '@/store/actions/nodeActions';
import { selectIsRestarting } from '@/store/network/nodeRestarts';
import { selectNode } from '@/store/network/selectors';

import { NODE_RESTART_DURATION_MS } from '../../dev/gateway/resources/nodes';
import { FAMILY_MACS, FAMILY_NODE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { startTestRuntime } from '../support/testRuntime';

const POLL_INTERVAL_MS = 5_000;

const getStatus = (runtime) => runtime.network.getState().connectionStatus;
const getToast = (runtime) => runtime.overlay.getState().toast;
const requestRestart = (runtime, nodeId = FAMILY_NODE_IDS.gateway) =>
  restartNode(runtime, selectNode(runtime.network.getState(), nodeId));

function recordStatuses(runtime) {
  const statuses = [];
  runtime.network.subscribe(({ connectionStatus }, previousState) => {
    if (connectionStatus !== previousState.connectionStatus) statuses.push(connectionStatus);
  });
  return statuses;
}

describe('restartNode', () => {
  it('reports a gateway as restarting until it is online again', async () => {
    const { runtime } = await startTestRuntime();
    const statuses = recordStatuses(runtime);

    await requestRestart(runtime);
    await jest.advanceTimersByTimeAsync(NODE_RESTART_DURATION_MS);

    expect(statuses).toEqual(['restarting', 'online']);
  });

  it('ignores a second request while the node is restarting', async () => {
    const { runtime } = await startTestRuntime();
    await requestRestart(runtime);

    await requestRestart(runtime);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(getStatus(runtime)).toBe('restarting');
    expect(getToast(runtime)).toBeNull();
  });

  it('treats a lost response as a started restart', async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.failNextWrite({ kind: 'timeout', isApplied: true });

    await requestRestart(runtime);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(getStatus(runtime)).toBe('restarting');
    expect(getToast(runtime)).toBeNull();
  });

  it('reports a lost request once the node has stayed online', async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.failNextWrite({ kind: 'timeout' });

    await requestRestart(runtime);
    await jest.advanceTimersByTimeAsync(SHUTDOWN_TIMEOUT_MS);

    expect(getStatus(runtime)).toBe('online');
    expect(getToast(runtime).message).toBe("Living room didn't restart. Try again.");
  });

  it("shows the gateway's message and stays online after a refusal", async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.rejectNextWrite({ status: 409, message: 'An update is running.' });

    await requestRestart(runtime);

    expect(getStatus(runtime)).toBe('online');
    expect(getToast(runtime).message).toBe('An update is running.');
  });

  it('reports the gateway as unreachable after the timeout', async () => {
    const { runtime, gateway } = await startTestRuntime();
    await requestRestart(runtime);
    gateway.controls.setReachable(false);

    await jest.advanceTimersByTimeAsync(RESTART_TIMEOUT_MS);

    expect(getStatus(runtime)).toBe('unreachable');
  });

  it('reports no timeout for a restart that finished in the background', async () => {
    const { runtime, phone } = await startTestRuntime();
    await requestRestart(runtime);
    const statuses = recordStatuses(runtime);

    phone.setForeground(false);
    await jest.advanceTimersByTimeAsync(2 * RESTART_TIMEOUT_MS);
    phone.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(statuses).toEqual(['online']);
  });

  it('detects the end of a restart under a polling plan without nodes', async () => {
    const { runtime } = await startTestRuntime();
    await requestRestart(runtime, FAMILY_NODE_IDS.upstairs);

    runtime.poller.activatePlan({ intervalMs: POLL_INTERVAL_MS, resources: ['guest'] });
    await jest.advanceTimersByTimeAsync(NODE_RESTART_DURATION_MS);

    expect(selectIsRestarting(runtime.network.getState(), FAMILY_NODE_IDS.upstairs)).toBe(false);
  });
});

describe('removeExtender', () => {
  it('moves its clients to its parent before the response', async () => {
    const { runtime } = await startTestRuntime();

    void removeExtender(runtime, FAMILY_NODE_IDS.garage);

    const { nodeId } = runtime.network.getState().devicesByMac[FAMILY_MACS.doorbell];
    expect(nodeId).toBe(FAMILY_NODE_IDS.gateway);
  });

  it('restores the extender after a refusal', async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.rejectNextWrite({ status: 409, message: 'An update is running.' });

    await removeExtender(runtime, FAMILY_NODE_IDS.garage);

    expect(selectNode(runtime.network.getState(), FAMILY_NODE_IDS.garage)).toBeDefined();
  });
});
