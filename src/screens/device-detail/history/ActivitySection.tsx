import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceEvent } from '@/api/gateway/generated/types';
import { ListCard } from '@/components/ui/ListCard';
import { ListSheet } from '@/components/ui/ListSheet';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { getDisplayName } from '@/domain/device';

import { useDevice } from '../useDevice';
import { ActivityRow } from './ActivityRow';
import { HistoryFallback } from './HistoryFallback';
import type { HistoryRead } from './useDeviceHistory';

const PREVIEW_EVENT_COUNT = 3;

export function ActivitySection({ mac, read }: { mac: string; read: HistoryRead<DeviceEvent[]> }) {
  const { t } = useTranslation();
  const deviceName = useDevice(mac, getDisplayName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('deviceDetail.activity.title');
  const hasMoreEvents = (read.data?.length ?? 0) > PREVIEW_EVENT_COUNT;
  const seeAllAction = {
    label: t('deviceDetail.activity.seeAll'),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <Section title={title} action={hasMoreEvents ? seeAllAction : undefined}>
      {read.data ? (
        <ActivityPreview events={read.data} />
      ) : (
        <HistoryFallback resource="activity" read={read} skeletonRowCount={PREVIEW_EVENT_COUNT} />
      )}
      {isSheetOpen && (
        <ListSheet
          title={title}
          subtitle={deviceName}
          data={read.data}
          keyExtractor={(event) => event.id}
          renderItem={({ item }) => <ActivityRow event={item} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

function ActivityPreview({ events }: { events: DeviceEvent[] }) {
  const { t } = useTranslation();
  if (events.length === 0) {
    return <Notice icon={Clock} color="textSecondary" message={t('deviceDetail.activity.empty')} />;
  }
  return (
    <ListCard>
      {events.slice(0, PREVIEW_EVENT_COUNT).map((event) => (
        <ActivityRow key={event.id} event={event} />
      ))}
    </ListCard>
  );
}
