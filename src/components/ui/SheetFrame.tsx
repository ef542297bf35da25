import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationMs } from '@/design-system/motion';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useRuntime } from '@/hooks/useRuntime';

import { SheetContext } from './sheetContext';

const TALL_SNAP_POINTS = ['90%'];
const ANIMATION_CONFIG = { duration: durationMs.standard };

interface SheetFrameProps {
  onClose: () => void;
  /** Fills most of the screen instead of fitting its content. */
  isTall?: boolean;
  children: ReactNode;
}

/** The modal of `Sheet` and `ListSheet`. It opens when mounted and slides away when unmounted. */
export function SheetFrame({ onClose, isTall = false, children }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const { services, overlay } = useRuntime();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useIsMounted();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    overlay.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
    return () => {
      modal?.dismiss();
      overlay.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
    };
  }, [overlay]);

  // The latest subscriber receives the press, so a sheet below another must not subscribe again.
  const handleBackButton = useEffectEvent(onClose);
  useEffect(() => services.system.subscribeToBackButton(() => handleBackButton()), [services]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.xl}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The callback also fires after an unmount, when another sheet may be open already.
      onDismiss={() => isMounted() && onClose()}
    >
      <SheetContext value={{ isOpen: isMounted }}>{children}</SheetContext>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.round,
  },
});
