import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { spacing } from '@/design-system/spacing';
import { useCopyText } from '@/hooks/useCopyText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

export interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isCopyable?: boolean;
}

/** A label and its value, as a row of a `ListCard`. */
export function DetailRow({ label, value, valueColor, isCopyable }: DetailRowProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const content = (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <AppText color="textSecondary">{label}</AppText>
      <View style={[layoutStyles.compactRow, layoutStyles.shrink]}>
        <AppText color={valueColor} style={layoutStyles.shrink}>
          {value}
        </AppText>
        {isCopyable && <Icon icon={Copy} color="textSecondary" size={16} />}
      </View>
    </View>
  );
  if (!isCopyable) return <View accessible>{content}</View>;

  return (
    <Touchable
      aria-label={t('common.copyValue', { label, value })}
      onPress={() => copyText(label, value)}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 13 },
});
