import { loadSecurityEvents, loadUsage } from '@/store/actions/reportActions';
import { startSpeedTest } from '@/store/actions/speedTestActions';

import { startTestRuntime } from '../support/testRuntime';

it('keeps the identity of the events when a reload finds no change', async () => {
  const { runtime } = await startTestRuntime();
  await loadSecurityEvents(runtime);
  const { securityEvents } = runtime.network.getState();

  await loadSecurityEvents(runtime);

  expect(securityEvents).not.toBeNull();
  expect(runtime.network.getState().securityEvents).toBe(securityEvents);
});

it('drops a report that arrives after the pairing has ended', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setReadDelay(1_000);
  const request = loadUsage(runtime, 'week');

  runtime.network.resetState(null);
  await jest.advanceTimersByTimeAsync(1_000);
  await request;

  expect(runtime.network.getState().usageByPeriod).toEqual({});
});

it('keeps the last 50 speed tests', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setInternetOnline(false);

  await Promise.all(Array.from({ length: 51 }, () => startSpeedTest(runtime)));

  expect(runtime.network.getState().speedTests).toEqual(gateway.controls.getState().speedTests);
  expect(runtime.network.getState().speedTests).toHaveLength(50);
});
