import { minutesInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { createTint } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import type { TimelineSegment } from '@/domain/timeline';

const SEGMENT_COLORS = { schedule: 'schedule', pause: 'danger', bonus: 'info' } as const;
const TRACK_HEIGHT = 10;
const MARKER_WIDTH = 2;
const MARKER_HEIGHT = 18;
const ELAPSED_OVERLAY_OPACITY = 0.45;

interface TimelineTrackProps {
  segments: TimelineSegment[];
  /** Draws the marker for now. */
  nowMinute?: number;
  isElapsedTimeDimmed?: boolean;
}

const getDayPercentage = (minutes: number) => `${(minutes / minutesInDay) * 100}%` as const;

/** One day from midnight to midnight. Its parent provides the text for screen readers. */
export function TimelineTrack({ segments, nowMinute, isElapsedTimeDimmed }: TimelineTrackProps) {
  const colors = useColors();
  const nowOffset = getDayPercentage(nowMinute ?? 0);
  const overlayColor = createTint(colors.surfaceRaised, ELAPSED_OVERLAY_OPACITY);
  return (
    <View style={styles.frame}>
      <View style={[styles.bar, { width: '100%', backgroundColor: colors.surfaceRaised }]} />
      {segments.map(({ kind, startMinute, endMinute }) => (
        <View
          key={startMinute}
          style={[
            styles.bar,
            {
              left: getDayPercentage(startMinute),
              width: getDayPercentage(endMinute - startMinute),
              backgroundColor: colors[SEGMENT_COLORS[kind]],
            },
          ]}
        />
      ))}
      {isElapsedTimeDimmed && (
        <View
          style={[styles.bar, styles.overlay, { width: nowOffset, backgroundColor: overlayColor }]}
        />
      )}
      {nowMinute !== undefined && (
        <View style={[styles.marker, { left: nowOffset, backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MARKER_HEIGHT, justifyContent: 'center' },
  bar: { position: 'absolute', minWidth: 3, height: TRACK_HEIGHT, borderRadius: radius.round },
  overlay: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    // It ends at now, so that it does not cover a short pause or bonus.
    marginLeft: -MARKER_WIDTH,
    borderRadius: radius.round,
  },
});
