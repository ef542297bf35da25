import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';

const DATABASE_URL = 'mysql://user:password@127.0.0.1:3306/trellis';

it('has safe defaults for unset and blank variables', () => {
  expect(parseConfig({ DATABASE_URL, HOST: '', PORT: ' ' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 4000,
    ALLOWED_REDIRECT_URIS: ['trellis://auth'],
    ALLOWED_ORIGINS: [],
    TRUST_PROXY: 0,
    SIGN_UP_LIMIT_PER_HOUR: 10,
    LOG_LEVEL: 'info',
  });
});

it.each([
  [
    'ALLOWED_ORIGINS',
    'https://A.example/ , http://localhost:8081,',
    ['https://a.example', 'http://localhost:8081'],
  ],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 192.0.2.0/24', ['loopback', '192.0.2.0/24']],
])('parses %s=%s', (name, value, expectedValue) => {
  expect(parseConfig({ DATABASE_URL, [name]: value })).toHaveProperty(name, expectedValue);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'not a URL'],
  ['DATABASE_URL', 'mysql://root@127.0.0.1:3306'],
  ['DATABASE_URL', 'postgres://root@127.0.0.1/trellis'],
  ['PORT', '70000'],
  ['ALLOWED_REDIRECT_URIS', 'auth'],
  ['ALLOWED_ORIGINS', '*'],
  ['TRUST_PROXY', 'true'],
  ['SIGN_UP_LIMIT_PER_HOUR', '0'],
  ['LOG_LEVEL', 'verbose'],
])('rejects %s=%s and names the variable', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});
