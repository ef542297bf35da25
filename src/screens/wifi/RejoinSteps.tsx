import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';

const OPEN_WIFI_STEP = Platform.OS === 'android' ? 'steps.openWifiAndroid' : 'steps.openWifiIos';
const REJOIN_STEPS = ['steps.copy', OPEN_WIFI_STEP, 'steps.join'] as const;
const TROUBLESHOOTING_STEPS = ['help.forget', 'help.moveCloser', 'help.oldNetwork'] as const;

interface RejoinStepsProps {
  ssid: string;
  hasTimedOut: boolean;
}

export function RejoinSteps({ ssid, hasTimedOut }: RejoinStepsProps) {
  const { t } = useTranslation();
  const steps = hasTimedOut ? TROUBLESHOOTING_STEPS : REJOIN_STEPS;
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={[layoutStyles.row, styles.step]}>
          <AppText variant="rowTitle" color={hasTimedOut ? 'warning' : 'accent'} isTabular>
            {index + 1}
          </AppText>
          <AppText style={layoutStyles.fill}>{t(`wifi.rejoin.${step}`, { ssid })}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'baseline' },
});
