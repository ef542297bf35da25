import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { spacing } from '@/design-system/spacing';
import type { DeviceListItem } from '@/domain/deviceList';

import { DeviceRow } from './DeviceRow';
import { GroupHeader } from './GroupHeader';
import { InactiveGroupToggle } from './InactiveGroupToggle';

interface DeviceListItemViewProps {
  item: DeviceListItem;
  onInactiveExpandedChange: (isExpanded: boolean) => void;
}

export function DeviceListItemView({ item, onInactiveExpandedChange }: DeviceListItemViewProps) {
  switch (item.type) {
    case 'header':
      return <GroupHeader group={item.group} deviceCount={item.deviceCount} />;
    case 'inactiveToggle':
      return (
        <InactiveGroupToggle
          deviceCount={item.deviceCount}
          isExpanded={item.isExpanded}
          onChange={onInactiveExpandedChange}
        />
      );
    case 'device':
      return (
        <View style={[item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
          <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
            <DeviceRow mac={item.key} />
          </ListCardItem>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  // Offsets the top border, since FlashList estimates every row's height from the first.
  firstRow: { marginTop: -1 },
  lastRow: { paddingBottom: spacing.sm },
});
