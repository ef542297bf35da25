import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { WifiCredentials } from '@/api/gateway/generated/types';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import { buildWifiQrPayload } from '@/domain/wifi';

/** Scanners need a margin of 4 modules, and a typical Wi-Fi code is 29 modules wide. */
const QUIET_ZONE_RATIO = 4 / 29;

interface WifiQrCodeProps {
  credentials: WifiCredentials;
  /** Includes the margin. */
  size: number;
}

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export function WifiQrCode({ credentials, size }: WifiQrCodeProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('wifi.qrCode', { ssid: credentials.ssid })}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <QRCode
        value={buildWifiQrPayload(credentials)}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.button, borderWidth: 1, overflow: 'hidden' },
});
