import { renameDevice } from '@/store/actions/deviceActions';
import { loadSecurityEvents, loadUsage } from '@/store/actions/reportActions';
import { EMPTY_SNAPSHOT } from '@/store/network/snapshot';
import { updatePreferences } from '@/store/preferences';
import { signOut } from '@/store/session/account';
import { pairGateway, unpairGateway } from '@/store/session/pairing';
import { getSessionStage } from '@/store/session/sessionState';
import { startSignIn } from '@/store/session/signIn';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { OTHER_ACCOUNT, OWNER_ACCOUNT } from '../support/FakeBackend';
import { createPairedPhone, createSignedInPhone, startTestRuntime } from '../support/testRuntime';

async function pairWithBackendDown() {
  const app = await startTestRuntime(await createSignedInPhone());
  app.phone.backend.failureKind = 'unreachable';
  const [discoveredGateway] = await app.gateway.discover();
  await pairGateway(app.runtime, discoveredGateway, app.gateway.adminCode);
  await jest.advanceTimersByTimeAsync(0);
  app.phone.backend.failureKind = null;
  return app;
}

describe('pairing', () => {
  it('gives the backend a record without the admin token', async () => {
    const { backend, gateway } = await createPairedPhone();

    expect(backend.records).toEqual([
      {
        id: expect.any(String),
        accountId: OWNER_ACCOUNT.id,
        model: 'TG-700',
        serial: gateway.serial,
        pairedAt: new Date().toISOString(),
      },
    ]);
  });

  it('stops reporting a revoked token as soon as it is renewed', async () => {
    const { runtime, gateway } = await startTestRuntime();
    gateway.controls.clearPairings();
    await runtime.poller.refreshNow();
    gateway.controls.setReadDelay(3_000);

    await pairGateway(runtime, runtime.session.getState().pairing, gateway.adminCode);

    expect(runtime.network.getState().connectionStatus).toBe('connecting');
  });

  it('succeeds with the backend unreachable', async () => {
    const { runtime } = await pairWithBackendDown();

    expect(getSessionStage(runtime.session.getState())).toBe('paired');
  });

  it('sends the pending record after a restart', async () => {
    const { phone, stopRuntime } = await pairWithBackendDown();
    stopRuntime();

    await startTestRuntime(phone);

    expect(phone.backend.getRecords(OWNER_ACCOUNT)).toHaveLength(1);
  });

  it('never sends the pending record under another account', async () => {
    const { runtime, phone } = await pairWithBackendDown();
    await signOut(runtime);

    phone.browserAccount = OTHER_ACCOUNT;
    await startSignIn(runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.backend.records).toEqual([]);
  });
});

describe('unpairing', () => {
  it('revokes the admin token', async () => {
    const { runtime, gateway } = await startTestRuntime();
    const { pairing, adminToken } = runtime.session.getState();

    await unpairGateway(runtime);

    gateway.setCredentials({ ...pairing, pairingId: pairing.id, adminToken });
    await expect(gateway.getInfo()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it("leaves the record of the account's other phone", async () => {
    const { runtime, phone } = await startTestRuntime();
    await createPairedPhone({ backend: phone.backend });
    const [, otherRecord] = phone.backend.records;

    await unpairGateway(runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.backend.records).toEqual([otherRecord]);
  });

  it('succeeds with the gateway and the backend unreachable', async () => {
    const { runtime, phone, gateway } = await startTestRuntime();
    gateway.controls.setReachable(false);
    phone.backend.failureKind = 'unreachable';

    await unpairGateway(runtime);

    expect(phone.storage.getText()).not.toContain(gateway.serial);
  });

  it('deletes the record once the backend is reachable again', async () => {
    const { runtime, phone } = await startTestRuntime();
    phone.backend.failureKind = 'unreachable';
    await unpairGateway(runtime);
    await jest.advanceTimersByTimeAsync(0);

    phone.backend.failureKind = null;
    phone.changeNetwork();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.backend.records).toEqual([]);
  });
});

describe('unpairing with a poll, a report and a write in flight', () => {
  async function unpairDuringRequests() {
    const app = await startTestRuntime();
    const { runtime, gateway } = app;
    await loadUsage(runtime, 'week');
    await runtime.cache.saveNow();
    await updatePreferences(runtime, { reviewedDeviceMacs: [FAMILY_MACS.printer] });
    gateway.controls.setReadDelay(3_000);
    gateway.controls.setWriteDelay(3_000);
    void runtime.poller.refreshNow();
    void loadSecurityEvents(runtime);
    void renameDevice(runtime, FAMILY_MACS.laptop, 'Studio');
    await jest.advanceTimersByTimeAsync(1_000);

    await unpairGateway(runtime);
    await jest.advanceTimersByTimeAsync(60_000);
    return app;
  }

  it('leaves nothing in memory', async () => {
    const { runtime } = await unpairDuringRequests();

    const { confirmed, devicesByMac, trafficHistory } = runtime.network.getState();
    expect([confirmed, devicesByMac, trafficHistory]).toEqual([EMPTY_SNAPSHOT, {}, []]);
    expect(runtime.session.getState()).toMatchObject({ pairing: null, adminToken: null });
  });

  it('leaves nothing in AsyncStorage', async () => {
    const { phone } = await unpairDuringRequests();

    expect(phone.storage.getKeys()).toEqual([
      'trellis.account',
      'trellis.installed',
      'trellis.preferences',
    ]);
    expect(phone.storage.getText()).not.toContain(FAMILY_MACS.printer);
  });

  it('leaves nothing in secure storage', async () => {
    const { phone } = await unpairDuringRequests();

    expect(phone.secureStorage.getKeys()).toEqual(['sessionToken']);
  });
});
