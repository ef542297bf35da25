import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { createHalo } from '@/design-system/shadows';
import { useColors } from '@/design-system/useColors';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

interface IconRingProps {
  icon: LucideIcon;
  size: number;
  ringColor?: ColorName;
  iconColor?: ColorName;
  hasHalo?: boolean;
}

/** A circular node of the map, a connection path or an illustration. */
export function IconRing({ icon, size, ringColor = 'border', iconColor, hasHalo }: IconRingProps) {
  const colors = useColors();
  return (
    <View
      style={[
        layoutStyles.centered,
        {
          width: size,
          height: size,
          borderRadius: radius.round,
          borderWidth: hasHalo ? 2 : 1.5,
          borderColor: colors[ringColor],
          backgroundColor: colors.surface,
        },
        hasHalo && createHalo(colors[ringColor]),
      ]}
    >
      <Icon icon={icon} color={iconColor} size={Math.round(size * 0.48)} />
    </View>
  );
}
