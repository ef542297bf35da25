import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SecurityEvent } from '@/api/gateway/generated/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { listEventRows, type EventListRow } from '@/domain/securityEvents';

import { DayHeader } from './DayHeader';
import { DeviceFilter } from './DeviceFilter';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';

interface EventListProps {
  events: SecurityEvent[];
  onRefresh: () => Promise<unknown>;
  /** Scrolls with the list, above its filter. */
  children: ReactNode;
}

export function EventList({ events, onRefresh, children }: EventListProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlashListRef<EventListRow>>(null);
  useScrollToTop(listRef);
  const [filterMac, setFilterMac] = useState<string | null>(null);
  const [openEvent, setOpenEvent] = useState<SecurityEvent | null>(null);

  return (
    <>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={listEventRows(events, filterMac)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={layoutStyles.stack}>
            {children}
            <DeviceFilter events={events} selectedMac={filterMac} onChange={setFilterMac} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon={ShieldCheck} title={t('security.noResults.title')}>
            <Button
              variant="secondary"
              label={t('security.noResults.action')}
              onPress={() => setFilterMac(null)}
            />
          </EmptyState>
        }
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <DayHeader dayStartMs={item.dayStartMs} />
          ) : (
            <EventRow
              event={item.event}
              isFirst={item.isFirst}
              isLast={item.isLast}
              onOpen={setOpenEvent}
            />
          )
        }
      />
      {openEvent && <EventSheet event={openEvent} onClose={() => setOpenEvent(null)} />}
    </>
  );
}
