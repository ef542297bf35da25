import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { createTint } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';

const BORDER_OPACITY = 0.45;

interface FreeSlotProps {
  rank: number;
  height: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function FreeSlot({ rank, height, ...touchableProps }: FreeSlotProps) {
  const { t } = useTranslation();
  const borderColor = createTint(useColors().textSecondary, BORDER_OPACITY);
  return (
    <Touchable
      aria-label={t('priority.freeSlotLabel', { rank })}
      style={[layoutStyles.compactRow, styles.slot, { height, borderColor }]}
      {...touchableProps}
    >
      <Icon icon={Plus} color="textSecondary" size={18} />
      <AppText variant="button" color="textSecondary">
        {t('priority.freeSlot')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
