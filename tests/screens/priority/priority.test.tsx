import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POLLING_PLAN } from '@/store/network/Poller';

import { FAMILY_MACS } from '../../../dev/gateway/scenarios/familyIds';
import { renderDevices } from '../../support/deviceList';
import { advanceTime, fillField, pressButton } from '../../support/renderApp';

async function renderPriority() {
  const context = await renderDevices();
  await pressButton(context.user, 'Priority devices');
  return context;
}

function getCard(name, rank) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, Priority ${rank}`) });
}

function getHandle(name) {
  return screen.getByRole('button', { name: `Reorder ${name}` });
}

async function runMoveAction(name, actionName) {
  fireEvent(getHandle(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

it('adds a device from the picker to the free slot', async () => {
  const { gateway, user } = await renderPriority();

  await pressButton(user, 'Free slot 3, add a device');
  await fillField(user, 'Search name, make or address', 'nintendo');
  await pressButton(user, /^Switch/);

  expect(getCard('Switch', 3)).toBeOnTheScreen();
  expect(gateway.controls.getDevice(FAMILY_MACS.console).priorityRank).toBe(3);
});

it('omits priority devices from the picker', async () => {
  const { user } = await renderPriority();

  await pressButton(user, 'Add device');
  await fillField(user, 'Search name, make or address', 'macbook');

  expect(screen.getByRole('header', { name: 'No devices match' })).toBeOnTheScreen();
});

it('refuses to open the picker when every slot is taken', async () => {
  const { gateway, user } = await renderPriority();
  gateway.controls.updateDevice(FAMILY_MACS.ipad, { priorityRank: 3 });
  await advanceTime(DEFAULT_POLLING_PLAN.intervalMs);

  await pressButton(user, 'Add device');

  expect(screen.getByText('Remove a priority device first')).toBeOnTheScreen();
  expect(screen.queryByRole('header', { name: 'Add a priority device' })).toBeNull();
});

it('promotes the next device when one is removed', async () => {
  const { user } = await renderPriority();

  await pressButton(user, 'Remove priority from Laptop');

  expect(getCard('Living room TV', 1)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Free slot/ })).toHaveLength(2);
});

it('offers screen readers only the moves that are possible', async () => {
  await renderPriority();

  expect(getHandle('Laptop')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
  expect(getHandle('Living room TV')).toHaveProp('accessibilityActions', [
    { name: 'moveUp', label: 'Move up' },
  ]);
});

it('reorders by a screen reader action', async () => {
  await renderPriority();

  await runMoveAction('Living room TV', 'moveUp');

  expect(getCard('Living room TV', 1)).toBeOnTheScreen();
  expect(getCard('Laptop', 2)).toBeOnTheScreen();
});

it('restores the order when the gateway refuses a move', async () => {
  const { gateway } = await renderPriority();
  gateway.controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

  await runMoveAction('Laptop', 'moveDown');

  expect(screen.getByText('Try again in a minute.')).toBeOnTheScreen();
  expect(getCard('Laptop', 1)).toBeOnTheScreen();
});

it('disables every write while the gateway is unreachable', async () => {
  const { gateway } = await renderPriority();

  gateway.controls.setReachable(false);
  await advanceTime(DEFAULT_POLLING_PLAN.intervalMs);

  for (const name of [
    'Add device',
    /^Free slot/,
    'Remove priority from Laptop',
    'Reorder Laptop',
  ]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
