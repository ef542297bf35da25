import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Network from 'lucide-react-native/icons/network';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

const TABS = [
  { name: 'Map', icon: Network },
  { name: 'Devices', icon: MonitorSmartphone },
  { name: 'Profiles', icon: Users },
  { name: 'Security', icon: ShieldCheck },
  { name: 'More', icon: Ellipsis },
] as const;

/** The largest scale at which the five labels fit the narrowest phone. */
const MAX_LABEL_SCALE = 1.25;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      // iOS has no trait for `tablist`, and Android throws on `tabbar`.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={24} />
            <AppText variant="axis" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10, paddingBottom: 6 },
});
