import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system/spacing';

import { layoutStyles } from './layoutStyles';
import { SheetFrame } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

interface SheetProps extends SheetHeaderProps {
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Render it conditionally: it is open while mounted. */
export function Sheet({ onClose, children, ...headerProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  const padding = { paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg };
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={headerProps.title}
          onAccessibilityEscape={onClose}
          style={[layoutStyles.stack, padding]}
        >
          <SheetHeader {...headerProps} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
