import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { togglePriority } from '@/store/actions/priorityActions';

import { useDevice } from '../useDevice';
import { ActionTile } from './ActionTile';

export function PriorityAction({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const rank = useDevice(mac, (device) => device.priorityRank);
  const hasPriority = typeof rank === 'number';
  return (
    <ActionTile
      accessibilityRole="switch"
      aria-checked={hasPriority}
      icon={Star}
      iconColor={hasPriority ? 'warningGraphic' : 'text'}
      isFilled={hasPriority}
      label={
        hasPriority
          ? t('deviceDetail.actions.priorityRank', { rank })
          : t('deviceDetail.actions.priority')
      }
      onPress={() => void togglePriority(runtime, mac)}
    />
  );
}
