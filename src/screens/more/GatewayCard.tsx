import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HardwarePicture } from '@/components/network/HardwarePicture';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { getSerialSuffix } from '@/domain/gatewayLabel';
import { useNetwork } from '@/hooks/useNetwork';
import { useSession } from '@/hooks/useSession';
import { selectNetworkStatus } from '@/store/network/selectors';

import { GatewaySheet } from './GatewaySheet';

const STATUS_COLORS = {
  online: { pillColor: 'accent', ledColor: 'ledOnline' },
  restarting: { pillColor: 'info', ledColor: 'ledAttention' },
  internetDown: { pillColor: 'danger', ledColor: 'ledAttention' },
  connecting: { pillColor: 'textSecondary', ledColor: 'ledOff' },
  notConnected: { pillColor: 'textSecondary', ledColor: 'ledOff' },
} as const;

/** Built from the pairing, so it has content before the gateway has ever been polled. */
export function GatewayCard() {
  const { t } = useTranslation();
  const pairing = useSession((state) => state.pairing);
  const reportedFirmware = useNetwork((state) => state.info?.firmware);
  const status = useNetwork(selectNetworkStatus);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (pairing === null) return null;

  const firmware = reportedFirmware ?? pairing.firmware;
  const { pillColor, ledColor } = STATUS_COLORS[status];
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Card style={[layoutStyles.row, styles.card]}>
          <HardwarePicture role="gateway" size={72} ledColor={ledColor} />
          <View style={layoutStyles.fill}>
            <View style={[layoutStyles.wrappingRow, styles.titleRow]}>
              <AppText variant="rowTitle" style={layoutStyles.shrink}>
                {t('more.gateway.title', { model: pairing.model })}
              </AppText>
              <Pill isSmall hasDot color={pillColor} label={t(`more.gateway.status.${status}`)} />
            </View>
            <AppText variant="secondary" color="textSecondary">
              {t('more.gateway.firmwareVersion', { firmware })}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('network.serialEnding', { suffix: getSerialSuffix(pairing.serial) })}
            </AppText>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Card>
      </Touchable>
      {isSheetOpen && (
        <GatewaySheet pairing={{ ...pairing, firmware }} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingLeft: spacing.md },
  titleRow: { justifyContent: 'flex-start', marginBottom: 2 },
});
