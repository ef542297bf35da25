import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { useBottomInset } from './useBottomInset';

/** Margins, keyboard behaviour and pull to refresh for a screen's scroll view or FlashList. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingBottom: bottomInset + spacing.xl,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  } satisfies ScrollViewProps;
}
