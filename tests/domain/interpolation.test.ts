import { t } from 'i18next';

import '@/i18n/setup';

it.each(['{{x}}', '{{value}}', '$t(common.back)', '$& $$', "<Tom & Jo's>"])(
  'interpolates the user text %p verbatim',
  (label) => {
    expect(t('common.copyValue', { label, value: 'text' })).toBe(`Copy ${label}, text`);
  },
);
