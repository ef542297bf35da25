import { isPrivateMac, normalizeMac } from '@/domain/macAddress';

it.each(['00-00-5E-00-53-AB', '00:00:5e:00:53:ab', '00005e0053ab', ' 0000.5E00.53AB '])(
  'normalises %p',
  (rawMac) => {
    expect(normalizeMac(rawMac)).toBe('00:00:5e:00:53:ab');
  },
);

it.each(['', '00:00:5e:00:53', '00:00:5e:00:53:ab:01', '00:00:5e:00:53:zz'])(
  'rejects %p',
  (rawMac) => {
    expect(normalizeMac(rawMac)).toBeNull();
  },
);

it.each(['02', '06', '5A', 'de'])('recognises the first octet %s as private', (octet) => {
  expect(isPrivateMac(`${octet}:00:5e:00:53:01`)).toBe(true);
});

it.each(['00', 'fc', '18'])('recognises the first octet %s as registered', (octet) => {
  expect(isPrivateMac(`${octet}:00:5e:00:53:01`)).toBe(false);
});
