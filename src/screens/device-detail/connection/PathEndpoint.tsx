import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { LINK_GRAPHIC_COLORS } from '@/components/network/linkColors';
import { IconRing } from '@/components/ui/IconRing';
import { Touchable } from '@/components/ui/Touchable';

import { RING_SIZE, type PathSegment } from './pathSegments';

interface PathEndpointProps extends Pick<ViewProps, 'style'> {
  segment: PathSegment;
  isLive: boolean;
  /** The caption. */
  children: ReactNode;
}

/** The ring of the device or of a node. A node opens its detail screen. */
export function PathEndpoint({ segment, isLive, style, children }: PathEndpointProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nodeId, name, icon, link } = segment;
  const ringColor = LINK_GRAPHIC_COLORS[isLive ? (link?.quality ?? 'good') : 'unknown'];
  const content = (
    <>
      <IconRing icon={icon} size={RING_SIZE} ringColor={ringColor} hasHalo={isLive} />
      {children}
    </>
  );
  if (nodeId === null) return <View style={style}>{content}</View>;

  return (
    <Touchable
      aria-label={t('deviceDetail.connection.openNode', { name })}
      onPress={() => navigation.navigate('NodeDetail', { nodeId })}
      style={style}
    >
      {content}
    </Touchable>
  );
}
