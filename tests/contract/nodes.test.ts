import { millisecondsInMinute } from 'date-fns/constants';

import { NODE_RESTART_DURATION_MS } from '../../dev/gateway/resources/nodes';
import { FAMILY_MACS, FAMILY_NODE_IDS } from '../../dev/gateway/scenarios/familyIds';
import {
  buildConflictError,
  fetchDevice,
  fetchNode,
  getInstantAfter,
  INVALID_REQUEST_ERROR,
  NOT_FOUND_ERROR,
  UNREACHABLE_ERROR,
} from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { gateway: gatewayNodeId, upstairs, garage } = FAMILY_NODE_IDS;
const { laptop } = FAMILY_MACS;

describe.each(TRANSPORTS)('nodes (%s)', (transport) => {
  it('lists the nodes, oldest first', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.addNode({ name: 'Attic' });

    expect((await client.getNodes()).map(({ name }) => name)).toEqual([
      'Living room',
      'Upstairs',
      'Garage',
      'Attic',
    ]);
  });

  it('stores a trimmed room name', async () => {
    const { client } = await createPairedClient(transport);

    const node = await client.renameNode(garage, ' Shed ');

    expect(node.name).toBe('Shed');
    expect(await fetchNode(client, garage)).toEqual(node);
  });

  it.each(['', '  ', 'a'.repeat(33)])('rejects the room name %j', async (name) => {
    const { client } = await createPairedClient(transport);

    await expect(client.renameNode(garage, name)).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });

  it.each(['renameNode', 'restartNode'])(
    'answers %s for an unknown node with not found',
    async (methodName) => {
      const { client } = await createPairedClient(transport);

      await expect(client[methodName]('unknown', 'Shed')).rejects.toMatchObject(NOT_FOUND_ERROR);
    },
  );

  it('moves the clients and children of a deleted extender to its parent', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.updateNode(upstairs, { parentId: garage });
    const childNode = controls.addNode({ parentId: upstairs });

    await client.deleteNode(upstairs);

    expect(await fetchNode(client, upstairs)).toBeUndefined();
    expect(await fetchNode(client, childNode.id)).toMatchObject({ parentId: garage });
    expect(await fetchDevice(client, laptop)).toMatchObject({ nodeId: garage });
  });

  it('accepts a replayed deletion', async () => {
    const { client } = await createPairedClient(transport);

    await client.deleteNode(garage);
    await client.deleteNode(garage);

    expect(await client.getNodes()).toHaveLength(2);
  });

  it('refuses to delete the gateway node', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.deleteNode(gatewayNodeId)).rejects.toMatchObject(
      buildConflictError('gateway_not_removable'),
    );
  });

  it('reports a restarting extender and its clients as offline', async () => {
    const { client } = await createPairedClient(transport);

    await client.restartNode(upstairs);

    expect(await fetchNode(client, upstairs)).toMatchObject({ state: 'offline' });
    expect(await fetchDevice(client, laptop)).toMatchObject({ online: false });
  });

  it('restores the extender and its clients with a later bootedAt', async () => {
    const { client, controls } = await createPairedClient(transport);
    const node = await fetchNode(client, upstairs);

    await client.restartNode(upstairs);
    controls.advanceClock(millisecondsInMinute);

    expect(await fetchNode(client, upstairs)).toEqual({
      ...node,
      bootedAt: getInstantAfter(NODE_RESTART_DURATION_MS),
    });
    expect(await fetchDevice(client, laptop)).toMatchObject({ nodeId: upstairs, band: '6' });
  });

  it('ignores a restart request during a restart', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.restartNode(upstairs);
    controls.advanceClock(NODE_RESTART_DURATION_MS - 1);

    await client.restartNode(upstairs);
    controls.advanceClock(1);

    expect(await fetchNode(client, upstairs)).toMatchObject({ state: 'online' });
  });

  it('reconnects the clients of an extender that is deleted while it restarts', async () => {
    const { client } = await createPairedClient(transport);
    await client.restartNode(upstairs);

    await client.deleteNode(upstairs);

    expect(await fetchDevice(client, laptop)).toMatchObject({ nodeId: gatewayNodeId });
  });

  it('refuses to restart an offline extender', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.updateNode(garage, { state: 'offline' });

    await expect(client.restartNode(garage)).rejects.toMatchObject(
      buildConflictError('extender_not_connected'),
    );
  });

  it('is unreachable for the duration of a gateway restart', async () => {
    const { client, controls } = await createPairedClient(transport);

    await client.restartNode(gatewayNodeId);

    await expect(client.getNodes()).rejects.toMatchObject(UNREACHABLE_ERROR);
    controls.advanceClock(NODE_RESTART_DURATION_MS);
    expect(await fetchNode(client, gatewayNodeId)).toMatchObject({
      state: 'online',
      bootedAt: getInstantAfter(NODE_RESTART_DURATION_MS),
    });
  });
});
