import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { createNameSorter, getDeviceDescription, getDisplayName } from '@/domain/device';
import { searchDevices } from '@/domain/deviceSearch';
import { useNetwork } from '@/hooks/useNetwork';
import { selectDevices } from '@/store/network/selectors';

import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SearchField } from '../ui/SearchField';
import { DEVICE_ICONS } from './networkIcons';

interface DevicePickerSheetProps {
  title: string;
  subtitle?: string;
  isListed?: (device: ClientDevice) => boolean;
  /** The second line of a row. By default, the make and model or the MAC address. */
  getSubtitle?: (device: ClientDevice) => string | null;
  /** Shows the rows as checkboxes. */
  selectedMacs?: string[];
  onSelect: (mac: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function DevicePickerSheet({
  isListed,
  getSubtitle = getDeviceDescription,
  selectedMacs,
  onSelect,
  ...sheetProps
}: DevicePickerSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [sortByName] = useState(createNameSorter);
  const options = useNetwork((state) => {
    const listedDevices = sortByName(selectDevices(state)).filter(
      (device) => isListed?.(device) ?? true,
    );
    return searchDevices(listedDevices, state.profiles, query).map((device) => ({
      mac: device.mac,
      icon: DEVICE_ICONS[device.category],
      title: getDisplayName(device),
      subtitle: getSubtitle(device) ?? undefined,
    }));
  });
  const emptyState =
    query.trim() === '' ? (
      <EmptyState icon={MonitorSmartphone} title={t('network.picker.empty')} />
    ) : (
      <EmptyState
        icon={SearchX}
        color="textSecondary"
        title={t('network.picker.noResults')}
        message={t('network.picker.noResultsMessage')}
      />
    );

  return (
    <ListSheet
      {...sheetProps}
      header={
        <SearchField
          placeholder={t('network.picker.search')}
          shortPlaceholder={t('devices.searchShort')}
          value={query}
          onChangeText={setQuery}
        />
      }
      data={options}
      scrollResetKey={query}
      keyExtractor={(option) => option.mac}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { mac, ...rowProps } }) =>
        selectedMacs ? (
          <ChoiceRow
            {...rowProps}
            accessibilityRole="checkbox"
            isSelected={selectedMacs.includes(mac)}
            onPress={() => onSelect(mac)}
          />
        ) : (
          <ListRow {...rowProps} trailing={null} onPress={() => onSelect(mac)} />
        )
      }
    />
  );
}
