import {
  createNameSorter,
  getDeviceDescription,
  getDisplayName,
  isNewDevice,
} from '@/domain/device';

import { createDeviceRecord, createDeviceRecords, RECORD_TIME } from '../support/deviceRecord';

const PRIVATE_MAC = '02:00:5e:00:53:ab';
const ESPRESSIF_MAC = 'fc:f5:c4:70:2b:9e';

it.each([
  [{ customName: 'Hall TV', vendor: 'Samsung', model: 'QN90' }, 'Hall TV', 'Samsung QN90'],
  [{ customName: 'Hall TV' }, 'Hall TV', PRIVATE_MAC],
  [{ vendor: 'Samsung', model: 'QN90' }, 'Samsung QN90', PRIVATE_MAC],
  [{ vendor: 'Apple', model: 'Apple TV' }, 'Apple TV', PRIVATE_MAC],
  [{ vendor: 'Ring', model: 'Ringer 2' }, 'Ring Ringer 2', PRIVATE_MAC],
  [{ vendor: 'Sonos', model: ' ' }, PRIVATE_MAC, 'Sonos'],
  [{ mac: ESPRESSIF_MAC }, ESPRESSIF_MAC, 'Espressif'],
  [{ mac: ESPRESSIF_MAC, vendor: 'Shelly' }, ESPRESSIF_MAC, 'Shelly'],
  [{}, PRIVATE_MAC, null],
])('identifies %j as %j with the description %j', (fields, expectedName, expectedDescription) => {
  const device = createDeviceRecord(fields);

  expect(getDisplayName(device)).toBe(expectedName);
  expect(getDeviceDescription(device)).toBe(expectedDescription);
});

it.each([
  [{ firstSeen: '2027-01-11T11:00:01Z' }, true],
  [{ firstSeen: '2027-01-11T11:00:00Z' }, false],
  [{ customName: 'Hall TV' }, false],
  [{ profileId: 'maya' }, false],
])('isNewDevice of %j is %s', (fields, expected) => {
  expect(isNewDevice(createDeviceRecord(fields), RECORD_TIME)).toBe(expected);
});

describe('createNameSorter', () => {
  afterEach(() => jest.restoreAllMocks());

  it('ignores case and accents, orders numbers by value and puts unnamed devices last', () => {
    const devices = [
      createDeviceRecord(),
      ...createDeviceRecords({ 'TV 10': {}, 'TV 2': {}, iPad: {}, Écran: {} }),
    ];

    const names = createNameSorter()(devices).map(getDisplayName);

    expect(names).toEqual(['Écran', 'iPad', 'TV 2', 'TV 10', PRIVATE_MAC]);
  });

  it('returns the latest records without collating when no name changed', () => {
    const collatorSpy = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
    const sortByName = createNameSorter();
    sortByName(createDeviceRecords({ B: {}, A: {} }));
    const initialCallCount = collatorSpy.mock.calls.length;

    const devices = sortByName(createDeviceRecords({ B: { rateMbps: 2 }, A: { rateMbps: 1 } }));

    expect(devices.map((device) => device.rateMbps)).toEqual([1, 2]);
    expect(initialCallCount).toBeGreaterThan(0);
    expect(collatorSpy).toHaveBeenCalledTimes(initialCallCount);
  });

  it.each([
    ['renamed', { A: { customName: 'Z' }, B: {} }, ['B', 'Z']],
    ['replaced', { C: {}, B: {} }, ['B', 'C']],
    ['removed', { B: {} }, ['B']],
  ])('sorts again after a device was %s', (_, fieldsByName, expectedNames) => {
    const sortByName = createNameSorter();
    sortByName(createDeviceRecords({ A: {}, B: {} }));

    expect(sortByName(createDeviceRecords(fieldsByName)).map(getDisplayName)).toEqual(
      expectedNames,
    );
  });
});
