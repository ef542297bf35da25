import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';

const SIDE_MIN_WIDTH = 60;

interface StackHeaderProps {
  title?: string;
  trailing?: ReactNode;
  /** Replaces leaving the screen. */
  onBack?: () => void;
}

/** The back button and title of a screen that was pushed over the tabs. */
export function StackHeader({ title, trailing, onBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layoutStyles.compactRow, styles.header]}>
      <View style={styles.leading}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <View style={layoutStyles.fill}>
        {title !== undefined && (
          <AppText
            accessibilityRole="header"
            variant="rowTitle"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            numberOfLines={2}
            isCentered
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  leading: { minWidth: SIDE_MIN_WIDTH },
  trailing: { minWidth: SIDE_MIN_WIDTH, alignItems: 'flex-end' },
});
