import { t } from 'i18next';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import type { DeviceEvent } from '@/api/gateway/generated/types';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';
import { selectNode } from '@/store/network/selectors';
import type { NetworkSnapshot } from '@/store/network/snapshot';

const EVENT_ICONS = { connected: LogIn, disconnected: LogOut, roamed: Repeat };

export function ActivityRow({ event }: { event: DeviceEvent }) {
  const { formatDayAndTime } = useFormatters();
  const description = useNetwork((state) => describeEvent(state, event));
  return (
    <View accessible>
      <ListRow
        {...description}
        icon={EVENT_ICONS[event.kind]}
        badge={
          <AppText variant="secondary" color="textSecondary" isTabular>
            {formatDayAndTime(event.at)}
          </AppText>
        }
      />
    </View>
  );
}

/** Either node may have been removed since the event, and then has no name. */
function describeEvent(snapshot: NetworkSnapshot, event: DeviceEvent) {
  const { kind, band } = event;
  const name = selectNode(snapshot, event.nodeId)?.name;
  const bandLabel = band && t('format.band', { band });
  if (kind !== 'roamed') {
    return { title: t(`deviceDetail.activity.${kind}`), subtitle: joinDetails(name, bandLabel) };
  }

  const previousName = selectNode(snapshot, event.previousNodeId)?.name;
  return {
    title: name
      ? t('deviceDetail.activity.roamed', { name })
      : t('deviceDetail.activity.roamedToRemovedNode'),
    subtitle: previousName && t('deviceDetail.activity.from', { name: previousName }),
  };
}
