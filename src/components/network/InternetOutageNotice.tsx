import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

export function InternetOutageNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon={Unplug}
      color="danger"
      title={t('network.outage.title')}
      message={t('network.outage.message')}
    />
  );
}
