import { StyleSheet } from 'react-native';

import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface OptionButtonProps {
  label: string;
  /** The result of choosing it, such as "until 20:42". */
  detail?: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** One of a sheet's choices that act at once. */
export function OptionButton({ label, detail, ...touchableProps }: OptionButtonProps) {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <Touchable
      style={[layoutStyles.wrappingRow, styles.option, { backgroundColor }]}
      {...touchableProps}
    >
      <AppText variant="rowTitle">{label}</AppText>
      {detail !== undefined && <AppText color="textSecondary">{detail}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { padding: spacing.lg, borderRadius: radius.button },
});
