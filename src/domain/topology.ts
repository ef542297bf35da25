import type { MeshNode } from '@/api/gateway/generated/types';

import { getBackhaulQuality, type LinkQuality } from './signal';

export interface TreeNode {
  node: MeshNode;
  parent: TreeNode | null;
  children: TreeNode[];
  depth: number;
  /** The link to `parent`. It is unknown when the reported parent is missing or part of a loop. */
  linkQuality: LinkQuality;
}

/**
 * Arranges the nodes as a tree and lists them depth first, each once. A node whose reported parent
 * is missing or leads back to it is attached to the root.
 */
export function buildNodeTree(nodes: MeshNode[]): TreeNode[] {
  const nodeById = new Map(nodes.map((node) => [node.id, node]));
  const uniqueNodes = [...nodeById.values()];
  const root = uniqueNodes.find((node) => node.role === 'gateway') ?? uniqueNodes[0];
  if (!root) return [];
  const detachedNodes = new Set(
    uniqueNodes.filter((node) => node !== root && !hasValidParent(node, root, nodeById)),
  );

  function isChildOf(node: MeshNode, parent: MeshNode): boolean {
    return detachedNodes.has(node) ? parent === root : node !== root && node.parentId === parent.id;
  }

  function listSubtree(node: MeshNode, parent: TreeNode | null): TreeNode[] {
    const isLinkUnknown = detachedNodes.has(node) && node.state !== 'offline';
    const treeNode: TreeNode = {
      node,
      parent,
      children: [],
      depth: parent ? parent.depth + 1 : 0,
      linkQuality: isLinkUnknown ? 'unknown' : getBackhaulQuality(node),
    };
    parent?.children.push(treeNode);
    const children = uniqueNodes.filter((candidate) => isChildOf(candidate, node));
    return [treeNode, ...children.flatMap((child) => listSubtree(child, treeNode))];
  }

  return listSubtree(root, null);
}

function hasValidParent(node: MeshNode, root: MeshNode, nodeById: Map<string, MeshNode>): boolean {
  const ancestors = new Set<MeshNode>();
  let ancestor = nodeById.get(node.parentId ?? '');
  while (ancestor && !ancestors.has(ancestor)) {
    ancestors.add(ancestor);
    ancestor = ancestor === root ? undefined : nodeById.get(ancestor.parentId ?? '');
  }
  return ancestors.size > 0 && !ancestors.has(node);
}
