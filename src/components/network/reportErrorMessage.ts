import { t } from 'i18next';

import { hasErrorKind } from '@/api/ApiError';

export function getReportErrorMessage(error: unknown): string {
  return hasErrorKind(error, 'limit_exceeded')
    ? t('usage.report.limitExceeded')
    : t('usage.report.readFailed');
}
