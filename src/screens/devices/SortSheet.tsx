import Activity from 'lucide-react-native/icons/activity';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import { updatePreferences } from '@/store/preferences';

const SORT_CHOICES = [
  { sort: 'name', icon: ArrowDownAZ },
  { sort: 'traffic', icon: Activity },
  { sort: 'signal', icon: Wifi },
  { sort: 'newest', icon: Clock },
] as const;
const GROUPINGS = ['status', 'node', 'profile'] as const;

export function SortSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { deviceSort, deviceGrouping } = useStore(runtime.preferences);

  function selectSort(sort: typeof deviceSort) {
    runtime.services.haptics.playSelection();
    void updatePreferences(runtime, { deviceSort: sort });
  }

  return (
    <Sheet title={t('devices.sort.title')} onClose={onClose}>
      <View accessibilityRole="radiogroup" aria-label={t('devices.sort.label')}>
        <ListCard>
          {SORT_CHOICES.map(({ sort, icon }) => (
            <ChoiceRow
              key={sort}
              icon={icon}
              iconColor={sort === deviceSort ? 'accent' : 'text'}
              title={t(`devices.sort.${sort}.title`)}
              subtitle={t(`devices.sort.${sort}.detail`)}
              isSelected={sort === deviceSort}
              onPress={() => selectSort(sort)}
            />
          ))}
        </ListCard>
      </View>

      <Section title={t('devices.grouping.label')}>
        <SegmentedControl
          label={t('devices.grouping.label')}
          options={GROUPINGS.map((value) => ({ value, label: t(`devices.grouping.${value}`) }))}
          value={deviceGrouping}
          onChange={(grouping) => void updatePreferences(runtime, { deviceGrouping: grouping })}
        />
      </Section>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
