import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { StartTestButton } from './StartTestButton';

export function FirstTestPrompt() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Gauge}
      satellites={[
        { icon: ArrowUp, color: 'info' },
        { icon: ArrowDown, color: 'accent' },
        { icon: Timer, color: 'schedule' },
      ]}
      title={t('speedTest.empty.title')}
      message={t('speedTest.empty.message')}
    >
      <StartTestButton label={t('speedTest.start')} />
    </EmptyState>
  );
}
