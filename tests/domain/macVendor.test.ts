import { blocks } from '@/domain/generated/macVendors.json';
import { findVendor } from '@/domain/macVendor';

import { getVendorBrand } from '../../scripts/vendorBrand';

describe('findVendor', () => {
  it.each([
    ['00:03:93:12:34:56', 'Apple'],
    ['00:00:f0:12:34:56', 'Samsung'],
    ['00:0a:eb:12:34:56', 'TP-Link'],
    ['00:0c:6e:12:34:56', 'ASUS'],
    ['00:0e:58:12:34:56', 'Sonos'],
    ['00:17:88:12:34:56', 'Philips'],
    ['54:ef:44:12:34:56', 'Aqara'],
    ['b8:27:eb:12:34:56', 'Raspberry Pi'],
    ['c0:18:8c:12:34:56', 'Altus Sistemas de Automação'],
  ])('maps %s to %s', (mac, expected) => {
    expect(findVendor(mac)).toBe(expected);
  });

  it.each(['B8-27-EB-12-34-56', 'b827.eb12.3456', 'B827EB123456'])(
    'accepts the notation %s',
    (mac) => {
      expect(findVendor(mac)).toBe('Raspberry Pi');
    },
  );

  it.each([
    ['4c:6e:44:01:23:45', 'Quasonix'],
    ['4c:6e:44:d1:23:45', '1Home'],
  ])('maps %s in a subdivided block to %s', (mac, expected) => {
    expect(findVendor(mac)).toBe(expected);
  });

  it('prefers the longest matching prefix', () => {
    jest.isolateModules(() => {
      jest.doMock('@/domain/generated/macVendors.json', () => ({
        blocks: ['MA-L\t001122\t\nMA-M\t0011223\t'],
      }));
      const isolatedModule = jest.requireActual('@/domain/macVendor');
      const macs = ['00:11:22:33:44:55', '00:11:22:03:44:55'];

      expect(macs.map(isolatedModule.findVendor)).toEqual(['MA-M', 'MA-L']);
    });
  });

  it.each([
    ['a prefix registered as "Private"', '10:00:00:12:34:56'],
    ['an unassigned part of a block that the IEEE subdivides', '4c:6e:44:f1:23:45'],
    ['an MA-S block, which the table omits', '8c:1f:64:eb:41:23'],
    ['a private address', 'da:a1:19:12:34:56'],
    ['a private address whose prefix is in the registry', '02:07:01:12:34:56'],
    ['an incomplete address', 'b8:27:eb'],
    ['an empty string', ''],
  ])('returns null for %s', (_description, mac) => {
    expect(findVendor(mac)).toBeNull();
  });

  it('has no placeholder name in its table', () => {
    const placeholderLine = /^(private|ieee\b.*|\d*|.)\t/gim;

    expect(blocks.join('\n').match(placeholderLine)).toBeNull();
  });
});

describe('getVendorBrand', () => {
  it.each([
    ['Apple, Inc.', 'Apple'],
    ['Hon Hai Precision Ind. Co.,Ltd.', 'Foxconn'],
    ['Hewlett Packard Enterprise', 'HPE'],
    ['Beijing Xiaomi Mobile Software Co., Ltd', 'Xiaomi'],
    ['SHENZHEN BILIAN ELECTRONIC CO.，LTD', 'Bilian'],
    ['SERVERCOM (INDIA) PRIVATE LIMITED', 'Servercom'],
    ['Private', null],
    ['IEEE Registration Authority', null],
    ['16063', null],
  ])('maps "%s" to %s', (registeredName, expected) => {
    expect(getVendorBrand(registeredName)).toBe(expected);
  });
});
