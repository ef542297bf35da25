import { compareNames, normalizeName, validateName } from '@/domain/name';

it('trims a name and joins its lines', () => {
  expect(normalizeName('  Hall\nTV ')).toBe('Hall TV');
});

it.each([
  ['   ', 'empty'],
  ['a', null],
  [` ${'a'.repeat(32)} `, null],
  ['a'.repeat(33), 'too_long'],
  ['🏠'.repeat(32), null],
  ['🏠'.repeat(33), 'too_long'],
])('validates %p as %p', (name, expectedError) => {
  expect(validateName(name)).toBe(expectedError);
});

it('orders names regardless of case, and numbers by value', () => {
  expect(['Lamp 10', 'iPad', 'Lamp 2', 'Heating'].sort(compareNames)).toEqual([
    'Heating',
    'iPad',
    'Lamp 2',
    'Lamp 10',
  ]);
});
