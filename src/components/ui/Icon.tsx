import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ icon: Glyph, color = 'text', size = 20, isFilled }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
