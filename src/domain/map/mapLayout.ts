import type { LinkQuality } from '../signal';
import { COLLAPSED_CLIENT_LIMIT, type MapBranch, type MapClient } from './mapBranches';

// All lengths are in points.
export const NODE_SIZE = 48;
export const CLIENT_SIZE = 42;
const ROOT_CENTER_X = 38;
/** The distance from a row's top to its client circles; the links run in between. */
export const CLIENT_TOP = 22;
/** Deeper nodes share this depth's column, so that any chain fits the narrowest phone. */
export const MAX_INDENTED_DEPTH = 2;

const DEPTH_INDENT = 48;
const SPINE_OFFSET = 18;
const LANE_SPACING = 9;
const MAX_LANE_COUNT = 3;
const MIN_CELL_WIDTH = 61;
const NODE_LABEL_HEIGHT = 39;
const NODE_ROW_PADDING = 25;
/** Extra height above the root, for its link to the internet. */
const ROOT_TOP_PADDING = 16;
const CLIENT_LABEL_HEIGHT = 33;

export interface BackhaulLink {
  nodeId: string;
  linkQuality: LinkQuality;
  /** The link leaves the parent at the start, runs down `laneX` and turns right to the end. */
  startX: number;
  startY: number;
  laneX: number;
  endX: number;
  endY: number;
}

export type MapCell = ({ kind: 'client' } & MapClient) | { kind: 'toggle'; hiddenCount: number };

interface RowFrame {
  key: string;
  nodeId: string;
  top: number;
  height: number;
  /** The vertical line that carries the node's client rows. */
  spineX: number;
  hasClientsBelow: boolean;
  /** The backhaul links that cross this row. */
  links: BackhaulLink[];
}

export interface NodeRow extends RowFrame, Omit<MapBranch, 'visibleClients'> {
  kind: 'node';
  centerX: number;
  /** The node is centred in the height below this. */
  paddingTop: number;
}

export interface ClientRow extends RowFrame {
  kind: 'clients';
  cellsLeft: number;
  cellWidth: number;
  cells: MapCell[];
}

export type MapRow = NodeRow | ClientRow;

export interface MapViewport {
  width: number;
  fontScale: number;
}

/** Lays the tree out as rows from top to bottom, so that a list can virtualise it. */
export function layOutMap(branches: MapBranch[], viewport: MapViewport): MapRow[] {
  const rows = branches.flatMap((branch) => createBranchRows(branch, viewport));
  let top = 0;
  for (const row of rows) {
    row.top = top;
    top += row.height;
  }

  const nodeRows = rows.filter((row) => row.kind === 'node');
  const links = nodeRows.flatMap((parent) =>
    createChildLinks(
      parent,
      nodeRows.filter((row) => row.parentId === parent.nodeId),
    ),
  );
  for (const row of rows) {
    row.links = links.filter((link) => link.startY < row.top + row.height && link.endY > row.top);
  }
  return rows;
}

function getCenterX(depth: number): number {
  return ROOT_CENTER_X + Math.min(depth, MAX_INDENTED_DEPTH) * DEPTH_INDENT;
}

export function getCenterY(row: NodeRow): number {
  return row.top + (row.paddingTop + row.height) / 2;
}

function createBranchRows(
  { visibleClients, ...branch }: MapBranch,
  { width, fontScale }: MapViewport,
): MapRow[] {
  const { nodeId, depth, clientCount } = branch;
  const cells: MapCell[] = visibleClients.map((client) => ({ kind: 'client', ...client }));
  if (clientCount > COLLAPSED_CLIENT_LIMIT) {
    cells.push({ kind: 'toggle', hiddenCount: clientCount - visibleClients.length });
  }

  // The gateway's clients align with those of its extenders.
  const cellsLeft = getCenterX(Math.max(depth, 1)) + SPINE_OFFSET;
  const columnCount = Math.max(1, Math.floor((width - cellsLeft) / (MIN_CELL_WIDTH * fontScale)));
  const rowCount = Math.ceil(cells.length / columnCount);
  const frame = { nodeId, spineX: getCenterX(depth) + SPINE_OFFSET, top: 0, links: [] };
  const paddingTop = depth === 0 ? ROOT_TOP_PADDING : 0;

  const nodeRow: NodeRow = {
    ...frame,
    ...branch,
    kind: 'node',
    key: `node/${nodeId}`,
    height: Math.ceil(NODE_LABEL_HEIGHT * fontScale) + NODE_ROW_PADDING + paddingTop,
    paddingTop,
    centerX: getCenterX(depth),
    hasClientsBelow: rowCount > 0,
  };
  const clientRows = Array.from({ length: rowCount }, (_, rowIndex): ClientRow => ({
    ...frame,
    kind: 'clients',
    key: `clients/${nodeId}/${rowIndex}`,
    height: CLIENT_TOP + CLIENT_SIZE + Math.ceil(CLIENT_LABEL_HEIGHT * fontScale),
    cellsLeft,
    cellWidth: (width - cellsLeft) / columnCount,
    cells: cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    hasClientsBelow: rowIndex < rowCount - 1,
  }));
  return [nodeRow, ...clientRows];
}

/**
 * Each child gets a lane of its own, the first child the rightmost, so that no links cross. Where
 * the lanes do not fit, siblings share one and each link starts at the previous sibling.
 */
function createChildLinks(parent: NodeRow, children: NodeRow[]): BackhaulLink[] {
  const isIndented = parent.depth < MAX_INDENTED_DEPTH;
  const hasOwnLanes = isIndented && children.length <= MAX_LANE_COUNT;
  const sharedLaneX = isIndented ? parent.centerX : parent.centerX - NODE_SIZE / 2 - LANE_SPACING;

  return children.map((child, index) => {
    const ownLaneX = parent.centerX + ((children.length - 1) / 2 - index) * LANE_SPACING;
    const laneX = hasOwnLanes ? ownLaneX : sharedLaneX;
    const previousSibling = hasOwnLanes ? undefined : children[index - 1];
    return {
      nodeId: child.nodeId,
      linkQuality: child.linkQuality,
      startX: isIndented || previousSibling ? laneX : parent.centerX,
      startY: previousSibling ? getCenterY(previousSibling) - NODE_SIZE / 2 : getCenterY(parent),
      laneX,
      endX: child.centerX,
      endY: getCenterY(child),
    };
  });
}
