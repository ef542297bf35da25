import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { LIST_LIMITS } from '@/domain/limits';
import { getSignalQuality } from '@/domain/signal';

import { EXTENDER_JOIN_DELAY_MS } from '../../dev/gateway/resources/extenderSetup';
import { buildConflictError, fetchNode } from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const SETUP = { id: 'setup-1', model: 'TX-600' };

async function fetchInstallingNode(client) {
  return (await client.getNodes()).find(({ state }) => state === 'installing');
}

async function joinExtender(client, controls) {
  await client.startExtenderSetup(SETUP);
  controls.advanceClock(EXTENDER_JOIN_DELAY_MS);
  return fetchInstallingNode(client);
}

function finishSetup(client, node) {
  return client.finishExtenderSetup({ nodeId: node.id, name: 'Attic' });
}

describe.each(TRANSPORTS)('extender setup (%s)', (transport) => {
  it('lists the unit as installing after the join delay', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.startExtenderSetup(SETUP);

    controls.advanceClock(EXTENDER_JOIN_DELAY_MS - 1);
    expect(await fetchInstallingNode(client)).toBeUndefined();
    controls.advanceClock(1);
    expect(await fetchInstallingNode(client)).toMatchObject({ model: 'TX-600' });
  });

  it('reports a good signal until the unit is moved', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    controls.setExtenderSignal(-80);

    expect(getSignalQuality(node.signalDbm)).toBe('good');
    expect(await fetchInstallingNode(client)).toMatchObject({ signalDbm: -80 });
  });

  it('lists no unit when none joins', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setNextExtender(null);

    expect(await joinExtender(client, controls)).toBeUndefined();
  });

  it('keeps the unit when the start is replayed', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    await client.startExtenderSetup(SETUP);

    expect(await fetchInstallingNode(client)).toEqual(node);
  });

  it('replaces the open setup when the id differs', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    await client.startExtenderSetup({ ...SETUP, id: 'setup-2' });

    expect(await fetchNode(client, node.id)).toBeUndefined();
  });

  it('names the node and keeps it', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    await finishSetup(client, node);
    controls.advanceClock(millisecondsInHour);

    expect(await fetchNode(client, node.id)).toEqual({ ...node, name: 'Attic', state: 'online' });
  });

  it('accepts a replayed finish', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await finishSetup(client, await joinExtender(client, controls));

    expect(await finishSetup(client, node)).toEqual(node);
  });

  it('refuses to finish with an unsupported unit', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setNextExtender({ model: 'RP-100' });
    const node = await joinExtender(client, controls);

    await expect(finishSetup(client, node)).rejects.toMatchObject(
      buildConflictError('unsupported_model'),
    );
  });

  it('refuses to finish while the unit has no link', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    controls.setExtenderSignal(null);

    expect(await fetchInstallingNode(client)).toMatchObject({ signalDbm: null, uplinkMbps: null });
    await expect(finishSetup(client, node)).rejects.toMatchObject(
      buildConflictError('extender_not_connected'),
    );
  });

  it('refuses to finish a cancelled setup', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);
    await client.cancelExtenderSetup();

    await expect(finishSetup(client, node)).rejects.toMatchObject(
      buildConflictError('setup_not_open'),
    );
  });

  it('removes the unit on cancellation and accepts a replay', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    await client.cancelExtenderSetup();
    await client.cancelExtenderSetup();

    expect(await fetchNode(client, node.id)).toBeUndefined();
  });

  it('cancels an abandoned setup after 30 minutes', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await joinExtender(client, controls);

    controls.advanceClock(30 * millisecondsInMinute - EXTENDER_JOIN_DELAY_MS);

    expect(await fetchNode(client, node.id)).toBeUndefined();
  });

  it('refuses a setup at the node limit', async () => {
    const { client, controls } = await createPairedClient(transport, { scenario: 'empty' });
    for (let nodeCount = 1; nodeCount < LIST_LIMITS.nodes; nodeCount += 1) controls.addNode();

    await expect(client.startExtenderSetup(SETUP)).rejects.toMatchObject(
      buildConflictError('node_limit'),
    );
  });
});
