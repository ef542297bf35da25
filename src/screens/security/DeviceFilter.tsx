import Search from 'lucide-react-native/icons/search';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SecurityEvent } from '@/api/gateway/generated/types';
import { DevicePickerSheet } from '@/components/network/DevicePickerSheet';
import { useReportedDevice } from '@/components/network/useReportedDevice';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/design-system/spacing';
import { countEventsBy } from '@/domain/securityEvents';
import { useFormatters } from '@/hooks/useFormatters';

const MAX_CHIP_COUNT = 8;

interface DeviceFilterProps {
  events: SecurityEvent[];
  /** Null for all devices. */
  selectedMac: string | null;
  onChange: (mac: string | null) => void;
}

/** Chips for the devices with the most events, and a picker for the others. */
export function DeviceFilter({ events, selectedMac, onChange }: DeviceFilterProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedMac, setPickedMac] = useState<string | null>(null);
  const countByMac = new Map(
    countEventsBy(events, 'mac').map(({ value, count }) => [value, count]),
  );
  const topMacs = [...countByMac.keys()].slice(0, MAX_CHIP_COUNT);
  // A reload can remove `selectedMac` from `topMacs`, but the active filter must stay visible.
  const chipMacs = [...new Set([pickedMac, ...topMacs, selectedMac])].filter((mac) => mac !== null);

  function selectFromPicker(mac: string) {
    setIsPickerOpen(false);
    setPickedMac(mac);
    onChange(mac);
    scrollRef.current?.scrollTo({ x: 0 });
  }

  function describeEventCount(mac: string): string {
    const count = countByMac.get(mac) ?? 0;
    return t('security.filter.eventCount', { count, value: formatCount(count) });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.chips, styles.content]}
      >
        <View
          accessibilityRole="radiogroup"
          aria-label={t('security.filter.label')}
          style={styles.chips}
        >
          <Chip
            label={t('security.filter.all')}
            isSelected={selectedMac === null}
            onPress={() => onChange(null)}
          />
          {chipMacs.map((mac) => (
            <DeviceChip
              key={mac}
              mac={mac}
              isSelected={mac === selectedMac}
              onPress={() => onChange(mac)}
            />
          ))}
        </View>
        {countByMac.size > MAX_CHIP_COUNT && (
          <Chip
            icon={Search}
            label={t('security.filter.more')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ScrollView>
      {isPickerOpen && (
        <DevicePickerSheet
          title={t('security.filter.label')}
          isListed={({ mac }) => countByMac.has(mac)}
          getSubtitle={({ mac }) => describeEventCount(mac)}
          onSelect={selectFromPicker}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface DeviceChipProps {
  mac: string;
  isSelected: boolean;
  onPress: () => void;
}

function DeviceChip({ mac, ...chipProps }: DeviceChipProps) {
  return <Chip label={useReportedDevice(mac).name} {...chipProps} />;
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, beyond the list's margins.
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
