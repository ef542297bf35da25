import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/design-system/spacing';
import { useIsTallLayout } from '@/hooks/useIsTallLayout';

interface IllustratedHeadingProps {
  illustration: ReactNode;
  title: string;
  message?: string;
}

export function IllustratedHeading({ illustration, title, message }: IllustratedHeadingProps) {
  const isTall = useIsTallLayout();
  return (
    <>
      {isTall && illustration}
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
