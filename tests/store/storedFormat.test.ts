import { getSessionStage } from '@/store/session/sessionState';

import { FakePhone } from '../support/FakePhone';
import { startTestRuntime } from '../support/testRuntime';
// What release 1.0.0 stores. Never edit it: a new format needs a migration and a second fixture.
import formatVersion1 from './fixtures/formatVersion1.json';

const getStoredData = (name) => formatVersion1.documents[`trellis.${name}`].data;

async function openStoredFormat() {
  const phone = new FakePhone();
  phone.gateway.controls.setReachable(false);
  phone.backend.failureKind = 'unreachable';
  phone.secureStorage.items = new Map(Object.entries(formatVersion1.secrets));
  for (const [key, document] of Object.entries(formatVersion1.documents)) {
    phone.storage.items.set(key, JSON.stringify(document));
  }
  return (await startTestRuntime(phone)).runtime;
}

it('opens format 1 signed in and paired', async () => {
  const { session } = await openStoredFormat();

  expect(getSessionStage(session.getState())).toBe('paired');
  expect(session.getState()).toMatchObject({
    account: getStoredData('account'),
    pairing: getStoredData('pairing'),
    pendingRecordChanges: getStoredData('pendingRecordChanges'),
  });
});

it('opens the whole cache of format 1', async () => {
  const { network } = await openStoredFormat();

  const state = network.getState();
  expect({ ...state, devices: Object.values(state.devicesByMac) }).toMatchObject({
    ...getStoredData('cache.network'),
    ...getStoredData('cache.reports'),
  });
});

it('opens the preferences of format 1', async () => {
  const { preferences } = await openStoredFormat();

  expect(preferences.getState()).toMatchObject(getStoredData('preferences'));
});
