import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import { NODE_ICONS } from '@/components/network/networkIcons';
import { Notice } from '@/components/ui/Notice';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import { parseGatewayLabel } from '@/domain/gatewayLabel';
import { isSupportedModel } from '@/domain/supportedModels';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useRuntime } from '@/hooks/useRuntime';
import { findLabelledGateway } from '@/store/session/discovery';

const VIEWFINDER_PATH =
  'M18 32v-8q0-6 6-6h8 M68 18h8q6 0 6 6v8 M82 68v8q0 6-6 6h-8 M32 82h-8q-6 0-6-6v-8';

const NOTICES = {
  scanning: { icon: QrCode, color: 'accent' },
  checking: { icon: NODE_ICONS.gateway, color: 'info' },
  foreignCode: { icon: QrCode, color: 'warning' },
  extenderLabel: { icon: NODE_ICONS.extender, color: 'warning' },
  notFound: { icon: WifiOff, color: 'warning' },
} as const;

interface LabelScannerProps {
  isCameraAllowed: boolean;
  onGatewayFound: (gateway: DiscoveredGateway, adminCode: string) => void;
  onUnsupportedModel: (model: string) => void;
}

export function LabelScanner({
  isCameraAllowed,
  onGatewayFound,
  onUnsupportedModel,
}: LabelScannerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const isMounted = useIsMounted();
  const [status, setStatus] = useState<keyof typeof NOTICES>('scanning');
  // The camera reports a code many times per second, faster than state updates.
  const isLabelAcceptedRef = useRef(false);
  const { QrScanner } = runtime.services.camera;
  const title = t(`pairing.scan.${status}.title`);
  useAnnouncement(title);

  async function handleScan(payload: string) {
    if (isLabelAcceptedRef.current) return;
    const label = parseGatewayLabel(payload);
    if (label === null) return setStatus('foreignCode');
    if (isSupportedModel('extender', label.model)) return setStatus('extenderLabel');

    isLabelAcceptedRef.current = true;
    runtime.services.haptics.playSelection();
    if (!isSupportedModel('gateway', label.model)) return onUnsupportedModel(label.model);

    setStatus('checking');
    const gateway = await findLabelledGateway(runtime, label);
    if (gateway === null) setStatus('notFound');
    else if (isMounted()) onGatewayFound(gateway, label.adminCode);
  }

  function restartScan() {
    isLabelAcceptedRef.current = false;
    setStatus('scanning');
  }

  return (
    <>
      <View style={[styles.viewport, { backgroundColor: colors.black }]}>
        {isCameraAllowed && <QrScanner onScan={handleScan} />}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path d={VIEWFINDER_PATH} fill="none" stroke={colors.white} strokeLinecap="round" />
          </Svg>
        </View>
      </View>
      <Notice
        {...NOTICES[status]}
        title={title}
        message={t(`pairing.scan.${status}.message`)}
        actions={
          status === 'notFound'
            ? [{ label: t('pairing.scan.again'), onPress: restartScan }]
            : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { aspectRatio: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  overlay: { pointerEvents: 'none' },
});
