import { t } from 'i18next';

import { MAX_NAME_LENGTH, validateName } from '@/domain/name';

export function getNameErrorMessage(name: string): string | null {
  const error = validateName(name);
  return error && t(`errors.name.${error}`, { maxLength: MAX_NAME_LENGTH });
}
