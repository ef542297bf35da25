import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  icon: LucideIcon;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      leading={<IconTile icon={icon} color={isDestructive ? 'danger' : 'warning'} />}
      onClose={onClose}
    >
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <View style={layoutStyles.compactStack}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={confirmAction}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
