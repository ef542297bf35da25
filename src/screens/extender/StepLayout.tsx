import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { AppText } from '@/components/ui/AppText';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { durationMs } from '@/design-system/motion';
import { spacing } from '@/design-system/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { StepIllustration } from './StepIllustration';
import type { ExtenderWizard } from './useExtenderWizard';

export interface StepProps {
  wizard: ExtenderWizard;
  header: ReactNode;
}

interface StepLayoutProps extends StepProps {
  title: string;
  message: string;
  /** Replaces the step's own illustration. */
  illustration?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function StepLayout({
  wizard,
  title,
  message,
  illustration,
  children,
  ...screenProps
}: StepLayoutProps) {
  useAnnouncement(title);
  return (
    <ScrollScreen {...screenProps}>
      <Animated.View entering={FadeIn.duration(durationMs.standard)} style={styles.content}>
        {illustration ?? <StepIllustration name={wizard.step} />}
        <View style={styles.text}>
          <AppText accessibilityRole="header" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <ConnectionNotice />
        {children}
      </Animated.View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  text: { gap: spacing.xs, padding: spacing.xs },
});
