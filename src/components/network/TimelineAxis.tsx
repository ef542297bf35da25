import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../ui/AppText';

/** At a larger scale, "12 AM" and "6 AM" overlap in the week view. */
const MAX_LABEL_SCALE = 1.2;

const LABELS = [
  { hour: 0, position: 'first' },
  { hour: 6, position: 'middle' },
  { hour: 12, position: 'middle' },
  { hour: 18, position: 'middle' },
  { hour: 24, position: 'last' },
] as const;

/** The hours beneath a `TimelineTrack`. */
export function TimelineAxis() {
  const { formatHour } = useFormatters();
  return (
    <View aria-hidden style={styles.axis}>
      {LABELS.map(({ hour, position }) => (
        <AppText
          key={hour}
          variant="axis"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles[position]}
        >
          {formatHour(hour)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'center' },
  first: { position: 'absolute', left: 0 },
  middle: { width: '25%', textAlign: 'center' },
  last: { position: 'absolute', right: 0 },
});
