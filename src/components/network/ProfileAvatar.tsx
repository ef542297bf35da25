import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import type { Profile } from '@/api/gateway/generated/types';
import { createTint } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import { useNetwork } from '@/hooks/useNetwork';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';

const AVATAR_COLORS = ['info', 'warning', 'schedule', 'accent', 'danger'] as const;
const INITIAL_SIZE_RATIO = 0.4;

interface ProfileAvatarProps {
  profile: Pick<Profile, 'id' | 'name'>;
  size?: number;
}

/** Decorative. Colours follow the order of the list, so neighbouring profiles never share one. */
export function ProfileAvatar({ profile, size = 42 }: ProfileAvatarProps) {
  const colors = useColors();
  const profileIndex = useNetwork(({ profiles }) => {
    const savedIndex = profiles.findIndex(({ id }) => id === profile.id);
    return savedIndex === -1 ? profiles.length : savedIndex;
  });
  const color = AVATAR_COLORS[profileIndex % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
  const backgroundColor = createTint(colors[color]);
  const [initial] = [...profile.name.trim().toUpperCase()];

  return (
    <View
      aria-hidden
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: radius.round, backgroundColor },
      ]}
    >
      {initial === undefined ? (
        <Icon icon={UserRound} color={color} size={size / 2} />
      ) : (
        <AppText
          variant="heading"
          color={color}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {initial}
        </AppText>
      )}
    </View>
  );
}
