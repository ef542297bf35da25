import fc from 'fast-check';

import { buildWifiQrPayload, validateSsid, validateWifiPassword } from '@/domain/wifi';

describe('validateSsid', () => {
  it.each([
    ['one byte', 'a', null],
    ['32 bytes', 'a'.repeat(32), null],
    ['eight emoji', '🏠'.repeat(8), null],
    ['a curly apostrophe', 'Maya’s Wi-Fi', null],
    ['no text', '', 'empty'],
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
