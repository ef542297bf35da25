import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { InternetOutageNotice } from '@/components/network/InternetOutageNotice';
import { Section } from '@/components/ui/Section';
import { findWeakestHop, listConnectionHops } from '@/domain/connectionPath';
import { useFormatters } from '@/hooks/useFormatters';
import { selectIsLive } from '@/store/network/selectors';

import { useDevice } from '../useDevice';
import { ConnectionAdvice } from './ConnectionAdvice';
import { HorizontalPath } from './HorizontalPath';
import { listPathSegments } from './pathSegments';
import { VerticalPath } from './VerticalPath';

/** The window width that each segment of a horizontal path needs at a font scale of 1. */
const MIN_SEGMENT_WIDTH = 120;

export function ConnectionSection({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const connection = useDevice(mac, (device, state) => {
    const hops = listConnectionHops(device, state.nodes);
    if (hops.length === 0) return null;
    return {
      segments: listPathSegments(device, hops, formatters),
      weakestHop: findWeakestHop(hops),
      isLive: selectIsLive(state),
      isInternetDown: state.info?.isInternetOnline === false,
    };
  });
  if (!connection) return null;

  const { segments, weakestHop, isLive, isInternetDown } = connection;
  const isHorizontal = segments.length * MIN_SEGMENT_WIDTH * Math.max(1, fontScale) <= width;
  const Path = isHorizontal ? HorizontalPath : VerticalPath;
  return (
    <Section title={t(`deviceDetail.connection.${isLive ? 'title' : 'lastKnownTitle'}`)}>
      <Path segments={segments} isLive={isLive} />
      {isLive && isInternetDown && <InternetOutageNotice />}
      {isLive && weakestHop && <ConnectionAdvice hop={weakestHop} />}
    </Section>
  );
}
