import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/design-system/spacing';
import { INACTIVE_AFTER_DAYS, type DeviceGroup } from '@/domain/deviceList';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { joinDetails } from '@/i18n/formatters';
import { selectIsLive } from '@/store/network/selectors';

export function GroupHeader({ group, deviceCount }: { group: DeviceGroup; deviceCount: number }) {
  const { t } = useTranslation();
  const sort = useStore(useRuntime().preferences, (preferences) => preferences.deviceSort);
  const isLive = useNetwork(selectIsLive);

  function getTitle(): string {
    if ('name' in group) return group.name;
    if (group.key === 'online' && !isLive) return t('devices.group.lastOnline');
    return t(`devices.group.${group.key}`, { days: INACTIVE_AFTER_DAYS });
  }

  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <View style={layoutStyles.shrink}>
        <SectionHeader title={getTitle()} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {joinDetails(
          sort !== 'name' && t(`devices.sort.${sort}.detail`),
          t('format.deviceCount', { count: deviceCount }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.xs },
});
