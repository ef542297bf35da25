import { watchWifiChange } from '@/store/actions/wifiActions';

import { startTestRuntime } from '../support/testRuntime';

/** Watches a change that the gateway already reports, although its radios have not restarted. */
async function startWatching() {
  const { runtime, phone, gateway } = await startTestRuntime();
  const outcomes = [];
  const change = { credentials: gateway.controls.getState().wifi, sentAtMs: Date.now() };
  const stopWatching = watchWifiChange(runtime, change, ({ outcome }) => outcomes.push(outcome));
  return { phone, gateway, outcomes, stopWatching };
}

it('does not count a response before the radio restart as a rejoin', async () => {
  const { outcomes } = await startWatching();

  await jest.advanceTimersByTimeAsync(4_000);

  expect(outcomes).toEqual(['pending', 'pending']);
});

it('reports a rejoin, once, on the first response after an outage', async () => {
  const { gateway, outcomes } = await startWatching();
  gateway.controls.setReachable(false);
  await jest.advanceTimersByTimeAsync(2_000);

  gateway.controls.setReachable(true);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(outcomes).toEqual(['pending', 'rejoined']);
});

it('reports a rejoin after 30 s without an observed outage', async () => {
  const { outcomes } = await startWatching();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(outcomes.at(-1)).toBe('rejoined');
});

it('sends no request in the background', async () => {
  const { phone, gateway } = await startWatching();
  gateway.controls.clearRequestLog();

  phone.setForeground(false);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(gateway.controls.getRequestLog()).toEqual([]);
});

it('drops a response that arrives after it was stopped', async () => {
  const { gateway, outcomes, stopWatching } = await startWatching();
  gateway.controls.setReadDelay(1_000);
  await jest.advanceTimersByTimeAsync(2_500);

  stopWatching();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(outcomes).toEqual([]);
});
