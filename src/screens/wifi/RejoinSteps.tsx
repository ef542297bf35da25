import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Move from 'lucide-react-native/icons/move';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

const REJOIN_STEPS = [
  { name: 'copy', icon: Copy },
  { name: Platform.OS === 'android' ? 'openQuickSettings' : 'openSettings', icon: Settings },
  { name: 'join', icon: Wifi },
] as const;

const TROUBLESHOOTING_STEPS = [
  { name: 'forget', icon: KeyRound },
  { name: 'moveCloser', icon: Move },
  { name: 'oldNetwork', icon: RotateCcw },
] as const;

interface RejoinStepsProps {
  ssid: string;
  hasTimedOut: boolean;
}

export function RejoinSteps({ ssid, hasTimedOut }: RejoinStepsProps) {
  const { t } = useTranslation();
  const steps = hasTimedOut ? TROUBLESHOOTING_STEPS : REJOIN_STEPS;
  return (
    <ListCard>
      {steps.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor="info"
          title={t(`wifi.rejoin.steps.${name}.title`, { ssid })}
          subtitle={t(`wifi.rejoin.steps.${name}.subtitle`, { ssid })}
        />
      ))}
    </ListCard>
  );
}
