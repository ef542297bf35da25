import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

import { layoutStyles } from './layoutStyles';
import { ToastHost } from './ToastHost';

/** Hosts sheets and toasts above `children`, which an open sheet hides from screen readers. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const hasOpenSheet = useStore(useRuntime().overlay, (state) => state.openSheetCount > 0);
  return (
    <>
      <BottomSheetModalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
      <ToastHost />
    </>
  );
}
