import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { WIZARD_STEPS, type WizardStep } from './wizardSteps';

export function WizardHeader({ step, onCancel }: { step: WizardStep; onCancel: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stepNumber = WIZARD_STEPS.indexOf(step) + 1;
  return (
    <>
      <StackHeader
        title={t('extender.stepCount', { stepNumber, stepCount: WIZARD_STEPS.length })}
        trailing={<IconButton icon={X} label={t('extender.cancel.action')} onPress={onCancel} />}
      />
      <View aria-hidden style={styles.segments}>
        {WIZARD_STEPS.map((name, index) => {
          const backgroundColor = index < stepNumber ? colors.accent : colors.border;
          return <View key={name} style={[styles.segment, { backgroundColor }]} />;
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.round },
});
