import { isTransportError } from '@/api/ApiError';
import type { MeshNode } from '@/api/gateway/generated/types';
import { isGatewayRestarting, type NodeRestart } from '@/domain/nodeRestart';

import { selectIsRestarting } from '../network/nodeRestarts';
import { runOptimisticWrite } from '../network/optimisticWrite';
import { selectDevices, selectNode } from '../network/selectors';
import { indexDevices, upsertRecords, type NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';

export function renameNode(runtime: Runtime, nodeId: string, name: string) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => ({
      ...snapshot,
      nodes: snapshot.nodes.map((node) => (node.id === nodeId ? { ...node, name } : node)),
    }),
    sendRequest: (gateway) => gateway.renameNode(nodeId, name),
    applyResponse: storeNode,
  });
}

export function removeExtender(runtime: Runtime, nodeId: string) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => deleteNode(snapshot, nodeId),
    sendRequest: (gateway) => gateway.deleteNode(nodeId),
  });
}

/** A lost response counts as a started restart. Later polls decide the outcome. */
export async function restartNode(runtime: Runtime, node: MeshNode): Promise<void> {
  // A duplicate request would fail, and its rollback would delete the running restart.
  if (selectIsRestarting(runtime.network.getState(), node.id)) return;

  const result = await runOptimisticWrite(runtime, {
    sendRequest: (gateway) => {
      // A poll can fail while the request is still running, so the restart is stored first.
      const requestedAtMs = runtime.services.clock.getTimeMs();
      setRestart(runtime, node.id, { node, requestedAtMs, hasTimedOut: false });
      return gateway.restartNode(node.id);
    },
    isErrorHandled: isTransportError,
  });
  if (result.isSuccess) void runtime.poller.refreshNow();
  else if (!isTransportError(result.error)) setRestart(runtime, node.id, null);
}

function setRestart({ network }: Runtime, nodeId: string, restart: NodeRestart | null): void {
  const state = network.getState();
  const otherRestarts = state.restarts.filter(({ node }) => node.id !== nodeId);
  const restarts = restart ? [...otherRestarts, restart] : otherRestarts;
  const idleStatus = state.connectionStatus === 'restarting' ? 'online' : state.connectionStatus;
  const connectionStatus = isGatewayRestarting(restarts) ? 'restarting' : idleStatus;
  network.updateState({ restarts, connectionStatus });
}

export function storeNode(snapshot: NetworkSnapshot, node: MeshNode): NetworkSnapshot {
  return { ...snapshot, nodes: upsertRecords(snapshot.nodes, [node]) };
}

/** As on the gateway, the node's clients and child extenders move to its parent. */
function deleteNode(snapshot: NetworkSnapshot, nodeId: string): NetworkSnapshot {
  const parentId = selectNode(snapshot, nodeId)?.parentId ?? null;
  const devices = selectDevices(snapshot).map((device) =>
    device.nodeId === nodeId ? { ...device, nodeId: parentId } : device,
  );
  return {
    ...snapshot,
    nodes: snapshot.nodes
      .filter((node) => node.id !== nodeId)
      .map((node) => (node.parentId === nodeId ? { ...node, parentId } : node)),
    devicesByMac: indexDevices(devices),
  };
}
