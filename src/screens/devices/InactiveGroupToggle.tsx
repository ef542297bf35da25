import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { INACTIVE_AFTER_DAYS } from '@/domain/deviceList';

interface InactiveGroupToggleProps {
  deviceCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function InactiveGroupToggle({
  deviceCount,
  isExpanded,
  onChange,
}: InactiveGroupToggleProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ListCardItem isFirst isLast={!isExpanded}>
        <Touchable aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
          <ListRow
            icon={Archive}
            iconColor="textSecondary"
            title={t('devices.group.inactive', { days: INACTIVE_AFTER_DAYS })}
            subtitle={t('format.deviceCount', { count: deviceCount })}
            trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
          />
        </Touchable>
      </ListCardItem>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
