import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';

const DIRECTIONS = {
  download: { icon: ArrowDown, color: 'accent' },
  upload: { icon: ArrowUp, color: 'info' },
} as const;

interface RateLabelProps {
  direction: keyof typeof DIRECTIONS;
  rateMbps: number;
}

export function RateLabel({ direction, rateMbps }: RateLabelProps) {
  const { t } = useTranslation();
  const rate = useFormatters().formatRate(rateMbps);
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`network.${direction}`)} ${t('format.rate', { rate })}`}
      style={layoutStyles.compactRow}
    >
      <Icon {...DIRECTIONS[direction]} size={15} />
      <AppText variant="rowTitle" isTabular>
        {rate}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('format.rateUnit')}
      </AppText>
    </View>
  );
}
