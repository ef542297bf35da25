import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  icon: LucideIcon;
  color?: ColorName;
  title?: string;
  message: string;
  actions?: TextButtonProps[];
  trailing?: ReactNode;
}

/** Advice or a warning in a card, with the actions that resolve it. */
export function Notice({ icon, color = 'info', title, message, actions, trailing }: NoticeProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} color={color} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="rowTitle">{title}</AppText>}
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginLeft: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
