import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/design-system/spacing';

/** On a shorter screen the illustration would push the credentials out of view. */
const ILLUSTRATION_MIN_SCREEN_HEIGHT = 740;

interface IllustratedHeadingProps {
  illustration: ReactNode;
  title: string;
  message?: string;
}

export function IllustratedHeading({ illustration, title, message }: IllustratedHeadingProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <>
      {height / fontScale >= ILLUSTRATION_MIN_SCREEN_HEIGHT && illustration}
      <View style={styles.titles}>
        <AppText accessibilityRole="header" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingBottom: spacing.xs },
});
