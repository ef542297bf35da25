import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';
import { MAX_FONT_SCALE, typography } from '@/design-system/typography';
import { LIST_LIMITS } from '@/domain/limits';

import { FreeSlot } from './FreeSlot';
import { PriorityCard } from './PriorityCard';

const SLOT_INDICES = Array.from({ length: LIST_LIMITS.priorityDevices }, (_, index) => index);
const SLOT_GAP = spacing.sm;
/** A name of two lines above one line of details. */
const CARD_TEXT_HEIGHT = 2 * typography.rowTitle.lineHeight + typography.secondary.lineHeight;

interface PrioritySlotsProps {
  macs: string[];
  isDisabled: boolean;
  onAdd: () => void;
}

/** A fixed column of ranks, and beside it the cards that are dragged between them. */
export function PrioritySlots({ macs, isDisabled, onAdd }: PrioritySlotsProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = CARD_TEXT_HEIGHT * fontScale + 2 * spacing.sm;
  const displayedOrder = useSharedValue(macs);
  useEffect(() => displayedOrder.set(macs), [displayedOrder, macs]);

  return (
    <View style={styles.columns}>
      <View aria-hidden style={styles.ranks}>
        {SLOT_INDICES.map((index) => (
          <View key={index} style={[layoutStyles.centered, { height }]}>
            <AppText variant="heading" color={index < macs.length ? 'warning' : 'textSecondary'}>
              {index + 1}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.slots}>
        {macs.map((mac, index) => (
          <PriorityCard
            key={mac}
            mac={mac}
            index={index}
            cardCount={macs.length}
            displayedOrder={displayedOrder}
            height={height}
            slotStride={height + SLOT_GAP}
            isDisabled={isDisabled}
          />
        ))}
        {SLOT_INDICES.slice(macs.length).map((index) => (
          <FreeSlot
            key={index}
            rank={index + 1}
            height={height}
            isDisabled={isDisabled}
            onPress={onAdd}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  ranks: { gap: SLOT_GAP, paddingLeft: spacing.xs },
  // The cards are positioned absolutely from the top, and the free slots fill up from the bottom.
  slots: { flex: 1, justifyContent: 'flex-end', gap: SLOT_GAP },
});
