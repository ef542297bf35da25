import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system/spacing';

import { layoutStyles } from './layoutStyles';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
> & {
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
};

interface ListSheetProps<Item> extends ListProps<Item> {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays above the list. */
  header?: ReactNode;
  /** Stays below the list. */
  footer?: ReactNode;
}

/** A tall bottom sheet around a virtualised list. It is open while mounted. */
export function ListSheet<Item>({
  title,
  subtitle,
  onClose,
  header,
  footer,
  ...listProps
}: ListSheetProps<Item>) {
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.sm };
  return (
    <SheetFrame isTall onClose={onClose}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[layoutStyles.fill, Boolean(footer) && bottomPadding]}
      >
        <View style={styles.fixedArea}>
          <SheetHeader title={title} subtitle={subtitle} />
          {header}
        </View>
        <SheetList contentContainerStyle={footer ? undefined : bottomPadding} {...listProps} />
        {footer && <View style={styles.fixedArea}>{footer}</View>}
      </View>
    </SheetFrame>
  );
}

// `useBottomSheetScrollableCreator` must be called below the modal, hence a second component.
function SheetList<Item>({ scrollResetKey, ...listProps }: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      renderScrollComponent={useBottomSheetScrollableCreator()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fixedArea: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
