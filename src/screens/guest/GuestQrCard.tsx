import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WifiCredentials } from '@/api/gateway/generated/types';
import { WifiQrCode } from '@/components/network/WifiQrCode';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill } from '@/components/ui/Pill';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';

const QR_CODE_SIZE = 196;

interface GuestQrCardProps {
  /** Null while a change is unsaved. A placeholder of the same size then keeps the layout. */
  credentials: WifiCredentials | null;
  guestCount: number | null;
}

export function GuestQrCard({ credentials, guestCount }: GuestQrCardProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().surfaceRaised;
  return (
    <Card style={[layoutStyles.centered, layoutStyles.compactStack]}>
      <View style={[layoutStyles.centered, styles.codeArea, { backgroundColor }]}>
        {credentials ? (
          <WifiQrCode credentials={credentials} size={QR_CODE_SIZE} />
        ) : (
          <Icon icon={QrCode} color="textSecondary" size={48} />
        )}
      </View>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t(credentials ? 'guest.qrCode.ready' : 'guest.qrCode.unsaved')}
      </AppText>
      {guestCount !== null && (
        <Pill
          icon={Users}
          color={guestCount > 0 ? 'accent' : 'textSecondary'}
          label={t('guest.guestCount', { count: guestCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  codeArea: { width: QR_CODE_SIZE, height: QR_CODE_SIZE, borderRadius: radius.button },
});
