import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
  accessibilityRole?: 'radio' | 'checkbox';
}

export function ChoiceRow({ isSelected, accessibilityRole = 'radio', ...props }: ChoiceRowProps) {
  const colors = useColors();
  const markStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textSecondary };
  return (
    <ListRow
      accessibilityRole={accessibilityRole}
      aria-checked={isSelected}
      trailing={
        <View style={[layoutStyles.centered, styles.mark, styles[accessibilityRole], markStyle]}>
          {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 1.5 },
  radio: { borderRadius: radius.round },
  checkbox: { borderRadius: 8 },
});
