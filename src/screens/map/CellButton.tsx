import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { splitCaption } from '@/domain/map/caption';

interface CellButtonProps {
  caption: string;
  'aria-label': string;
  onPress: () => void;
  children: ReactNode;
}

/** A circle in a client row, with a caption of up to two lines. */
export function CellButton({ caption, children, ...touchableProps }: CellButtonProps) {
  return (
    <Touchable style={styles.cell} {...touchableProps}>
      {children}
      <View style={styles.caption}>
        {splitCaption(caption).map((line, index) => (
          <AppText key={index} variant="axis" color="textSecondary" numberOfLines={1} isCentered>
            {line}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 1 },
  caption: { alignSelf: 'stretch' },
});
