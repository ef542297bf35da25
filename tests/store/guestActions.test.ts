import { setGuestDuration, updateGuestNetwork } from '@/store/actions/guestActions';

import { startTestRuntime } from '../support/testRuntime';

it('keeps the password when the guest record comes from the cache', async () => {
  const { runtime: firstRuntime, stopRuntime, phone, gateway } = await startTestRuntime();
  await updateGuestNetwork(firstRuntime, { password: 'welcome home' });
  stopRuntime();
  await jest.advanceTimersByTimeAsync(0);
  const { runtime } = await startTestRuntime(phone);
  expect(runtime.network.getState().guest.password).toBeNull();

  await updateGuestNetwork(runtime, { ssid: 'Garden party' });

  expect(gateway.controls.getState().guest).toMatchObject({
    ssid: 'Garden party',
    password: 'welcome home',
  });
});

it('does not re-enable an expired guest network when the duration changes', async () => {
  const { runtime, gateway } = await startTestRuntime();
  const expiresAt = new Date(Date.now() + 1_000).toISOString();
  await updateGuestNetwork(runtime, { enabled: true, expiresAt });
  await jest.advanceTimersByTimeAsync(1_000);

  await setGuestDuration(runtime, 60);

  expect(gateway.controls.getState().guest).toMatchObject({ enabled: false, durationMinutes: 60 });
});
