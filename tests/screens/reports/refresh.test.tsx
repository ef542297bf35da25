import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { RefreshControl } from 'react-native';

import { FAMILY_NODE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderHome,
  restartApp,
  suspendApp,
} from '../../support/renderApp';
import { openMore, renderMore } from '../../support/renderMore';
import { createSecurityEvent } from '../../support/securityEvents';

/** The control of the screen that was opened last. It has no role or label to query. */
const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

async function pullToRefresh() {
  act(() => void getRefreshControl().props.onRefresh());
  await advanceTime(0);
}

/** Opens a screen at 12:00, polls only the map `delayMs` later, then reopens the screen offline. */
async function renderStaleScreen(openScreen, delayMs) {
  const { gateway, phone, user } = await renderHome();
  await openScreen(user);
  await suspendApp(phone, 0);
  await restartApp(phone);
  await suspendApp(phone, delayMs);
  gateway.controls.setReachable(false);
  await openScreen((await restartApp(phone)).user);
}

describe('cached content that is older than the device list', () => {
  it.each([
    ['Map', '15:00', (user) => openTab(user, 'Map')],
    ['Security', '12:00', (user) => openTab(user, 'Security')],
    ['More', '12:00', (user) => openMore(user)],
    ['Guest Access', '12:00', (user) => openMore(user, /^Guest access/)],
    ['Speed Test', '12:00', (user) => openMore(user, /^Speed test/)],
    ['Usage', '12:00', (user) => openMore(user, /^Usage/)],
  ])('on %s has the timestamp %s', async (_, expectedTime, openScreen) => {
    await renderStaleScreen(openScreen, 3 * millisecondsInHour);

    expect(screen.getByText(`Last updated ${expectedTime}`)).toBeOnTheScreen();
  });

  it("on More names the last day of an earlier week's usage", async () => {
    await renderStaleScreen(openMore, 10 * millisecondsInDay);

    expect(screen.getByRole('button', { name: /^Usage/ })).toHaveTextContent(
      /GB in the 7 days to 12 Jan$/,
    );
  });
});

describe('pull to refresh', () => {
  it('reloads Security', async () => {
    const { gateway, user } = await renderHome();
    await openTab(user, 'Security');
    gateway.controls.setSecurityEvents([createSecurityEvent({ target: 'new.example' })]);

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /^new.example/ })).toBeOnTheScreen();
  });

  it('reloads Usage', async () => {
    const { gateway } = await renderMore(/^Usage/);
    gateway.controls.loadScenario('empty');

    await pullToRefresh();

    expect(screen.getByRole('header', { name: 'No data used yet' })).toBeOnTheScreen();
  });

  it('reloads Speed Test', async () => {
    const { gateway } = await renderMore(/^Speed test/);
    gateway.controls.setSpeedTests([]);

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
  });

  it.each([
    ['More', undefined, 'On · No time limit'],
    ['Guest Access', /^Guest access/, 'Guest Wi-Fi is on'],
  ])('reloads %s', async (_, entryName, expectedText) => {
    const { gateway } = await renderMore(entryName);
    gateway.controls.updateGuest({ enabled: true });

    await pullToRefresh();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reloads Node Detail', async () => {
    const { gateway, user } = await renderHome();
    await pressButton(user, /^Upstairs, /);
    gateway.controls.updateNode(FAMILY_NODE_IDS.upstairs, { name: 'Landing' });

    await pullToRefresh();

    expect(screen.getByRole('header', { name: 'Landing' })).toBeOnTheScreen();
  });

  it('keeps the input of Wi-Fi Settings when the read fails', async () => {
    const { gateway, user } = await renderMore(/^Wi-Fi settings/);
    await fillField(user, 'Network name', 'Oak Cottage');
    gateway.controls.setReachable(false);

    await pullToRefresh();

    expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Oak Cottage');
  });

  it('shows its indicator until a failing read has finished', async () => {
    const { gateway } = await renderMore(/^Usage/);
    gateway.controls.setReadDelay(1_000);
    gateway.controls.rejectReads('getUsage', { status: 500, message: 'Internal error' });

    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);

    await advanceTime(1_000);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});
