import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeshNodeRole } from '@/api/gateway/generated/types';
import { spacing } from '@/design-system/spacing';
import { SUPPORTED_MODELS } from '@/domain/supportedModels';

import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { HardwareIllustration } from './HardwareIllustration';

interface UnsupportedModelAdviceProps {
  role: MeshNodeRole;
  model: string | null;
}

export function UnsupportedModelAdvice({ role, model }: UnsupportedModelAdviceProps) {
  const { t } = useTranslation();
  const [first, second] = SUPPORTED_MODELS[role];
  return (
    <View style={styles.content}>
      <HardwareIllustration role={role} size={240} ledColor="ledAttention" />
      <AppText accessibilityRole="header" variant="heading" isCentered>
        {t(`pairing.unsupported.title.${role}`)}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {model
          ? t('pairing.unsupported.namedModel', { model })
          : t('pairing.unsupported.unnamedModel')}
      </AppText>
      <Notice
        icon={Headset}
        title={t('pairing.unsupported.adviceTitle')}
        message={t('pairing.unsupported.advice', { first, second })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
