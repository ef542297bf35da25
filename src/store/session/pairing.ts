import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import { normalizeAdminCode } from '@/domain/adminCode';
import { isSupportedModel } from '@/domain/supportedModels';

import { updatePreferences } from '../preferences';
import type { Runtime } from '../runtime';
import { queueRecordChange } from './pairingRecords';
import { PAIRING_DOCUMENT, type Pairing } from './sessionState';

/** Pairs with `gateway`, or renews the token if it is already paired. Rejects with an `ApiError`. */
export async function pairGateway(runtime: Runtime, gateway: DiscoveredGateway, adminCode: string) {
  const { services, session } = runtime;
  const { account, pairing: previousPairing } = session.getState();
  const { model, serial, firmware, lanHost } = gateway;
  if (account === null || !isSupportedModel('gateway', model)) {
    throw new Error(`Pairing requires an account and a supported model; model is "${model}"`);
  }

  const isRenewal = previousPairing?.serial === serial;
  const id = isRenewal ? previousPairing.id : services.random.createUuid();
  const { adminToken } = await services.gateway.pairGateway({
    lanHost,
    pairingId: id,
    adminCode: normalizeAdminCode(adminCode),
  });
  if (session.getState().account?.id !== account.id) return;
  if (isRenewal) runtime.network.updateState({ connectionStatus: 'connecting' });
  else await unpairGateway(runtime);

  const record = {
    id,
    model,
    serial,
    pairedAt: new Date(services.clock.getTimeMs()).toISOString(),
  };
  await savePairing(runtime, { ...record, accountId: account.id, firmware, lanHost }, adminToken);
  await queueRecordChange(runtime, { accountId: account.id, pairingId: id, record });
}

/** Succeeds with the gateway or the backend unreachable. */
export async function unpairGateway(runtime: Runtime): Promise<void> {
  const { pairing } = runtime.session.getState();
  if (pairing === null) return;
  const { accountId, id: pairingId } = pairing;
  await Promise.all([
    queueRecordChange(runtime, { accountId, pairingId, record: null }),
    erasePairing(runtime),
  ]);
}

/** Revokes the admin token if the gateway answers, and removes the gateway from this phone. */
export async function erasePairing(runtime: Runtime): Promise<void> {
  const { services, storage } = runtime;
  services.gateway.unpairGateway().catch(() => null);
  services.gateway.setCredentials(null);
  runtime.session.setState({ pairing: null, adminToken: null });
  runtime.network.resetState(null);
  runtime.errorLog.clearEntries();
  await Promise.all([
    storage.writeSecret('adminToken', null),
    storage.writeDocument(PAIRING_DOCUMENT, null),
    runtime.cache.eraseDocuments(),
    updatePreferences(runtime, { reviewedDeviceMacs: [] }),
  ]);
}

export async function updateLanHost(runtime: Runtime, lanHost: string): Promise<void> {
  const { pairing, adminToken } = runtime.session.getState();
  if (pairing && adminToken && pairing.lanHost !== lanHost) {
    await savePairing(runtime, { ...pairing, lanHost }, adminToken);
  }
}

/** Makes `pairing` current in memory. `adminToken` is null when secure storage has lost it. */
export function activatePairing(runtime: Runtime, pairing: Pairing, adminToken: string | null) {
  const { id: pairingId, lanHost, serial } = pairing;
  if (runtime.network.getState().pairingId !== pairingId) runtime.network.resetState(pairingId);
  runtime.services.gateway.setCredentials(
    adminToken === null ? null : { lanHost, serial, pairingId, adminToken },
  );
  // This precedes `setState`, which starts a stopped poller, so that only one poll results.
  void runtime.poller.refreshNow();
  runtime.session.setState({ pairing, adminToken });
}

async function savePairing(runtime: Runtime, pairing: Pairing, adminToken: string): Promise<void> {
  activatePairing(runtime, pairing, adminToken);
  await Promise.all([
    runtime.storage.writeSecret('adminToken', adminToken),
    runtime.storage.writeDocument(PAIRING_DOCUMENT, pairing),
  ]);
}
