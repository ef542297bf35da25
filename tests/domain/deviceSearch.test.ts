import { searchDevices } from '@/domain/deviceSearch';

import { createDeviceRecord } from '../support/deviceRecord';

const PROFILES = [{ id: 'profile', name: 'Søren' }];
const TABLET = createDeviceRecord({
  mac: '02:00:5e:00:53:ab',
  customName: 'Zoë’s tablet (old)',
  vendor: 'Apple',
  model: 'iPad Air',
  ip: '192.0.2.41',
  profileId: 'profile',
});
const SENSOR = createDeviceRecord({ mac: 'fc:f5:c4:70:02:41', ip: '192.0.2.7' });

it.each([
  'ZOE',
  "zoe's",
  '(old)',
  'apple',
  '  air   ipad ',
  'soren',
  '192.0.2.41',
  '2.41',
  '02-00-5E-00-53-AB',
  '0200.5e00.53ab',
  '53ab',
  '53:a',
])('finds only the matching device for the query %j', (query) => {
  expect(searchDevices([TABLET, SENSOR], PROFILES, query)).toEqual([TABLET]);
});

it('matches a vendor from the prefix table', () => {
  expect(searchDevices([TABLET, SENSOR], PROFILES, 'espressif')).toEqual([SENSOR]);
});

it.each(['ipad pro', 'null', '.*', '::'])('finds nothing for the query %j', (query) => {
  expect(searchDevices([TABLET, SENSOR], PROFILES, query)).toEqual([]);
});

it('keeps every device for a blank query', () => {
  expect(searchDevices([TABLET, SENSOR], PROFILES, '  ')).toEqual([TABLET, SENSOR]);
});
