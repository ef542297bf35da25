import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HardwareIllustration } from '@/components/network/HardwareIllustration';
import { DEVICE_ICONS, NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRuntime } from '@/hooks/useRuntime';

import { AddressSheet } from './AddressSheet';
import { DiscoveryHeader } from './DiscoveryHeader';
import { GatewayRow } from './GatewayRow';
import { KnownGatewayNotice } from './KnownGatewayNotice';
import { PairingForm } from './PairingForm';
import { StepTitle } from './StepTitle';
import { useDiscovery } from './useDiscovery';

const PERMISSION_SATELLITES = [
  { icon: NODE_ICONS.gateway },
  { icon: Settings },
  { icon: DEVICE_ICONS.phone },
];

export function DiscoveryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useRuntime().services;
  const { result, knownGateway, restartSearch } = useDiscovery();
  const [isAddressSheetOpen, setIsAddressSheetOpen] = useState(false);

  const header = <DiscoveryHeader onSearchAgain={result ? restartSearch : undefined} />;
  if (result?.status === 'access_denied') {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label={t('common.openSettings')} onPress={system.openAppSettings} />}
      >
        <EmptyState
          icon={LockKeyhole}
          color="warningGraphic"
          satellites={PERMISSION_SATELLITES}
          title={t('pairing.denied.title')}
          message={t('pairing.denied.message')}
        />
      </ScrollScreen>
    );
  }

  const gateways = result?.gateways ?? [];
  const [onlyGateway] = gateways.length === 1 ? gateways : [];
  if (onlyGateway && !isAddressSheetOpen) {
    return (
      <PairingForm header={header} gateway={onlyGateway} knownGateway={knownGateway} canScanLabel />
    );
  }

  const finishedStep = gateways.length === 0 ? 'none' : 'several';
  const step = result ? finishedStep : 'searching';
  return (
    <ScrollScreen
      header={step === 'none' ? <DiscoveryHeader /> : header}
      footer={
        step === 'none' && <Button label={t('pairing.searchAgain')} onPress={restartSearch} />
      }
    >
      <StepTitle title={t(`pairing.${step}.title`)} subtitle={t(`pairing.${step}.subtitle`)} />
      <View style={{ flexGrow: 1, justifyContent: step === 'several' ? 'flex-start' : 'center' }}>
        {step === 'several' ? (
          <ListCard>
            {gateways.map((gateway) => (
              <GatewayRow
                key={gateway.lanHost}
                gateway={gateway}
                isKnown={gateway.serial === knownGateway?.serial}
                onPress={() => navigation.navigate('PairGateway', { gateway })}
              />
            ))}
          </ListCard>
        ) : (
          <HardwareIllustration
            role="gateway"
            size={280}
            ledColor={step === 'none' ? 'ledOff' : 'ledOnline'}
            isPulsing={step === 'searching'}
          />
        )}
      </View>
      {knownGateway && <KnownGatewayNotice knownGateway={knownGateway} />}
      <ListCard>
        <ListRow
          icon={ScanLine}
          iconColor="accent"
          title={t('pairing.scanLabel')}
          onPress={() => navigation.navigate('ScanLabel', { hasFoundGateway: false })}
        />
        <ListRow
          icon={Keyboard}
          iconColor="info"
          title={t('pairing.typeAddress')}
          onPress={() => setIsAddressSheetOpen(true)}
        />
      </ListCard>
      {isAddressSheetOpen && <AddressSheet onClose={() => setIsAddressSheetOpen(false)} />}
    </ScrollScreen>
  );
}
