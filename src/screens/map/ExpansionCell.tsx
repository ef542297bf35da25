import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import { CLIENT_SIZE } from '@/domain/map/mapLayout';

import { CellButton } from './CellButton';

interface ExpansionCellProps {
  hiddenCount: number;
  onPress: () => void;
}

/** "+N" while a node has hidden clients, and the way back once they are shown. */
export function ExpansionCell({ hiddenCount: count, onPress }: ExpansionCellProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().surfaceRaised;
  const isExpanded = count === 0;
  return (
    <CellButton
      caption={t(isExpanded ? 'map.showFewer' : 'map.showAll')}
      aria-label={isExpanded ? t('map.showFewer') : t('map.showMore', { count })}
      onPress={onPress}
    >
      <View style={[layoutStyles.centered, styles.circle, { backgroundColor }]}>
        {isExpanded ? (
          <Icon icon={ChevronUp} color="accent" />
        ) : (
          <AppText variant="pill" color="accent" maxFontSizeMultiplier={1}>
            {t('map.hiddenCount', { count })}
          </AppText>
        )}
      </View>
    </CellButton>
  );
}

const styles = StyleSheet.create({
  circle: { width: CLIENT_SIZE, height: CLIENT_SIZE, borderRadius: radius.round },
});
