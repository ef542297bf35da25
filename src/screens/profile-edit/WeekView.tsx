import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schedule } from '@/api/gateway/generated/types';
import { TimelineAxis } from '@/components/network/TimelineAxis';
import { TimelineTrack } from '@/components/network/TimelineTrack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';
import { getWeekPosition } from '@/domain/homeTime';
import { listWeekdays } from '@/domain/schedule';
import { listScheduleSegments } from '@/domain/timeline';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { describeTimeline, formatWeekday } from '@/i18n/scheduleFormatters';
import { selectTimeZone } from '@/store/network/selectors';

import { useFirstWeekday } from './useFirstWeekday';

const DAY_LABEL_WIDTH = 34;

export function WeekView({ schedules }: { schedules: Schedule[] }) {
  const formatters = useFormatters();
  const weekdays = listWeekdays(useFirstWeekday());
  const weekPosition = useNetwork((state) => getWeekPosition(state.now, selectTimeZone(state)));
  const labelWidth =
    DAY_LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, LIMITED_FONT_SCALE);

  return (
    <Card style={styles.card}>
      {weekdays.map((weekday) => {
        const segments = listScheduleSegments(schedules, weekday);
        const isToday = weekday === weekPosition.weekday;
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={describeTimeline(formatWeekday(weekday, 'long'), segments, formatters)}
            style={styles.day}
          >
            <AppText
              variant="axis"
              color={isToday ? 'text' : 'textSecondary'}
              style={{ width: labelWidth }}
            >
              {formatWeekday(weekday, 'short')}
            </AppText>
            <View style={layoutStyles.fill}>
              <TimelineTrack
                segments={segments}
                nowMinute={isToday ? weekPosition.minuteOfDay : undefined}
              />
            </View>
          </View>
        );
      })}
      <View style={{ marginLeft: labelWidth, marginTop: spacing.xs }}>
        <TimelineAxis />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  day: { flexDirection: 'row', alignItems: 'center' },
});
