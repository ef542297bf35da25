import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { layoutStyles } from './layoutStyles';
import { Screen } from './Screen';
import { IsScrolledContext } from './scrollContext';
import { useBottomInset } from './useBottomInset';
import { useScrollProps } from './useScrollProps';

/** Keeps the error line below a focused field visible. */
const FIELD_CLEARANCE = 64;
const SCROLLED_MIN_OFFSET = 48;

interface ScrollScreenProps {
  header?: ReactNode;
  /** The screen's main buttons. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  const coveredHeight = footer ? Math.max(0, footerHeight - bottomInset) : 0;
  return (
    <Screen>
      <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={coveredHeight + FIELD_CLEARANCE}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_MIN_OFFSET)
        }
        style={layoutStyles.fill}
        contentContainerStyle={[
          contentContainerStyle,
          styles.content,
          Boolean(footer) && styles.contentAboveFooter,
        ]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.background, paddingBottom: bottomInset + spacing.lg },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
