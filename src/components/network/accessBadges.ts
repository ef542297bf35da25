import Hourglass from 'lucide-react-native/icons/hourglass';

import { BLOCK_BADGES } from './networkIcons';

export const ACCESS_BADGES = {
  ...BLOCK_BADGES,
  bonus: { icon: Hourglass, color: 'info' },
} as const;
