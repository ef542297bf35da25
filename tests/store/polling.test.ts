import { ApiError } from '@/api/ApiError';
import { signOut } from '@/store/session/account';
import { startSignIn } from '@/store/session/signIn';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { startTestRuntime } from '../support/testRuntime';

const FAST_PLAN = { intervalMs: 2_000, resources: ['devices'] };

/** Advances the timers and returns the offset, in seconds, of each poll that began. */
async function recordPollOffsets(gateway, durationMs) {
  const startMs = Date.now();
  const offsets = [];
  const { getInfo } = gateway;
  const spy = jest.spyOn(gateway, 'getInfo').mockImplementation(() => {
    offsets.push((Date.now() - startMs) / 1_000);
    return getInfo();
  });
  await jest.advanceTimersByTimeAsync(durationMs);
  spy.mockRestore();
  return offsets;
}

describe('schedule', () => {
  it('polls every 5 s by default', async () => {
    const { gateway } = await startTestRuntime();

    expect(await recordPollOffsets(gateway, 15_000)).toEqual([5, 10, 15]);
  });

  it('polls at the interval of the active plan', async () => {
    const { runtime, gateway } = await startTestRuntime();

    runtime.poller.activatePlan(FAST_PLAN);

    expect(await recordPollOffsets(gateway, 6_000)).toEqual([2, 4, 6]);
  });

  it('returns to the default interval when the plan ends', async () => {
    const { runtime, gateway } = await startTestRuntime();
    const deactivatePlan = runtime.poller.activatePlan(FAST_PLAN);

    deactivatePlan();

    expect(await recordPollOffsets(gateway, 10_000)).toEqual([5, 10]);
  });

  it('never overlaps polls when each read takes 3 s', async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.setReadDelay(3_000);

    runtime.poller.activatePlan(FAST_PLAN);
    void runtime.poller.refreshNow();

    expect(await recordPollOffsets(gateway, 10_000)).toEqual([3, 6.2, 9.4]);
  });

  it('backs off to 15 s while the gateway is unreachable', async () => {
    const { gateway } = await startTestRuntime();

    gateway.controls.setReachable(false);

    expect(await recordPollOffsets(gateway, 50_000)).toEqual([5, 10, 20, 35, 50]);
  });

  it('sends no request in the background', async () => {
    const { phone, gateway } = await startTestRuntime();
    phone.setForeground(false);
    gateway.controls.clearRequestLog();

    phone.changeNetwork();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(gateway.controls.getRequestLog()).toEqual([]);
  });

  it('requires a new identity challenge on leaving the foreground', async () => {
    const { phone, gateway } = await startTestRuntime();
    const resetVerification = jest.spyOn(gateway, 'resetVerification');

    phone.setForeground(false);

    expect(resetVerification).toHaveBeenCalled();
  });

  describe.each([
    [
      'a return to the foreground',
      (phone) => [false, true].forEach((isActive) => phone.setForeground(isActive)),
    ],
    ['a network change', (phone) => phone.changeNetwork()],
  ])('on %s', (_name, emitEvent) => {
    it('polls at once', async () => {
      const { phone, gateway } = await startTestRuntime();
      gateway.controls.clearRequestLog();

      emitEvent(phone);

      expect(gateway.controls.getRequestLog()).toContain('getDevices');
    });

    it('requires a new identity challenge', async () => {
      const { phone, gateway } = await startTestRuntime();
      const resetVerification = jest.spyOn(gateway, 'resetVerification');

      emitEvent(phone);

      expect(resetVerification).toHaveBeenCalled();
    });
  });
});

describe('result', () => {
  it('keeps the identity of unchanged records', async () => {
    const { runtime } = await startTestRuntime();
    const before = runtime.network.getState();

    await jest.advanceTimersByTimeAsync(5_000);

    const after = runtime.network.getState();
    expect(after.devicesByMac[FAMILY_MACS.kindle]).toBe(before.devicesByMac[FAMILY_MACS.kindle]);
    expect(after.profiles).toBe(before.profiles);
  });

  it("takes the time from the gateway's clock", async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.advanceClock(3_600_000);

    await runtime.poller.refreshNow();

    expect(runtime.network.getState().now.getTime()).toBe(Date.now() + 3_600_000);
  });

  it('keeps the state when a list is over its limit', async () => {
    const { runtime, gateway } = await startTestRuntime();
    const { confirmed } = runtime.network.getState();
    jest.spyOn(gateway, 'getDevices').mockRejectedValue(new ApiError('limit_exceeded', ''));

    await runtime.poller.refreshNow();

    expect(runtime.network.getState()).toMatchObject({
      connectionStatus: 'limit_exceeded',
      confirmed,
    });
  });

  it('stops presenting old values as live after a long time in the background', async () => {
    const { runtime, phone } = await startTestRuntime();
    phone.setForeground(false);
    jest.setSystemTime(Date.now() + 60_000);

    phone.setForeground(true);

    expect(runtime.network.getState().connectionStatus).toBe('connecting');
  });

  it('stops presenting old values as live after a long time signed out', async () => {
    const { runtime, gateway } = await startTestRuntime();
    await signOut(runtime);
    jest.setSystemTime(Date.now() + 60_000);
    gateway.controls.setReadDelay(3_000);

    await startSignIn(runtime);

    expect(runtime.network.getState().connectionStatus).toBe('connecting');
  });
});

describe('a poll that began before the app was suspended', () => {
  /** Suspends the app for 1 h during a poll whose `getInfo` settles by `settleRead` on resume. */
  async function suspendDuringPoll({ runtime, phone, gateway }, settleRead) {
    let releaseRead;
    const pendingRead = new Promise((resolve) => (releaseRead = resolve)).then(settleRead);
    jest.spyOn(gateway, 'getInfo').mockReturnValueOnce(pendingRead);
    void runtime.poller.refreshNow();
    await jest.advanceTimersByTimeAsync(0);
    // The poll that follows the resume stays pending.
    gateway.controls.setReadDelay(3_000);
    phone.setForeground(false);
    jest.setSystemTime(Date.now() + 3_600_000);
    phone.setForeground(true);
    releaseRead();
    await jest.advanceTimersByTimeAsync(0);
  }

  const rejectWithTimeout = () => Promise.reject(new ApiError('timeout', ''));

  it('does not mark the gateway as unreachable when it fails', async () => {
    const app = await startTestRuntime();

    await suspendDuringPoll(app, rejectWithTimeout);

    expect(app.runtime.network.getState().connectionStatus).toBe('connecting');
  });

  it("does not set the gateway's clock back when it succeeds", async () => {
    const app = await startTestRuntime();
    const staleInfo = await app.gateway.getInfo();

    await suspendDuringPoll(app, () => staleInfo);

    expect(app.runtime.network.getNow()).toEqual(new Date());
  });

  it('is followed by a new poll at once', async () => {
    const app = await startTestRuntime();
    await suspendDuringPoll(app, rejectWithTimeout);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(app.runtime.network.getState().connectionStatus).toBe('online');
  });
});

describe('recovery', () => {
  it('finds the gateway again after its address has changed', async () => {
    const { runtime, gateway } = await startTestRuntime();

    gateway.controls.setLanHost('127.0.0.2:4100');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(runtime.network.getState().connectionStatus).toBe('online');
  });

  it('stores the new address', async () => {
    const { phone, gateway } = await startTestRuntime();

    gateway.controls.setLanHost('127.0.0.2:4100');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(phone.storage.items.get('trellis.pairing')).toContain('127.0.0.2:4100');
  });
});
