import { View, type ViewProps } from 'react-native';

import { LINK_GRAPHIC_COLORS } from '@/components/network/linkColors';
import { useColors } from '@/design-system/useColors';
import type { LinkQuality } from '@/domain/signal';

const CACHED_OPACITY = 0.45;

interface LinkLineProps extends Pick<ViewProps, 'style'> {
  quality: LinkQuality;
  isLive: boolean;
}

export function LinkLine({ quality, isLive, style }: LinkLineProps) {
  const backgroundColor = useColors()[LINK_GRAPHIC_COLORS[quality]];
  return <View style={[style, { backgroundColor, opacity: isLive ? 1 : CACHED_OPACITY }]} />;
}
