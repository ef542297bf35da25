import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import {
  buildWifiQrPayload,
  generateWifiPassword,
  validateSsid,
  validateWifiPassword,
} from '@/domain/wifi';

describe('validateSsid', () => {
  it.each([
    ['one byte', 'a', null],
    ['32 bytes', 'a'.repeat(32), null],
    ['eight emoji', '🏠'.repeat(8), null],
    ['a curly apostrophe', 'Maya’s Wi-Fi', null],
    ['no text', '', 'empty'],
    ['only spaces', '  ', 'empty'],
    ['33 bytes', 'a'.repeat(33), 'too_long'],
    ['nine emoji', '🏠'.repeat(9), 'too_long'],
    ['32 bytes and a trailing space', `${'a'.repeat(32)} `, 'too_long'],
  ])('validates %s', (_, ssid, expectedError) => {
    expect(validateSsid(ssid)).toBe(expectedError);
  });
});

describe('validateWifiPassword', () => {
  it.each([
    ['8 characters', 'a'.repeat(8), null],
    ['63 characters', '~'.repeat(63), null],
    ['6 characters between two spaces', ' secret ', null],
    ['straight quotes and hyphens', `it's--"ok"`, null],
    ['no text', '', 'empty'],
    ['7 characters', 'a'.repeat(7), 'too_short'],
    ['64 characters', 'a'.repeat(64), 'too_long'],
    ['a curly apostrophe', 'it’s-secret', 'curly_quote'],
    ['curly double quotes', '“password”', 'curly_quote'],
    ['a curly quote in a short password', 'it’s', 'curly_quote'],
    ['an en dash', 'pass–word', 'long_dash'],
    ['an em dash', 'pass—word', 'long_dash'],
    ['an accented letter', 'pässword', 'non_ascii'],
    ['a line break', 'password\n', 'non_ascii'],
  ])('validates %s', (_, password, expectedError) => {
    expect(validateWifiPassword(password)).toBe(expectedError);
  });
});

describe('buildWifiQrPayload', () => {
  it('escapes the reserved characters', () => {
    const payload = buildWifiQrPayload({ ssid: 'Cafe;Guest', password: 'ab:cd\\ef,123' });

    expect(payload).toBe(String.raw`WIFI:T:WPA;S:Cafe\;Guest;P:ab\:cd\\ef\,123;;`);
  });

  it('does not quote hexadecimal values', () => {
    expect(buildWifiQrPayload({ ssid: 'CAFE', password: '12345678' })).toBe(
      'WIFI:T:WPA;S:CAFE;P:12345678;;',
    );
  });

  it('encodes any values so that a parser recovers them', () => {
    const payloadPattern = /^WIFI:T:WPA;S:((?:\\.|[^\\;,:"])*);P:((?:\\.|[^\\;,:"])*);;$/;
    const roundTrip = fc.property(fc.string(), fc.string(), (ssid, password) => {
      const [, ...fields] = payloadPattern.exec(buildWifiQrPayload({ ssid, password }));

      expect(fields.map((field) => field.replace(/\\(.)/g, '$1'))).toEqual([ssid, password]);
    });

    fc.assert(roundTrip, { seed: 1 });
  });
});

describe('generateWifiPassword', () => {
  /** Returns `bytes` in order, and then again from the start. */
  function createByteSource(bytes) {
    let index = 0;
    return (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => bytes[index++ % bytes.length]);
  }

  it('returns 12 letters and digits without look-alikes', () => {
    const passwords = Array.from({ length: 200 }, () => generateWifiPassword(randomBytes));

    expect(passwords.filter((password) => !/^[a-hjkmnp-z2-9]{12}$/.test(password))).toEqual([]);
  });

  it('uses every character equally often when every byte value is equally frequent', () => {
    // An odd stride visits every byte value without a run of hexadecimal characters.
    const getBytes = createByteSource(Array.from({ length: 256 }, (_, index) => (index * 7) % 256));

    const characters = [
      ...Array.from({ length: 248 }, () => generateWifiPassword(getBytes)).join(''),
    ];

    const frequencies = [...new Set(characters)].map(
      (character) => characters.filter((candidate) => candidate === character).length,
    );
    expect(frequencies).toEqual(Array(31).fill(96));
  });

  it('discards a password that is all hexadecimal', () => {
    const getBytes = createByteSource([...Array(12).fill(0), ...Array(12).fill(6)]);

    expect(generateWifiPassword(getBytes)).toBe('gggggggggggg');
  });
});
