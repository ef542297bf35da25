import { screen } from '@testing-library/react-native';

import { DEVICE_POLLING_PLAN } from '@/store/network/Poller';

import { advanceTime, openTab, renderHome } from './renderApp';

const FRAME_DURATION_MS = 17;
const STAR_LABEL_PREFIX = /^(Prioritise|Remove priority from) /;

/** Starts the app and opens the Devices tab. */
export async function renderDevices(options) {
  const context = await renderHome(options);
  await openTab(context.user, 'Devices');
  await advanceFrame();
  return context;
}

/** The list applies a new order on the frame after the change. */
export async function advanceFrame() {
  await advanceTime(FRAME_DURATION_MS);
}

export async function advancePoll() {
  await advanceTime(DEVICE_POLLING_PLAN.intervalMs);
  await advanceFrame();
}

export function getDeviceRow(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** The names from top to bottom. FlashList positions cells absolutely, in any element order. */
export function listDeviceNames() {
  return screen
    .queryAllByLabelText(STAR_LABEL_PREFIX)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((star) => star.props.accessibilityLabel.replace(STAR_LABEL_PREFIX, ''));
}

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}
