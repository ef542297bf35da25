import { t } from 'i18next';

// Node implements this API and Hermes does not. Jest gives each test file its own `Intl`.
beforeAll(() => {
  delete Intl.PluralRules;
  jest.requireActual('@/i18n/setup');
});

it.each([
  [0, '0 hours'],
  [1, '1 hour'],
  [2, '2 hours'],
])('selects the plural form for %i without Intl.PluralRules', (count, expected) => {
  expect(t('format.hourCount', { count }).replace(/\s/g, ' ')).toBe(expected);
});
