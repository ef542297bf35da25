import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRuntime } from '@/hooks/useRuntime';
import type { RootScreenProps } from '@/navigation/routes';

import { AddressSheet } from './AddressSheet';
import { LabelScanner } from './LabelScanner';

const SATELLITES = [{ icon: QrCode }, { icon: Keyboard }, { icon: NODE_ICONS.gateway }];

export function ScanLabelScreen({ navigation, route }: RootScreenProps<'ScanLabel'>) {
  const { t } = useTranslation();
  const { camera, system } = useRuntime().services;
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);
  const [isAddressSheetOpen, setIsAddressSheetOpen] = useState(false);

  useEffect(() => {
    void camera.requestPermission().then(setHasPermission);
  }, [camera]);

  function openManualEntry() {
    // With a gateway found, the previous screen already has the field for its code.
    if (route.params.hasFoundGateway) navigation.goBack();
    else setIsAddressSheetOpen(true);
  }

  function openSettings() {
    // The permission is requested again the next time this screen opens.
    navigation.goBack();
    void system.openAppSettings();
  }

  const header = <StackHeader title={t('pairing.scanLabel')} />;
  if (hasPermission !== false) {
    return (
      <ScrollScreen header={header}>
        <LabelScanner
          isCameraAllowed={hasPermission === true}
          onGatewayFound={(gateway, adminCode) =>
            navigation.replace('PairGateway', { gateway, adminCode })
          }
          onUnsupportedModel={(model) =>
            navigation.replace('UnsupportedModel', { role: 'gateway', model })
          }
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <>
      <Button label={t('pairing.scan.denied.typeInstead')} onPress={openManualEntry} />
      <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <EmptyState
        icon={CameraOff}
        color="warningGraphic"
        satellites={SATELLITES}
        title={t('pairing.scan.denied.title')}
        message={t('pairing.scan.denied.message')}
      />
      {isAddressSheetOpen && <AddressSheet onClose={() => setIsAddressSheetOpen(false)} />}
    </ScrollScreen>
  );
}
