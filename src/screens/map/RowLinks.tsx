import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { LINK_GRAPHIC_COLORS } from '@/components/network/linkColors';
import { useColors } from '@/design-system/useColors';
import { getCenterY, type MapRow } from '@/domain/map/mapLayout';
import type { LinkQuality } from '@/domain/signal';
import { useNetwork } from '@/hooks/useNetwork';

import {
  buildBackhaulPath,
  buildBusPath,
  buildClientLinkPath,
  buildSpineStartPath,
  isLinkKnown,
} from './linkPaths';

const CACHED_LINK_OPACITY = 0.45;

interface RowLinksProps {
  row: MapRow;
  width: number;
  isLive: boolean;
}

/** One SVG per row, because Android draws an SVG into a bitmap of its full size. */
export function RowLinks({ row, width, isLive }: RowLinksProps) {
  const colors = useColors();
  const isInternetOnline = useNetwork((state) => state.info?.isInternetOnline);
  const neutralStroke = { stroke: colors.textSecondary, strokeOpacity: 0.35, strokeWidth: 1.5 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={row.height} viewBox={`0 ${row.top} ${width} ${row.height}`}>
        <G fill="none" strokeLinecap="round" opacity={isLive ? 1 : CACHED_LINK_OPACITY}>
          {row.kind === 'clients' && <Path d={buildBusPath(row)} {...neutralStroke} />}
          {row.kind === 'clients' &&
            row.cells.map((cell, index) =>
              cell.kind === 'client' ? (
                <LinkLine
                  key={index}
                  path={buildClientLinkPath(row, index)}
                  linkQuality={cell.linkQuality}
                />
              ) : (
                <Path key={index} d={buildClientLinkPath(row, index)} {...neutralStroke} />
              ),
            )}
          {row.kind === 'node' && row.hasClientsBelow && (
            <Path d={buildSpineStartPath(row)} {...neutralStroke} />
          )}
          {row.kind === 'node' && row.depth === 0 && (
            <LinkLine
              isBackhaul
              path={`M${row.centerX} ${row.top} V${getCenterY(row)}`}
              linkQuality={isInternetOnline ? 'wired' : 'offline'}
            />
          )}
          {row.links.map((link) => (
            <LinkLine
              key={link.nodeId}
              isBackhaul
              path={buildBackhaulPath(link)}
              linkQuality={link.linkQuality}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

interface LinkLineProps {
  path: string;
  linkQuality: LinkQuality;
  isBackhaul?: boolean;
}

function LinkLine({ path, linkQuality, isBackhaul }: LinkLineProps) {
  const stroke = useColors()[LINK_GRAPHIC_COLORS[linkQuality]];
  const strokeWidth = isBackhaul ? 2.5 : 2;
  if (!isLinkKnown(linkQuality)) {
    return <Path d={path} stroke={stroke} strokeWidth={strokeWidth} strokeDasharray="1 5" />;
  }
  return (
    <>
      {isBackhaul && <Path d={path} stroke={stroke} strokeWidth={8} strokeOpacity={0.1} />}
      <Path d={path} stroke={stroke} strokeWidth={strokeWidth} />
    </>
  );
}
