import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GatewayRecord } from '@/api/backend/generated/types';
import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import { HardwareIllustration } from '@/components/network/HardwareIllustration';
import { UnsupportedModelAdvice } from '@/components/network/UnsupportedModelAdvice';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { typography } from '@/design-system/typography';
import { isSupportedModel } from '@/domain/supportedModels';
import { useIsTallLayout } from '@/hooks/useIsTallLayout';

import { GatewayRow } from './GatewayRow';
import { KnownGatewayNotice } from './KnownGatewayNotice';
import { StepTitle } from './StepTitle';
import { useAdminCodeForm, type AdminCodeFormOptions } from './useAdminCodeForm';

interface PairingFormProps extends AdminCodeFormOptions {
  header: ReactNode;
  gateway: DiscoveredGateway;
  knownGateway?: GatewayRecord | null;
  canScanLabel?: boolean;
}

/** Asks for the admin code of a supported gateway, and explains an unsupported one. */
export function PairingForm({
  header,
  gateway,
  knownGateway,
  canScanLabel,
  ...options
}: PairingFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAdminCodeForm(gateway, options);
  const isTall = useIsTallLayout();
  const isKnown = gateway.serial === knownGateway?.serial;

  const isSupported = isSupportedModel('gateway', gateway.model);
  const scanButton = canScanLabel && (
    <Button
      variant="secondary"
      icon={ScanLine}
      label={t('pairing.scanLabelInstead')}
      onPress={() => navigation.navigate('ScanLabel', { hasFoundGateway: isSupported })}
    />
  );

  if (!isSupported) {
    return (
      <ScrollScreen header={header} footer={scanButton}>
        <UnsupportedModelAdvice role="gateway" model={gateway.model} />
      </ScrollScreen>
    );
  }

  const footer = (
    <>
      <Button
        label={t('pairing.found.pair')}
        isBusy={form.isPairing}
        isDisabled={form.isLockedOut}
        onPress={form.submitCode}
      />
      {scanButton}
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <StepTitle title={t('pairing.found.title')} subtitle={t('pairing.found.subtitle')} />
      {knownGateway && !isKnown ? (
        <KnownGatewayNotice knownGateway={knownGateway} />
      ) : (
        isTall && <HardwareIllustration role="gateway" size={240} />
      )}
      <ListCard>
        <GatewayRow gateway={gateway} isKnown={isKnown} />
      </ListCard>
      <TextField
        isVerbatim
        autoCapitalize="characters"
        enterKeyHint="go"
        label={t('pairing.code.label')}
        placeholder={t('pairing.code.placeholder')}
        hint={t('pairing.found.homeOnly')}
        value={form.adminCode}
        error={form.error}
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
        style={styles.code}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 52,
    fontFamily: typography.rowTitle.fontFamily,
    fontSize: 20,
    letterSpacing: 3,
  },
});
