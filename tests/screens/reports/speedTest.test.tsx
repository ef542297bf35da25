import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { advanceTime, pressButton, renderHome, suspendApp } from '../../support/renderApp';
import { openMore, renderCachedMore, renderMore } from '../../support/renderMore';
import { listHistoryLabels } from '../../support/speedTestHistory';

const ENTRY_NAME = /^Speed test/;

async function renderRunningTest({ isStalled = false } = {}) {
  const app = await renderMore(ENTRY_NAME);
  app.gateway.controls.setSpeedTestStalled(isStalled);
  await pressButton(app.user, 'Test again');
  return app;
}

async function countPolls({ controls }: FakeGateway, durationMs: number) {
  controls.clearRequestLog();
  await advanceTime(durationMs);
  return controls.getRequestLog().filter((name) => name === 'getSpeedTests').length;
}

describe('running a test', () => {
  it('prompts for the first test and starts it', async () => {
    const gateway = new FakeGateway();
    gateway.controls.setSpeedTests([]);
    const { user } = await renderMore(ENTRY_NAME, { gateway });

    await pressButton(user, 'Start test');

    expect(screen.getByText('Measuring latency…')).toBeOnTheScreen();
  });

  it('says what the result is good for and what was measured', async () => {
    const { gateway } = await renderRunningTest();
    gateway.controls.setLineSpeed({ downMbps: 20, upMbps: 1 });

    await advanceTime(13_000);

    expect(screen.getByText(/^Good for browsing.* Uploads are slow/)).toBeOnTheScreen();
    expect(screen.getByText(/Measures your gateway's internet line/)).toBeOnTheScreen();
  });

  it('ignores a second press while the gateway has not answered the first', async () => {
    const { gateway, user } = await renderMore(ENTRY_NAME);
    const startSpy = jest.spyOn(gateway, 'startSpeedTest');
    gateway.controls.setWriteDelay(1_000);

    await pressButton(user, 'Test again');
    await pressButton(user, 'Testing…');
    await advanceTime(3_000);

    expect(startSpy).toHaveBeenCalledTimes(1);
  });

  it('shows a test that another phone started', async () => {
    const { gateway } = await renderMore(ENTRY_NAME);

    await gateway.startSpeedTest('other-phone-test');
    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'Testing…' })).toBeBusy();
  });

  it('shows the test running after the screen is reopened', async () => {
    const { user } = await renderRunningTest();

    await pressButton(user, 'Back');
    await advanceTime(8_000);
    await openMore(user, ENTRY_NAME);

    expect(screen.getByText('Measuring upload…')).toBeOnTheScreen();
  });

  it('polls every 500 ms only while a test runs', async () => {
    const { gateway } = await renderRunningTest();

    const runningPollCount = await countPolls(gateway, 5_000);
    await advanceTime(8_000);
    const idlePollCount = await countPolls(gateway, 5_000);

    expect([runningPollCount, idlePollCount]).toEqual([10, 1]);
  });

  it('restores the last result when the gateway refuses to start', async () => {
    const { gateway, user } = await renderMore(ENTRY_NAME);
    gateway.controls.rejectNextWrite({ status: 409, message: 'The gateway is updating.' });

    await pressButton(user, 'Test again');

    expect(screen.getByText('The gateway is updating.')).toBeOnTheScreen();
    expect(screen.getByRole('image', { name: 'Download 504 Mbps' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('names a missing internet connection and offers a retry', async () => {
    const { gateway, user } = await renderMore(ENTRY_NAME);
    gateway.controls.setInternetOnline(false);

    await pressButton(user, 'Test again');

    expect(screen.getByText('Your gateway has no internet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('fails a stalled test at 60 s and not before', async () => {
    const { phone } = await renderRunningTest({ isStalled: true });

    await suspendApp(phone, 59_000);
    expect(screen.getByText('Measuring download…')).toBeOnTheScreen();

    await advanceTime(1_500);
    expect(screen.getByText("The test didn't finish")).toBeOnTheScreen();
  });

  it('fails at the deadline when the gateway is unreachable', async () => {
    const { gateway, phone } = await renderRunningTest();
    gateway.controls.setReachable(false);

    await suspendApp(phone, 59_000);
    await advanceTime(1_500);

    expect(listHistoryLabels()[0]).toBe('Today 12:00, Failed');
  });

  it('checks the gateway before failing a test whose deadline passed in the background', async () => {
    const { gateway, phone } = await renderRunningTest();
    gateway.controls.setReadDelay(2_000);

    await act(async () => phone.setForeground(false));
    await advanceTime(90_000);
    await act(async () => phone.setForeground(true));
    await advanceTime(1_000);
    expect(screen.getByText('Waiting for your gateway…')).toBeOnTheScreen();

    await advanceTime(4_000);
    expect(listHistoryLabels()[0]).toMatch(/^Today 12:00, Done/);
  });
});

describe('history', () => {
  it('lists a failed test without plotting it', async () => {
    await renderMore(ENTRY_NAME);

    expect(listHistoryLabels().filter((label) => label.endsWith('Failed'))).toHaveLength(1);
    expect(
      screen.getByLabelText('Your last 8 results. Download ranged from 297 to 518 Mbps.'),
    ).toBeOnTheScreen();
  });

  it('scales the chart to the fastest result', async () => {
    await renderMore(ENTRY_NAME);

    fireEvent(screen.getByTestId('history-plot'), 'layout', {
      nativeEvent: { layout: { width: 324 } },
    });

    expect(screen.getByText('600')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first response', async () => {
    const { gateway, user } = await renderHome();
    gateway.controls.setReadDelay(3_000);

    await openMore(user, ENTRY_NAME);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry when nothing is cached and the gateway is unreachable', async () => {
    const { gateway, user } = await renderHome();
    gateway.controls.setReachable(false);
    await openMore(user, ENTRY_NAME);

    gateway.controls.setReachable(true);
    await pressButton(user, 'Try again');

    expect(listHistoryLabels()).toHaveLength(9);
  });

  it('shows cached results offline and disables the start button', async () => {
    await renderCachedMore(ENTRY_NAME);

    expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
    expect(listHistoryLabels()).toHaveLength(9);
    expect(screen.getByRole('button', { name: 'Test again' })).toBeDisabled();
  });
});
