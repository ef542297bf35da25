import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/design-system/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function StepTitle({ title, subtitle }: { title: string; subtitle: string }) {
  useAnnouncement(title);
  return (
    <View style={styles.titles}>
      <AppText accessibilityRole="header" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingHorizontal: spacing.xs },
});
