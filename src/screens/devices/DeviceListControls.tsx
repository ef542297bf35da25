import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/design-system/spacing';
import type { DeviceFilter } from '@/domain/deviceList';
import { useFormatters } from '@/hooks/useFormatters';

import type { DeviceListResult } from './useDeviceList';

const FILTERS: DeviceFilter[] = ['all', 'online', 'offline'];

export interface DeviceListControlsProps {
  list: DeviceListResult;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: DeviceFilter) => void;
}

export function DeviceListControls({
  list: { options, counts },
  onQueryChange,
  onFilterChange,
}: DeviceListControlsProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  if (counts.all === 0 && options.query === '') return <ConnectionNotice />;

  return (
    <View style={styles.controls}>
      <ConnectionNotice />
      <SearchField
        placeholder={t('network.picker.search')}
        shortPlaceholder={t('devices.searchShort')}
        value={options.query}
        onChangeText={onQueryChange}
      />
      <SegmentedControl
        label={t('devices.filter.label')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`devices.filter.${value}`, { total: formatCount(counts[value]) }),
        }))}
        value={options.filter}
        onChange={onFilterChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.xs },
});
