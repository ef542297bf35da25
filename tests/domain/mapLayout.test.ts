import fc from 'fast-check';

import { listMapBranches } from '@/domain/map/mapBranches';
import { CLIENT_SIZE, CLIENT_TOP, getCenterY, layOutMap, NODE_SIZE } from '@/domain/map/mapLayout';

/** A 320 pt phone without its margins. */
const WIDTH = 288;
const MIN_NODE_LABEL_WIDTH = 100;

// Parent indices are unconstrained, so chains, loops, self-parents and missing parents all occur.
const homeArbitrary = fc.integer({ min: 1, max: 32 }).chain((nodeCount) => {
  const nodeIndexArbitrary = fc.nat(nodeCount);
  return fc.record({
    gatewayIndex: nodeIndexArbitrary,
    parentIndices: fc.oneof(
      fc.array(nodeIndexArbitrary, { minLength: nodeCount, maxLength: nodeCount }),
      fc.constant(Array.from({ length: nodeCount }, (_, index) => index - 1)),
    ),
    clientNodeIndices: fc.array(nodeIndexArbitrary, { maxLength: 60, size: 'max' }),
    fontScale: fc.constantFrom(1, 1.4),
  });
});

function createLayout({ gatewayIndex, parentIndices, clientNodeIndices, fontScale }) {
  const nodes = parentIndices.map((parentIndex, index) => ({
    id: `node-${index}`,
    role: index === gatewayIndex ? 'gateway' : 'extender',
    parentId: `node-${parentIndex}`,
    signalDbm: -60,
  }));
  const devices = clientNodeIndices.map((nodeIndex, index) => ({
    mac: `mac-${index}`,
    nodeId: `node-${nodeIndex}`,
    online: true,
    signalDbm: -60,
  }));
  const nodeIds = nodes.map((node) => node.id);
  const layOutDevices = (clients) =>
    layOutMap(listMapBranches(nodes, clients, nodeIds), { width: WIDTH, fontScale });
  return { nodeIds, devices, rows: layOutDevices(devices), layOutDevices };
}

/** The area of each node and client, labels included. */
function listBoxes(rows) {
  return rows.flatMap((row) => {
    if (row.kind === 'node') {
      const top = getCenterY(row) - NODE_SIZE / 2;
      const left = row.centerX - NODE_SIZE / 2;
      return {
        id: row.nodeId,
        left,
        right: left + NODE_SIZE + MIN_NODE_LABEL_WIDTH,
        top,
        bottom: top + NODE_SIZE,
      };
    }
    return row.cells.map((cell, index) => ({
      id: cell.mac,
      left: Math.round(row.cellsLeft + index * row.cellWidth),
      right: Math.round(row.cellsLeft + (index + 1) * Math.max(row.cellWidth, CLIENT_SIZE)),
      top: row.top + CLIENT_TOP,
      bottom: row.top + row.height,
    }));
  });
}

function isOverlapping(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function assertForAnyHome(assertLayout) {
  fc.assert(
    fc.property(homeArbitrary, (home) => assertLayout(createLayout(home))),
    { seed: 20270110, numRuns: 300 },
  );
}

it('draws every node and client exactly once', () => {
  assertForAnyHome(({ rows, nodeIds, devices }) => {
    const expectedIds = [...nodeIds, ...devices.map((device) => device.mac)].sort();
    expect(
      listBoxes(rows)
        .map((box) => box.id)
        .sort(),
    ).toEqual(expectedIds);
  });
});

it('overlaps no node or client with another', () => {
  assertForAnyHome(({ rows }) => {
    const boxes = listBoxes(rows);
    expect(
      boxes.filter((box) => boxes.some((other) => other !== box && isOverlapping(box, other))),
    ).toEqual([]);
  });
});

it('runs no link through a node or client that it does not connect', () => {
  assertForAnyHome(({ rows }) => {
    const boxes = listBoxes(rows);
    const lanes = [...new Set(rows.flatMap((row) => row.links))].map(({ laneX, startY, endY }) => ({
      left: laneX - 1,
      right: laneX + 1,
      top: startY + NODE_SIZE / 2,
      bottom: endY,
    }));
    expect(lanes.filter((lane) => boxes.some((box) => isOverlapping(lane, box)))).toEqual([]);
  });
});

it('fits a 320 pt phone', () => {
  assertForAnyHome(({ rows }) => {
    expect(listBoxes(rows).filter((box) => box.left < 0 || box.right > WIDTH)).toEqual([]);
  });
});

it('moves nothing when the gateway lists the same devices in another order', () => {
  assertForAnyHome(({ rows, devices, layOutDevices }) => {
    expect(layOutDevices(devices.toReversed())).toEqual(rows);
  });
});
