import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { CLIENT_TOP, type MapRow } from '@/domain/map/mapLayout';

import { ClientCell } from './ClientCell';
import { ExpansionCell } from './ExpansionCell';
import { LinkDot } from './LinkDot';
import { isLinkKnown } from './linkPaths';
import { NodeButton } from './NodeButton';
import { RowLinks } from './RowLinks';

interface MapRowViewProps {
  row: MapRow;
  width: number;
  isLive: boolean;
  dotProgress: SharedValue<number>;
  onToggleExpansion: (nodeId: string) => void;
}

function MapRowContent({ row, width, isLive, dotProgress, onToggleExpansion }: MapRowViewProps) {
  const activeLinks = row.links.filter((link) => isLive && isLinkKnown(link.linkQuality));
  return (
    <View style={[styles.row, { height: row.height }]}>
      <RowLinks row={row} width={width} isLive={isLive} />
      {activeLinks.map((link) => (
        <LinkDot key={link.nodeId} link={link} rowTop={row.top} progress={dotProgress} />
      ))}
      {row.kind === 'node' ? (
        <NodeButton row={row} isLive={isLive} />
      ) : (
        <View style={[styles.cells, { marginLeft: row.cellsLeft }]}>
          {row.cells.map((cell, index) => (
            <View key={index} style={{ width: row.cellWidth }}>
              {cell.kind === 'client' ? (
                <ClientCell mac={cell.mac} linkQuality={cell.linkQuality} isLive={isLive} />
              ) : (
                <ExpansionCell
                  hiddenCount={cell.hiddenCount}
                  onPress={() => onToggleExpansion(row.nodeId)}
                />
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

// A new layout creates every row anew, so rows are compared by value.
export const MapRowView = memo(
  MapRowContent,
  ({ row: previousRow, ...previousProps }, { row, ...props }) =>
    shallow(previousProps, props) && isEqual(previousRow, row),
);

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  cells: { flexDirection: 'row', marginTop: CLIENT_TOP },
});
