import { normalizeAdminCode, validateAdminCode } from '@/domain/adminCode';
import { parseGatewayLabel } from '@/domain/gatewayLabel';
import { isSupportedModel } from '@/domain/supportedModels';

const LABEL = 'trellis://gateway?serial=S1&model=TG-700&code=7kq4-m2xd';

describe('admin code', () => {
  it.each(['7kq4m2xd', ' 7KQ4 M2XD ', '7KQ4-M2XD', '7KQ4\u2013M2XD'])('normalises %p', (input) => {
    expect(normalizeAdminCode(input)).toBe('7KQ4M2XD');
  });

  it.each([
    ['7KQ4-M2XD', null],
    ['7KQ4-M2X', 'wrong_length'],
    ['7KQ4-M2XD9', 'wrong_length'],
    ['7KQ4-M2X!', 'invalid_character'],
  ])('validates %p as %p', (input, expectedError) => {
    expect(validateAdminCode(input)).toBe(expectedError);
  });
});

describe('label', () => {
  it('parses every field', () => {
    expect(parseGatewayLabel(`${LABEL}&host=192.168.1.1%3A80`)).toEqual({
      serial: 'S1',
      model: 'TG-700',
      adminCode: '7KQ4M2XD',
      lanHost: '192.168.1.1:80',
    });
  });

  it('drops a host outside the local network', () => {
    expect(parseGatewayLabel(`${LABEL}&host=example.com`).lanHost).toBeNull();
  });

  it.each([
    '',
    'https://example.com/?serial=S1&model=TG-700&code=7KQ4M2XD',
    'trellis://gateway?serial=S1',
  ])('rejects %p', (payload) => {
    expect(parseGatewayLabel(payload)).toBeNull();
  });
});

describe('model', () => {
  it.each([
    ['gateway', 'TG-600', true],
    ['gateway', ' tg-700 ', true],
    ['extender', 'TX-700', true],
    ['gateway', 'TX-700', false],
    ['gateway', 'HG-200', false],
  ])('as %s, %p is supported: %p', (role, model, isExpected) => {
    expect(isSupportedModel(role, model)).toBe(isExpected);
  });
});
