import {
  CLIENT_TOP,
  getCenterY,
  type BackhaulLink,
  type ClientRow,
  type NodeRow,
} from '@/domain/map/mapLayout';
import type { LinkQuality } from '@/domain/signal';

// SVG paths in the coordinates of the whole map. Each row shows its own slice of them.

const BACKHAUL_CORNER_RADIUS = 16;
const CLIENT_CORNER_RADIUS = 10;
/** The horizontal line of a client row, measured from the row's top. */
const BUS_OFFSET = 10;

export function isLinkKnown(linkQuality: LinkQuality): boolean {
  return linkQuality !== 'unknown' && linkQuality !== 'offline';
}

export function buildBackhaulPath({ startX, startY, laneX, endX, endY }: BackhaulLink): string {
  const corner = BACKHAUL_CORNER_RADIUS;
  const departure =
    startX === laneX ? '' : `H${laneX + corner} Q${laneX} ${startY} ${laneX} ${startY + corner}`;
  const arrival = `V${endY - corner} Q${laneX} ${endY} ${laneX + corner} ${endY} H${endX}`;
  return `M${startX} ${startY} ${departure} ${arrival}`;
}

/** From a node's centre to the top of its spine. */
export function buildSpineStartPath(row: NodeRow): string {
  const { centerX, spineX, top, height } = row;
  return `M${centerX} ${getCenterY(row)} Q${spineX} ${getCenterY(row)} ${spineX} ${top + height}`;
}

/** The neutral line that carries a row's client links, and its continuation to the next row. */
export function buildBusPath(row: ClientRow): string {
  const { spineX, top, height, cells, hasClientsBelow } = row;
  const busY = top + BUS_OFFSET;
  const endX = getCellCenterX(row, cells.length - 1) - CLIENT_CORNER_RADIUS;
  const bus = `M${spineX} ${top} Q${spineX} ${busY} ${spineX + BUS_OFFSET} ${busY} H${endX}`;
  return hasClientsBelow ? `${bus} M${spineX} ${top} V${top + height}` : bus;
}

export function buildClientLinkPath(row: ClientRow, cellIndex: number): string {
  const corner = CLIENT_CORNER_RADIUS;
  const x = getCellCenterX(row, cellIndex);
  const busY = row.top + BUS_OFFSET;
  return `M${x - 2 * corner} ${busY} h${corner} q${corner} 0 ${corner} ${corner} V${row.top + CLIENT_TOP}`;
}

function getCellCenterX({ cellsLeft, cellWidth }: ClientRow, cellIndex: number): number {
  return cellsLeft + (cellIndex + 0.5) * cellWidth;
}
