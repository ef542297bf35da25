import { findLikelyPreviousDevice, isPossibleAddressChange } from '@/domain/deviceMerge';

const NOW = new Date('2027-01-12T11:00:00Z');
const DEVICE = {
  mac: '06:00:5e:00:53:02',
  customName: null,
  vendor: 'Apple',
  model: 'iPad Air',
  online: true,
  profileId: null,
  firstSeen: '2027-01-12T10:00:00Z',
  lastSeen: '2027-01-12T11:00:00Z',
};
const PREVIOUS = { ...DEVICE, mac: '02:00:5e:00:53:01', online: false };

describe('isPossibleAddressChange', () => {
  it.each([
    [{}, true],
    [{ profileId: 'default-profile' }, true],
    [{ customName: 'Tablet' }, false],
    [{ mac: '00:00:5e:00:53:02' }, false],
    [{ firstSeen: '2027-01-11T11:00:00Z' }, false],
  ])('with %j is %s', (fields, expectedResult) => {
    expect(isPossibleAddressChange({ ...DEVICE, ...fields }, NOW)).toBe(expectedResult);
  });
});

describe('findLikelyPreviousDevice', () => {
  it('takes the most recently seen offline device of the same model', () => {
    const older = { ...PREVIOUS, mac: '02:00:5e:00:53:03', lastSeen: '2027-01-01T00:00:00Z' };

    expect(findLikelyPreviousDevice(DEVICE, [DEVICE, older, PREVIOUS])).toBe(PREVIOUS);
  });

  it.each([{ online: true }, { model: 'iPad mini' }])('skips a record with %j', (fields) => {
    expect(findLikelyPreviousDevice(DEVICE, [{ ...PREVIOUS, ...fields }])).toBeUndefined();
  });

  it('does not match two unknown models', () => {
    const device = { ...DEVICE, model: null };

    expect(findLikelyPreviousDevice(device, [{ ...PREVIOUS, model: null }])).toBeUndefined();
  });
});
