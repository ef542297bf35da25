import { screen, within } from '@testing-library/react-native';

import { DEVICE_POLLING_PLAN } from '@/store/network/Poller';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { advanceTime, fillField, pressButton, renderHome } from './renderApp';

/** Opens the device named `name` from the map. `arrangeGateway` receives the gateway's controls. */
export async function renderDeviceDetail(name, arrangeGateway) {
  const gateway = new FakeGateway();
  arrangeGateway?.(gateway.controls);
  const app = await renderHome({ gateway });
  await pressButton(app.user, new RegExp(`^${name},`));
  return { ...app, controls: gateway.controls };
}

export function advanceToNextPoll() {
  return advanceTime(DEVICE_POLLING_PLAN.intervalMs);
}

export async function submitDeviceName(user, name) {
  await pressButton(user, 'Rename');
  await fillField(user, 'Device name', name);
  await pressButton(user, 'Save');
}

/** Queries scoped to the sheet with this title. */
export function getSheet(title) {
  return within(screen.getByLabelText(title));
}
