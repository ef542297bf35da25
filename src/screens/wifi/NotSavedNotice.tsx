import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function NotSavedNotice() {
  const { t } = useTranslation();
  const title = t('wifi.notSaved.title');
  useAnnouncement(title);
  return (
    <Notice icon={CircleAlert} color="danger" title={title} message={t('wifi.notSaved.message')} />
  );
}
