import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { DEVICE_ICONS, NODE_ICONS } from '@/components/network/networkIcons';
import { MIN_TOUCH_SIZE } from '@/design-system/spacing';
import type { ConnectionHop } from '@/domain/connectionPath';
import { getDisplayName } from '@/domain/device';
import type { LinkQuality } from '@/domain/signal';
import { joinDetails, type Formatters } from '@/i18n/formatters';

export const RING_SIZE = MIN_TOUCH_SIZE;
export const LINK_THICKNESS = 3;

export interface PathLink {
  quality: LinkQuality;
  /** "5 GHz" or "860 Mbps" */
  detail: string | null;
  accessibilityLabel: string;
}

/** The device or a node, with its link to the next segment. */
export interface PathSegment {
  /** Null for the device. */
  nodeId: string | null;
  name: string;
  icon: LucideIcon;
  /** Null for the gateway. */
  link: PathLink | null;
}

export interface PathProps {
  segments: PathSegment[];
  isLive: boolean;
}

export function listPathSegments(
  device: ClientDevice,
  hops: ConnectionHop[],
  formatters: Formatters,
): PathSegment[] {
  const endpoints = [
    { nodeId: null, name: getDisplayName(device), icon: DEVICE_ICONS[device.category] },
    ...hops.map(({ target: { id, name, role } }) => ({ nodeId: id, name, icon: NODE_ICONS[role] })),
  ];
  return endpoints.map((endpoint, index) => {
    const hop = hops[index];
    return { ...endpoint, link: hop ? describeLink(hop, endpoint.name, formatters) : null };
  });
}

function describeLink(hop: ConnectionHop, sourceName: string, formatters: Formatters): PathLink {
  const detail = formatLinkDetail(hop, formatters);
  const accessibilityLabel = t('deviceDetail.connection.hop', {
    source: sourceName,
    target: hop.target.name,
    description: joinDetails(t(`network.signal.${hop.quality}`), detail),
  });
  return { quality: hop.quality, detail, accessibilityLabel };
}

function formatLinkDetail({ band, uplinkMbps }: ConnectionHop, { formatCount }: Formatters) {
  if (band !== null) return t('format.band', { band });
  return uplinkMbps === null ? null : t('format.rate', { rate: formatCount(uplinkMbps) });
}
