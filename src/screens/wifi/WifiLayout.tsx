import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';

/** The frame that every step of Wi-Fi Settings shares. */
export function WifiLayout(props: Omit<ComponentProps<typeof ScrollScreen>, 'header'>) {
  const { t } = useTranslation();
  return <ScrollScreen header={<StackHeader title={t('wifi.title')} />} {...props} />;
}
