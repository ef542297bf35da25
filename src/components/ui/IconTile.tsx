import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createTint, type ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'text', size = 42 }: IconTileProps) {
  const colors = useColors();
  const backgroundColor = createTint(color === 'text' ? colors.textSecondary : colors[color]);
  return (
    <View
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}
