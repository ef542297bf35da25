import { addHours } from 'date-fns/addHours';

import { reviewDevices } from '@/domain/newDevices';

const PAIRED_AT = new Date('2027-01-12T12:00Z');

function createDevice(mac, hoursAfterPairing, fields) {
  const firstSeen = addHours(PAIRED_AT, hoursAfterPairing).toISOString();
  return { mac, firstSeen, customName: null, profileId: null, isGuest: false, ...fields };
}

function getReview(devices, query) {
  const review = reviewDevices({
    devices,
    reviewedMacs: [],
    ownPhoneMac: null,
    pairedAt: PAIRED_AT,
    ...query,
  });
  return { pendingMacs: review.pendingDevices.map(({ mac }) => mac), knownMacs: review.knownMacs };
}

it('records the existing household as known, except a device that is still new', () => {
  const review = getReview([createDevice('tv', -500), createDevice('printer', -3)]);

  expect(review).toEqual({ pendingMacs: ['printer'], knownMacs: ['tv'] });
});

it('prompts for nothing when the gateway was installed on the day of pairing', () => {
  expect(getReview([createDevice('tv', -5), createDevice('printer', -3)]).pendingMacs).toEqual([]);
});

it('lists the devices that joined after pairing, newest first, named or not', () => {
  const devices = [createDevice('tablet', 1, { customName: 'Tablet' }), createDevice('phone', 900)];

  expect(getReview(devices).pendingMacs).toEqual(['phone', 'tablet']);
});

it('keeps a device pending after the pairing is renewed', () => {
  const devices = [createDevice('tv', -500), createDevice('phone', -100)];

  expect(getReview(devices, { reviewedMacs: ['tv'] }).pendingMacs).toEqual(['phone']);
});

it.each([
  ['a guest', { isGuest: true }, {}],
  ['an assigned device', { profileId: 'leo' }, {}],
  ['a reviewed device', {}, { reviewedMacs: ['phone'] }],
  ["the owner's phone", {}, { ownPhoneMac: 'phone' }],
])('does not prompt for %s', (_description, fields, query) => {
  expect(getReview([createDevice('phone', 1, fields)], query).pendingMacs).toEqual([]);
});

it('records an assigned device as known, so that unassigning it raises no prompt', () => {
  expect(getReview([createDevice('phone', 1, { profileId: 'leo' })]).knownMacs).toEqual(['phone']);
});
