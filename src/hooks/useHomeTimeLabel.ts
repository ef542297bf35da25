import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { useNetwork } from './useNetwork';

/** Returns a function that appends "home time" to a schedule's time if the phone's offset differs. */
export function useHomeTimeLabel(): (time: string) => string {
  const { t } = useTranslation();
  const { isPhoneOnHomeTime } = useFormatters();
  const isLabelNeeded = useNetwork((state) => !isPhoneOnHomeTime(state.now));
  return (time) => (isLabelNeeded ? t('format.homeTime', { time }) : time);
}
