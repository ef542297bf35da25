import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/design-system/useColors';

import { layoutStyles } from './layoutStyles';

/** The background and top safe area. Put a FlashList in it, or use `ScrollScreen`. */
export function Screen({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[layoutStyles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <LinearGradient
        colors={[colors.backgroundGlow, colors.background]}
        locations={[0, 0.55]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.55, y: 1 }}
        style={styles.glow}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, aspectRatio: 1 },
});
