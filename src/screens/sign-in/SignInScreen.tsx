import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICE_ICONS, NODE_ICONS } from '@/components/network/networkIcons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OrbitIllustration } from '@/components/ui/OrbitIllustration';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useIllustrationSize } from '@/components/ui/useIllustrationSize';
import { spacing } from '@/design-system/spacing';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { startSignIn } from '@/store/session/signIn';

const SATELLITES = (['tv', 'phone', 'console', 'speaker', 'laptop'] as const).map((category) => ({
  icon: DEVICE_ICONS[category],
}));

export function SignInScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isBusy = useSession((session) => session.signInStatus !== 'idle');
  const illustrationSize = useIllustrationSize(350);
  return (
    <ScrollScreen
      footer={
        <Button label={t('signIn.button')} isBusy={isBusy} onPress={() => startSignIn(runtime)} />
      }
    >
      <View style={styles.illustration}>
        <OrbitIllustration
          icon={NODE_ICONS.gateway}
          satellites={SATELLITES}
          size={illustrationSize}
          hasLinks
        />
      </View>
      <View style={styles.introduction}>
        <AppText variant="heading" color="accent">
          {t('common.appName')}
        </AppText>
        <AppText accessibilityRole="header" variant="display" maxFontSizeMultiplier={1.2}>
          {t('signIn.headline')}
        </AppText>
        <AppText color="textSecondary">{t('signIn.description')}</AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.lg },
  introduction: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.xl },
});
