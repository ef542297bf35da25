import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';

import { PauseAction } from './PauseAction';
import { PriorityAction } from './PriorityAction';
import { ProfileAction } from './ProfileAction';
import { RenameAction } from './RenameAction';

/** The window width that one row of four tiles needs at a font scale of 1. */
const SINGLE_ROW_MIN_WIDTH = 320;

export function ActionBar({ mac }: { mac: string }) {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH * fontScale;
  const pairStyle = [styles.row, isSingleRow && layoutStyles.fill];
  return (
    <View style={isSingleRow ? styles.row : layoutStyles.compactStack}>
      <View style={pairStyle}>
        <PauseAction mac={mac} />
        <PriorityAction mac={mac} />
      </View>
      <View style={pairStyle}>
        <ProfileAction mac={mac} />
        <RenameAction mac={mac} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
