import { buildDeviceList } from '@/domain/deviceList';

import { createDeviceRecords, RECORD_TIME } from '../support/deviceRecord';

const SOURCE = {
  sortedDevices: createDeviceRecords({
    Absent: { online: false, nodeId: null, profileId: 'maya', lastSeen: '2026-12-13T11:00:00Z' },
    Camera: { nodeId: 'loft' },
    Inactive: { online: false, nodeId: null, lastSeen: '2026-12-13T10:59:59Z' },
    Orphan: { nodeId: 'missing', profileId: 'missing' },
    Tablet: { profileId: 'maya' },
  }),
  nodes: [
    { id: 'loft', name: 'Loft', role: 'extender', parentId: 'gateway' },
    { id: 'gateway', name: 'Hall', role: 'gateway', parentId: null },
  ],
  profiles: [
    { id: 'leo', name: 'Leo' },
    { id: 'maya', name: 'Maya' },
  ],
  now: RECORD_TIME,
};
const DEFAULT_OPTIONS = { query: '', filter: 'all', grouping: 'status', isInactiveExpanded: false };

function buildList(options) {
  return buildDeviceList(SOURCE, { ...DEFAULT_OPTIONS, ...options });
}

function joinKeys(options) {
  return buildList(options)
    .items.map((item) => item.key)
    .join(' ');
}

it.each([
  ['status', 'online camera orphan tablet offline absent inactiveToggle'],
  ['node', 'node/gateway tablet node/loft camera unknownNode orphan offline absent inactiveToggle'],
  ['profile', 'profile/maya tablet absent noProfile camera orphan inactiveToggle'],
])('groups by %s', (grouping, expectedKeys) => {
  expect(joinKeys({ grouping })).toBe(expectedKeys);
});

it.each([
  ['online', 'online camera orphan tablet'],
  ['offline', 'offline absent inactiveToggle'],
])('filters to %s devices', (filter, expectedKeys) => {
  expect(joinKeys({ filter })).toBe(expectedKeys);
});

it('lists inactive devices when their group is expanded', () => {
  expect(joinKeys({ isInactiveExpanded: true })).toMatch(/inactiveToggle inactive$/);
});

it('lists an inactive device that matches a search', () => {
  const { items } = buildList({ query: 'inactive' });

  expect(items.map((item) => item.type)).toEqual(['header', 'device']);
});

it('counts the matches of the search for every filter', () => {
  const { counts } = buildList({ query: 'maya', filter: 'online' });

  expect(counts).toEqual({ all: 2, online: 1, offline: 1 });
});
