import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';

interface ProfileOptionProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ProfileOption({ avatar, isSelected, onPress, ...titles }: ProfileOptionProps) {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      {avatar}
      <View style={layoutStyles.fill}>
        <ListRow {...titles} trailing={isSelected && <Icon icon={Check} color="accent" />} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
});
