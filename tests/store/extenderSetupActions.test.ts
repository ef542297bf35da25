import { cancelExtenderSetup, startExtenderSetup } from '@/store/actions/extenderSetupActions';

import { startTestRuntime } from '../support/testRuntime';

const MAX_POLL_INTERVAL_MS = 15_000;

const listInstallingModels = (gateway) =>
  gateway.controls
    .getState()
    .nodes.filter((node) => node.state === 'installing')
    .map((node) => node.model);

async function startRuntimeWithOpenSetup() {
  const app = await startTestRuntime();
  app.gateway.controls.setNextExtender({ delayMs: 0 });
  await startExtenderSetup(app.runtime, 'TX-700');
  await app.runtime.poller.refreshNow();
  return app;
}

describe('cancelExtenderSetup', () => {
  it('is sent when an unreachable gateway answers again', async () => {
    const { runtime, gateway } = await startRuntimeWithOpenSetup();
    gateway.controls.setReachable(false);
    await runtime.poller.refreshNow();

    void cancelExtenderSetup(runtime);
    await jest.advanceTimersByTimeAsync(4 * MAX_POLL_INTERVAL_MS);
    gateway.controls.setReachable(true);
    await jest.advanceTimersByTimeAsync(MAX_POLL_INTERVAL_MS);

    expect(listInstallingModels(gateway)).toEqual([]);
  });

  it('repeats a lost request without a toast', async () => {
    const { runtime, gateway } = await startRuntimeWithOpenSetup();
    gateway.controls.failNextWrite({ kind: 'timeout' });

    await cancelExtenderSetup(runtime);

    expect(listInstallingModels(gateway)).toEqual([]);
    expect(runtime.overlay.getState().toast).toBeNull();
  });

  it('does not cancel a later setup by a retry', async () => {
    const { runtime, gateway } = await startRuntimeWithOpenSetup();
    gateway.controls.failNextWrite({ kind: 'timeout' });

    void cancelExtenderSetup(runtime);
    await startExtenderSetup(runtime, 'TX-600');
    await jest.advanceTimersByTimeAsync(MAX_POLL_INTERVAL_MS);

    expect(listInstallingModels(gateway)).toEqual(['TX-600']);
  });
});
