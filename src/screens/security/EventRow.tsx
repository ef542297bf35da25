import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SecurityEvent } from '@/api/gateway/generated/types';
import { useReportedDevice } from '@/components/network/useReportedDevice';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';

import { EVENT_BADGES } from './eventBadges';

interface EventRowProps {
  event: SecurityEvent;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (event: SecurityEvent) => void;
}

export function EventRow({ event, onOpen, ...cardProps }: EventRowProps) {
  const { t } = useTranslation();
  const device = useReportedDevice(event.mac);
  const time = useFormatters().formatTime(event.at);
  const kindTitle = t(`security.event.${event.kind}.title`);
  return (
    <ListCardItem {...cardProps}>
      <Touchable
        aria-label={[event.target, kindTitle, device.name, time].join(', ')}
        onPress={() => onOpen(event)}
        style={[layoutStyles.row, styles.row]}
      >
        <IconTile {...EVENT_BADGES[event.kind]} />
        <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
          <View style={styles.titles}>
            <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
              {event.target}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {joinDetails(kindTitle, device.name)}
            </AppText>
          </View>
          <AppText variant="secondary" color="textSecondary" isTabular>
            {time}
          </AppText>
        </View>
      </Touchable>
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // The time moves below the titles once it needs more than the remaining width.
  titles: { flexGrow: 1, width: '72%' },
});
