import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/design-system/spacing';

import { getPreset, PRESET_OPTIONS, type SchedulePreset } from './schedulePresets';

interface PresetChipsProps {
  /** Marks the preset with this name. Without it, the chips are buttons. */
  selectedName?: string;
  onSelect: (preset: SchedulePreset) => void;
}

export function PresetChips({ selectedName, onSelect }: PresetChipsProps) {
  return (
    <View style={styles.chips}>
      {PRESET_OPTIONS.map(({ id, icon }) => {
        const preset = getPreset(id);
        return (
          <Chip
            key={id}
            icon={icon}
            label={preset.name}
            isSelected={selectedName === undefined ? undefined : selectedName === preset.name}
            onPress={() => onSelect(preset)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
