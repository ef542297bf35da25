import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import type { SecurityEvent } from '@/api/gateway/generated/types';

import type { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../../dev/gateway/scenarios/familyIds';
import {
  advanceTime,
  openTab,
  pressButton,
  renderHome,
  restartApp,
  suspendApp,
} from '../../support/renderApp';
import { createSecurityEvent } from '../../support/securityEvents';

const SITE_EVENT = createSecurityEvent();
const INTRUSION_EVENT = createSecurityEvent({
  at: '2027-01-11T13:07:00Z',
  mac: FAMILY_MACS.doorbell,
  kind: 'intrusion_blocked',
  target: '203.0.113.24',
});
/** One event for each of 8 devices, which is the maximum number of filter chips. */
const OTHER_DEVICE_EVENTS = Object.values(FAMILY_MACS)
  .slice(-8)
  .map((mac) => createSecurityEvent({ mac }));

async function renderSecurity(arrangeGateway: (gateway: FakeGateway) => void = () => {}) {
  const app = await renderHome();
  arrangeGateway(app.gateway);
  await openTab(app.user, 'Security');
  return app;
}

function renderEvents(events: SecurityEvent[]) {
  return renderSecurity(({ controls }) => controls.setSecurityEvents(events));
}

function listEventLabels(): string[] {
  return screen
    .getAllByRole('button', { name: / blocked, / })
    .map((row) => row.props.accessibilityLabel);
}

describe('protection', () => {
  async function requestTurnOff() {
    const app = await renderEvents([]);
    await app.user.press(screen.getByRole('switch', { name: 'Protection', checked: true }));
    return app;
  }

  it('stays on when the confirmation is declined', async () => {
    const { gateway, user } = await requestTurnOff();

    await pressButton(user, 'Keep it on');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(gateway.controls.getRequestLog()).not.toContain('setProtection');
  });

  it('turns off after a confirmation', async () => {
    const { gateway, user } = await requestTurnOff();

    await pressButton(user, 'Turn off protection');

    expect(screen.getByText('Protection is off')).toBeOnTheScreen();
    expect(gateway.controls.getState().info.protection.isEnabled).toBe(false);
  });

  it('turns on at once, before the gateway answers', async () => {
    const { gateway, user } = await requestTurnOff();
    await pressButton(user, 'Turn off protection');
    gateway.controls.setWriteDelay(2_000);

    await user.press(screen.getByRole('switch'));

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('rolls back when the gateway refuses', async () => {
    const { gateway, user } = await requestTurnOff();
    gateway.controls.rejectNextWrite({ status: 403, message: 'Your provider manages this.' });

    await pressButton(user, 'Turn off protection');

    expect(screen.getByText('Your provider manages this.')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it.each([0, 1])('explains an unsupported gateway that has %i events', async (eventCount) => {
    await renderSecurity(({ controls }) => {
      controls.setProtectionSupported(false);
      controls.setSecurityEvents([SITE_EVENT].slice(0, eventCount));
    });

    expect(screen.getByText("Protection isn't available")).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('events', () => {
  it('filters by device', async () => {
    const { user } = await renderEvents([SITE_EVENT, INTRUSION_EVENT]);

    await user.press(screen.getByRole('radio', { name: 'Doorbell' }));

    expect(screen.getByRole('header', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(listEventLabels()).toEqual(['203.0.113.24, Intrusion blocked, Doorbell, 14:07']);
  });

  it('filters by a device that has no chip', async () => {
    const { user } = await renderEvents([...OTHER_DEVICE_EVENTS, INTRUSION_EVENT]);

    await pressButton(user, 'Find a device');
    await pressButton(user, /^Doorbell/);

    expect(screen.getByRole('radio', { name: 'Doorbell' })).toBeChecked();
    expect(listEventLabels()).toHaveLength(1);
  });

  it('keeps the chip of the selected device when others outrank it', async () => {
    const { gateway, user } = await renderEvents([INTRUSION_EVENT]);
    await user.press(screen.getByRole('radio', { name: 'Doorbell' }));
    gateway.controls.setSecurityEvents([...OTHER_DEVICE_EVENTS, INTRUSION_EVENT]);

    await openTab(user, 'Map');
    await openTab(user, 'Security');

    expect(screen.getByRole('radio', { name: 'Doorbell' })).toBeChecked();
  });

  it('offers to clear a filter whose events have expired', async () => {
    const { gateway, user } = await renderEvents([SITE_EVENT, INTRUSION_EVENT]);
    await user.press(screen.getByRole('radio', { name: 'Doorbell' }));
    gateway.controls.setSecurityEvents([SITE_EVENT]);
    await openTab(user, 'Map');
    await openTab(user, 'Security');

    await pressButton(user, 'Show all devices');

    expect(listEventLabels()).toEqual(['prize-claim.example, Site blocked, Living room TV, 11:00']);
  });

  it('explains an event without linking to the blocked address', async () => {
    const { user } = await renderEvents([SITE_EVENT]);

    await pressButton(user, /^prize-claim.example/);

    expect(screen.getByText(/^Living room TV tried to reach a website/)).toBeOnTheScreen();
    expect(screen.getByText('prize-claim.example')).not.toHaveProp('onPress');
    expect(screen.queryByRole(/link|button/, { name: /prize-claim/ })).not.toBeOnTheScreen();
  });

  it('leads from an event to its device', async () => {
    const { user } = await renderEvents([INTRUSION_EVENT]);

    await pressButton(user, /^203.0.113.24/);
    await pressButton(user, /View device/);

    expect(screen.getByRole('header', { name: 'Doorbell' })).toBeOnTheScreen();
  });

  it('does not offer to open a removed device', async () => {
    const { user } = await renderEvents([{ ...SITE_EVENT, mac: '00:00:5e:00:53:01' }]);

    await pressButton(user, /Removed device/);

    expect(screen.getByRole('header', { name: 'Site blocked' })).toBeOnTheScreen();
    expect(screen.queryByText('View device')).not.toBeOnTheScreen();
  });
});

describe('10,000 events', () => {
  const events = Array.from({ length: 10_000 }, () => createSecurityEvent());

  it('mounts only the rows near the viewport', async () => {
    await renderEvents(events);

    expect(listEventLabels().length).toBeLessThan(60);
  });

  it('reads no off-screen event during a poll', async () => {
    const readField = jest.fn(Reflect.get);
    const observedEvents = [...events.slice(1), new Proxy(SITE_EVENT, { get: readField })];
    await renderSecurity((gateway) =>
      jest.spyOn(gateway, 'getSecurityEvents').mockResolvedValue(observedEvents),
    );
    expect(readField).toHaveBeenCalled();
    readField.mockClear();

    await advanceTime(65_000);

    expect(readField).not.toHaveBeenCalled();
  });

  it('shows a week that the cache truncated as a lower bound', async () => {
    const { gateway, phone } = await renderEvents(events);
    await suspendApp(phone, 0);
    gateway.controls.setReachable(false);

    await openTab((await restartApp(phone)).user, 'Security');

    expect(screen.getByLabelText('2,000+ sites blocked')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says that no threats were blocked', async () => {
    await renderEvents([]);

    expect(screen.getByRole('header', { name: 'No threats blocked.' })).toBeOnTheScreen();
  });

  it('keeps the events and disables the toggle while offline', async () => {
    const { gateway } = await renderEvents([SITE_EVENT]);

    gateway.controls.setReachable(false);
    await advanceTime(5_000);

    expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
    expect(listEventLabels()).toHaveLength(1);
  });

  it('shows a skeleton while a failed read is retried', async () => {
    const { gateway, user } = await renderSecurity(({ controls }) =>
      controls.rejectReads('getSecurityEvents', { status: 500, message: 'Internal error' }),
    );
    gateway.controls.rejectReads('getSecurityEvents', null);
    gateway.controls.setReadDelay(1_000);

    await pressButton(user, 'Try again');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('explains a response that exceeds the limit', async () => {
    const error = new ApiError('limit_exceeded', 'List response has 10001 items');

    await renderSecurity((gateway) =>
      jest.spyOn(gateway, 'getSecurityEvents').mockRejectedValue(error),
    );

    expect(screen.getByText(/a bigger report than Trellis can show/)).toBeOnTheScreen();
  });
});
