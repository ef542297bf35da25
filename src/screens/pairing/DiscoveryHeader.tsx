import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/design-system/spacing';
import { useRuntime } from '@/hooks/useRuntime';
import { signOut } from '@/store/session/account';

export function DiscoveryHeader({ onSearchAgain }: { onSearchAgain?: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <TextButton
        color="textSecondary"
        label={t('common.signOut')}
        onPress={() => signOut(runtime)}
      />
      {onSearchAgain && <TextButton label={t('pairing.searchAgain')} onPress={onSearchAgain} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
});
