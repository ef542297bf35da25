import { getPlacementQuality, getPositionInQualityRange } from '@/domain/placement';

describe('getPlacementQuality', () => {
  it.each([
    [{ signalDbm: -58, uplinkMbps: 860 }, 'good'],
    [{ signalDbm: 0, uplinkMbps: null }, 'unknown'],
    [{ signalDbm: 75, uplinkMbps: 860 }, 'unknown'],
    [{ signalDbm: null, uplinkMbps: 860 }, 'unknown'],
    [{ signalDbm: null, uplinkMbps: null }, 'offline'],
    [{ signalDbm: null, uplinkMbps: 1_000, backhaul: 'wired' }, 'wired'],
  ])('maps %j to %p', (link, expectedQuality) => {
    const node = { state: 'installing', backhaul: 'wireless', ...link };

    expect(getPlacementQuality(node)).toBe(expectedQuality);
  });
});

describe('getPositionInQualityRange', () => {
  it.each([
    [-120, 0],
    [-76, 1],
    [-75, 0],
    [-55, 0.5],
    [-10, 1],
    [0, null],
  ])('maps %d dBm to %p', (signalDbm, expectedPosition) => {
    expect(getPositionInQualityRange(signalDbm)).toBe(expectedPosition);
  });
});
