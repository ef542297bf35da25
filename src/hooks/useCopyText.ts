import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/store/overlay';

import { useRuntime } from './useRuntime';

/** Returns a function that copies `text` and confirms it by `label`, never by the text itself. */
export function useCopyText() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return async (label: string, text: string) => {
    await runtime.services.system.copyText(text);
    runtime.services.haptics.playSelection();
    showSuccessToast(runtime, t('common.copied', { label }));
  };
}
