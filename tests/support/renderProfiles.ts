import { screen } from '@testing-library/react-native';

import { DEFAULT_POLLING_PLAN } from '@/store/network/Poller';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { BEDTIME, parseHomeTime } from './profileFixtures';
import { advanceTime, openTab, renderHome } from './renderApp';

/** Opens the Profiles tab of the family scenario. `arrangeGateway` receives the controls. */
export async function renderProfiles({ time = 'Tue 12:00', arrangeGateway, localeSettings } = {}) {
  jest.setSystemTime(parseHomeTime(time));
  const gateway = new FakeGateway();
  arrangeGateway?.(gateway.controls);
  const app = await renderHome({ gateway, localeSettings });
  await openTab(app.user, 'Profiles');
  return { ...app, controls: gateway.controls };
}

/** Opens Profile Edit for Leo, whose only device is the iPad. */
export async function renderLeoEditor({ schedules = [BEDTIME], localeSettings } = {}) {
  const arrangeGateway = ({ updateProfile }) =>
    updateProfile(FAMILY_PROFILE_IDS.leo, { schedules });
  const app = await renderProfiles({ arrangeGateway, localeSettings });
  await app.user.press(getProfileCard('Leo'));
  return app;
}

export function toggleCheckbox(user, name) {
  return user.press(screen.getByRole('checkbox', { name }));
}

export function waitForPoll() {
  return advanceTime(DEFAULT_POLLING_PLAN.intervalMs);
}

export function getProfileCard(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}
