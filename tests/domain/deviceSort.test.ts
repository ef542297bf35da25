import { getDisplayName } from '@/domain/device';
import { createDeviceSorter, RESORT_INTERVAL_MS } from '@/domain/deviceSort';

import { createDeviceRecords } from '../support/deviceRecord';

function createNameListSorter(sort) {
  const sortDevices = createDeviceSorter(sort);
  return (fieldsByName, polledAtMs = 0) =>
    sortDevices(createDeviceRecords(fieldsByName), polledAtMs).map(getDisplayName);
}

it('sorts by descending traffic, with ties by name and offline devices last', () => {
  const sortNames = createNameListSorter('traffic');

  const names = sortNames({ A: { online: false }, C: {}, B: {}, D: { rateMbps: 40 } });

  expect(names).toEqual(['D', 'B', 'C', 'A']);
});

it('sorts by weakest signal, with unmeasured and wired devices last', () => {
  const sortNames = createNameListSorter('signal');

  const names = sortNames({
    A: { signalDbm: 0 },
    B: { linkType: 'wired', signalDbm: -90 },
    C: { signalDbm: -50 },
    D: { signalDbm: -80 },
  });

  expect(names).toEqual(['D', 'C', 'A', 'B']);
});

it('sorts by newest first', () => {
  const sortNames = createNameListSorter('newest');

  expect(sortNames({ A: { firstSeen: '2026-01-01T00:00:00Z' }, B: {} })).toEqual(['B', 'A']);
});

it.each([
  ['defers a large change within the interval', { rateMbps: 50 }, 2_000, ['A', 'B']],
  ['applies a large change after the interval', { rateMbps: 50 }, RESORT_INTERVAL_MS, ['B', 'A']],
  ['ignores a change within the tolerance', { rateMbps: 10.5 }, RESORT_INTERVAL_MS, ['A', 'B']],
])('the traffic sort %s', (_, changes, polledAtMs, expectedNames) => {
  const sortNames = createNameListSorter('traffic');
  sortNames({ A: { rateMbps: 10 }, B: { rateMbps: 9 } });

  expect(sortNames({ A: { rateMbps: 10 }, B: changes }, polledAtMs)).toEqual(expectedNames);
});

it('positions a joining device by its current traffic', () => {
  const sortNames = createNameListSorter('traffic');
  sortNames({ A: { rateMbps: 10 } });

  expect(sortNames({ A: { rateMbps: 10 }, B: { rateMbps: 20 } }, 2_000)).toEqual(['B', 'A']);
});
