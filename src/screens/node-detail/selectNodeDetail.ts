import { findTreeNode, getNodeProblem } from '@/domain/nodeDetail';
import { RESTART_TIMEOUT_MS } from '@/domain/nodeRestart';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectRestart } from '@/store/network/nodeRestarts';
import { selectIsLive } from '@/store/network/selectors';

export type NodeDetail = NonNullable<ReturnType<typeof selectNodeDetail>>;

export function selectNodeDetail(state: NetworkState, nodeId: string) {
  const treeNode = findTreeNode(state.nodes, nodeId);
  if (!treeNode) return null;

  const { node, parent, linkQuality } = treeNode;
  const restart = selectRestart(state, nodeId);
  return {
    node,
    // The tree attaches a node with an invalid `parentId` to the root, which is not its parent.
    parent: parent?.node.id === node.parentId ? parent.node : null,
    linkQuality,
    problem: getNodeProblem(treeNode, restart?.hasTimedOut ?? false),
    /** Null unless the node is restarting. */
    restartDeadlineMs:
      restart && !restart.hasTimedOut ? restart.requestedAtMs + RESTART_TIMEOUT_MS : null,
    isLive: selectIsLive(state),
  };
}
