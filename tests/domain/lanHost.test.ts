import { parseLanHost, validateLanHost } from '@/domain/lanHost';

it.each([
  ['192.168.1.1', '192.168.1.1:80'],
  [' 10.0.0.1:8080 ', '10.0.0.1:8080'],
  ['HTTP://172.16.0.1/', '172.16.0.1:80'],
  ['192,168,1,1', '192.168.1.1:80'],
  ['192. 168. 1. 1', '192.168.1.1:80'],
  ['010.000.000.001', '10.0.0.1:80'],
  ['169.254.3.4', '169.254.3.4:80'],
  ['127.0.0.1:4100', '127.0.0.1:4100'],
  ['Trellis.local.', 'trellis.local:80'],
])('parses %p as %p', (input, expectedHost) => {
  expect(parseLanHost(input)).toBe(expectedHost);
});

it.each(['203.0.113.7', '172.15.0.1', '172.32.0.1', 'example.com', '192.168.1.1.example.com'])(
  'rejects %p as not local',
  (input) => {
    expect(validateLanHost(input)).toBe('not_local');
  },
);

it.each([
  '192.168.1',
  '192.168.1.256',
  '192.168.1.1:0',
  '192.168.1.1:70000',
  '10.0.0.1@example.com',
])('rejects %p as malformed', (input) => {
  expect(validateLanHost(input)).toBe('malformed');
});

it('rejects blank input as empty', () => {
  expect(validateLanHost('  ')).toBe('empty');
});
