import { useNavigation } from '@react-navigation/native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LINK_GRAPHIC_COLORS } from '@/components/network/linkColors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusDot } from '@/components/ui/StatusDot';
import { spacing } from '@/design-system/spacing';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive, selectOnlineDeviceCount } from '@/store/network/selectors';

const LEGEND_QUALITIES = ['good', 'fair', 'poor', 'wired'] as const;

export function MapFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = useNetwork(selectIsLive);
  const ssid = useNetwork((state) => state.info?.ssid ?? '');
  const hasClients = useNetwork((state) => selectOnlineDeviceCount(state) > 0);
  return (
    <View style={styles.footer}>
      {!hasClients && (
        <EmptyState
          icon={MonitorSmartphone}
          title={t('map.empty.title')}
          message={t('map.empty.message', { ssid })}
        />
      )}
      <View accessible role="group" aria-label={t('map.legend')} style={styles.legend}>
        {LEGEND_QUALITIES.map((quality) => (
          <View key={quality} style={layoutStyles.compactRow}>
            <StatusDot color={LINK_GRAPHIC_COLORS[quality]} />
            <AppText variant="axis" color="textSecondary">
              {t(`network.quality.${quality}`)}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('map.addExtender')}
        isDisabled={!isLive}
        onPress={() => navigation.navigate('AddExtender')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingTop: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
