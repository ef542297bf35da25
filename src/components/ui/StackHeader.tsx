import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { IsScrolledContext } from './scrollContext';

const SIDE_MIN_WIDTH = 60;

interface StackHeaderProps {
  title?: string;
  /** For a screen whose title is part of its content: shown once that has scrolled away. */
  scrolledTitle?: string;
  trailing?: ReactNode;
  /** Replaces leaving the screen. */
  onBack?: () => void;
}

/** The back button and title of a screen that was pushed over the tabs. */
export function StackHeader({ title, scrolledTitle, trailing, onBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shownTitle = use(IsScrolledContext) ? (scrolledTitle ?? title) : title;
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
        {shownTitle !== undefined && (
          <AppText
            accessibilityRole="header"
            variant="rowTitle"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            numberOfLines={1}
            isCentered
          >
            {shownTitle}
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
