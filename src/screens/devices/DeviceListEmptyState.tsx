import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNetwork } from '@/hooks/useNetwork';

import type { DeviceListControlsProps } from './DeviceListControls';

const SATELLITES = (['phone', 'laptop', 'tv', 'speaker', 'console'] as const).map((category) => ({
  icon: DEVICE_ICONS[category],
}));

/** Says why the list is empty: the search, the filter, or a network without devices. */
export function DeviceListEmptyState({
  list,
  onQueryChange,
  onFilterChange,
}: DeviceListControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ssid = useNetwork((state) => state.info?.ssid ?? '');
  const { query, filter } = list.options;
  const filteredOutCount = list.counts.all;

  function showMoreDevices() {
    onFilterChange('all');
    if (filteredOutCount === 0) onQueryChange('');
  }

  if (query.trim() !== '') {
    const hasMatches = filteredOutCount > 0;
    return (
      <EmptyState
        icon={SearchX}
        color="textSecondary"
        title={t('network.picker.noResults')}
        message={
          hasMatches
            ? t('devices.empty.otherMatches', { count: filteredOutCount })
            : t('network.picker.noResultsMessage')
        }
      >
        <Button
          variant="secondary"
          label={t(hasMatches ? 'devices.empty.showMatches' : 'devices.empty.showAll')}
          onPress={showMoreDevices}
        />
      </EmptyState>
    );
  }
  if (filter !== 'all' && filteredOutCount > 0) {
    return (
      <EmptyState
        icon={Wifi}
        title={t(`devices.empty.${filter}.title`)}
        message={t(`devices.empty.${filter}.message`)}
      >
        <Button variant="secondary" label={t('devices.empty.showAll')} onPress={showMoreDevices} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Wifi}
      satellites={SATELLITES}
      title={t('devices.empty.all.title')}
      message={t('devices.empty.all.message', { ssid })}
    >
      <Button
        label={t('devices.empty.showWifi')}
        onPress={() => navigation.navigate('WifiSettings')}
      />
    </EmptyState>
  );
}
