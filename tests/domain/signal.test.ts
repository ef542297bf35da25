import { getBackhaulQuality, getDeviceLinkQuality, getSignalQuality } from '@/domain/signal';

it.each([
  [-30, 'good'],
  [-65, 'good'],
  [-66, 'fair'],
  [-75, 'fair'],
  [-76, 'poor'],
])('rates %d dBm as %s', (signalDbm, expectedQuality) => {
  expect(getSignalQuality(signalDbm)).toBe(expectedQuality);
});

it.each([0, 75, null])('rates the non-measurement %p as unknown', (signalDbm) => {
  expect(getSignalQuality(signalDbm)).toBe('unknown');
});

it.each([
  [{ online: true, linkType: 'wired' }, 'wired'],
  [{ online: true, linkType: 'wireless' }, 'unknown'],
  [{ online: false, linkType: 'wireless' }, 'offline'],
  [{ online: false, linkType: 'wired' }, 'offline'],
])('rates a device without band or signal, %j, as %s', (device, expectedQuality) => {
  expect(getDeviceLinkQuality({ ...device, band: null, signalDbm: null })).toBe(expectedQuality);
});

it('ignores the last signal of an offline extender', () => {
  expect(getBackhaulQuality({ state: 'offline', backhaul: 'wireless', signalDbm: -50 })).toBe(
    'offline',
  );
});
