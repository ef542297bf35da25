import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/design-system/colors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';

interface ProfileNoteProps {
  icon: LucideIcon;
  color: ColorName;
  message: string;
}

/** A line that qualifies a profile's status. */
export function ProfileNote({ icon, color, message }: ProfileNoteProps) {
  return (
    <View style={layoutStyles.compactRow}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="secondary" color="textSecondary" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}
