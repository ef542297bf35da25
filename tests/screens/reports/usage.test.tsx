import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ApiError } from '@/api/ApiError';
import type { UsageReport } from '@/api/gateway/generated/types';

import type { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../../dev/gateway/scenarios/familyIds';
import { advanceTime, pressButton, renderHome, suspendApp } from '../../support/renderApp';
import { openMore } from '../../support/renderMore';

const GB = 1e9;
const SERVER_ERROR = { status: 500, message: 'Internal error' };
const PERIOD_START = '2027-01-09T23:00:00Z';
const REPORT: UsageReport = {
  period: 'week',
  samples: [
    { localDate: '2027-01-10', bytesDown: 9 * GB, bytesUp: GB },
    { localDate: '2027-01-11', bytesDown: 18 * GB, bytesUp: 2 * GB },
    { localDate: '2027-01-12', bytesDown: 0.5 * GB, bytesUp: 0 },
  ].map((sample) => ({ ...sample, periodStart: PERIOD_START, localHour: null })),
  deviceSamples: [
    { mac: '00:00:5e:00:53:01', periodStart: PERIOD_START, bytesDown: 0.5 * GB, bytesUp: 0 },
    { mac: FAMILY_MACS.tv, periodStart: PERIOD_START, bytesDown: 27 * GB, bytesUp: 3 * GB },
  ],
};

async function renderUsage(arrangeGateway: (gateway: FakeGateway) => void = () => {}) {
  const app = await renderHome();
  arrangeGateway(app.gateway);
  await openMore(app.user, /^Usage/);
  return app;
}

function renderFixedReport(report = REPORT) {
  return renderUsage((gateway) => jest.spyOn(gateway, 'getUsage').mockResolvedValue(report));
}

it('totals the samples without adding the devices to them', async () => {
  await renderFixedReport();

  expect(screen.getByText('30.5 GB')).toBeOnTheScreen();
  expect(screen.getByText('27.5 GB down · 3.0 GB up')).toBeOnTheScreen();
});

it('shows the total of a report that has no valid device sample', async () => {
  await renderFixedReport({ ...REPORT, deviceSamples: [] });

  expect(screen.getByText('30.5 GB')).toBeOnTheScreen();
  expect(screen.queryByText('Top devices')).not.toBeOnTheScreen();
});

it('shows the value of a tapped bar', async () => {
  await renderFixedReport();
  fireEvent(screen.getByTestId('bar-chart'), 'layout', { nativeEvent: { layout: { width: 343 } } });
  await advanceTime(0);

  act(() => fireGestureHandler(getByGestureTestId('bar-tap'), [{ state: State.ACTIVE, x: 150 }]));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Mon 11 Jan, 20.0 GB' });
});

it('lets a screen reader step through the bars and stops at the first', async () => {
  await renderFixedReport();
  const chart = screen.getByRole('adjustable', { name: /The most was 20.0 GB/ });

  for (let step = 0; step < 3; step += 1) {
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }

  expect(chart).toHaveAccessibilityValue({ text: 'Sun 10 Jan, 10.0 GB' });
});

it('opens Device Detail from a top device', async () => {
  const { user } = await renderFixedReport();

  await pressButton(user, 'Living room TV, 30.0 GB');

  expect(screen.getByRole('header', { name: 'Living room TV' })).toBeOnTheScreen();
});

it('lists a removed device, but not as a button', async () => {
  await renderFixedReport();

  expect(screen.getByText('Removed device (53:01)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Removed device/ })).not.toBeOnTheScreen();
});

it('lists the devices beyond the top 8 on request', async () => {
  const { user } = await renderUsage();

  await pressButton(user, /other devices/);

  expect(screen.getAllByRole('button', { name: /, [\d.]+ [MG]B$/ })).toHaveLength(19);
});

it('never shows a slow response under another period', async () => {
  const { gateway, user } = await renderUsage();
  gateway.controls.setReadDelay(3_000);
  await user.press(screen.getByRole('radio', { name: 'Month' }));

  gateway.controls.setReadDelay(0);
  await user.press(screen.getByRole('radio', { name: 'Day' }));
  await advanceTime(3_000);

  expect(screen.getByRole('adjustable', { name: /each hour/ })).toBeOnTheScreen();
  expect(screen.queryByText('Last 30 days')).not.toBeOnTheScreen();
});

it('replaces the previous period with a skeleton while the next one loads', async () => {
  const { gateway, user } = await renderUsage();
  gateway.controls.setReadDelay(1_000);

  await user.press(screen.getByRole('radio', { name: 'Day' }));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Last 7 days')).not.toBeOnTheScreen();
});

it('shows an empty state when no data was used', async () => {
  await renderUsage(({ controls }) => controls.loadScenario('empty'));

  expect(screen.getByRole('header', { name: 'No data used yet' })).toBeOnTheScreen();
});

it('recovers from a failed read on retry', async () => {
  const { gateway, user } = await renderUsage(({ controls }) =>
    controls.rejectReads('getUsage', SERVER_ERROR),
  );
  gateway.controls.rejectReads('getUsage', null);

  await pressButton(user, 'Try again');

  expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
});

it('explains a report that exceeds the limit', async () => {
  const error = new ApiError('limit_exceeded', 'List response has too many items');

  await renderUsage((gateway) => jest.spyOn(gateway, 'getUsage').mockRejectedValue(error));

  expect(screen.getByText(/a bigger report than Trellis can show/)).toBeOnTheScreen();
});

it('keeps the last report and marks it stale when a reload fails', async () => {
  const { gateway, user } = await renderUsage();
  await user.press(screen.getByRole('radio', { name: 'Day' }));
  gateway.controls.rejectReads('getUsage', SERVER_ERROR);

  await user.press(screen.getByRole('radio', { name: 'Week' }));

  expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
});

it('dates a report that is days old while offline', async () => {
  const { gateway, phone } = await renderUsage();
  gateway.controls.setReachable(false);

  await suspendApp(phone, 2 * millisecondsInDay);

  expect(screen.getByText('Last updated Tue 12:00')).toBeOnTheScreen();
  expect(screen.getByText('7 days to Tue 12 Jan')).toBeOnTheScreen();
});
