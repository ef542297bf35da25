import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { InternetOutageNotice } from '@/components/network/InternetOutageNotice';
import { RateLabel } from '@/components/network/RateLabel';
import { TrafficChart } from '@/components/network/TrafficChart';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { getTotalTrafficPoints } from '@/domain/traffic';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { selectIsLive } from '@/store/network/selectors';
import { updatePreferences } from '@/store/preferences';

/** The top of the tree: live traffic, an internet outage, or the time of the cached map. */
export function InternetCard() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const info = useNetwork((state) => (selectIsLive(state) ? state.info : null));
  const points = useNetwork((state) => getTotalTrafficPoints(state.trafficHistory));

  function showBusiestDevices() {
    void updatePreferences(runtime, { deviceSort: 'traffic' });
    navigation.navigate('Tabs', { screen: 'Devices' });
  }

  if (info === null) return <ConnectionNotice />;
  if (!info.isInternetOnline) return <InternetOutageNotice />;
  return (
    <Touchable accessibilityHint={t('map.trafficHint')} onPress={showBusiestDevices}>
      {' '}
      <Card style={layoutStyles.row}>
        <IconTile icon={Globe} color="info" />
        <View style={styles.rates}>
          <RateLabel direction="download" rateMbps={info.downMbps} />
          <RateLabel direction="upload" rateMbps={info.upMbps} />
        </View>
        <View style={layoutStyles.fill}>
          <TrafficChart points={points} height={42} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The chart keeps its width when a rate gains a digit.
  rates: { minWidth: 108 },
});
