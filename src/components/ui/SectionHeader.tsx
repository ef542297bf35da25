import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <AppText
        accessibilityRole="header"
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <TextButton isSmall {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1, paddingLeft: spacing.xs },
});
