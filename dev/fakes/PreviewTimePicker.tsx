import { useColorScheme } from 'react-native';

import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { typography } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import type { TimePickerProps } from '@/platform/Services';

export function PreviewTimePicker({ label, value, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.button,
        background: colors.surface,
        color: colors.text,
        colorScheme: useColorScheme(),
        font: `${typography.heading.fontSize}px ${typography.rowTitle.fontFamily}`,
      }}
    />
  );
}
