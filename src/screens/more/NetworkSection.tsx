import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import Radio from 'lucide-react-native/icons/radio';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { useEntryValues } from './useEntryValues';

const ENTRIES = [
  { name: 'wifi', route: 'WifiSettings', icon: Wifi, iconColor: 'accent' },
  { name: 'guest', route: 'GuestAccess', icon: UserPlus, iconColor: 'accent' },
  { name: 'speedTest', route: 'SpeedTest', icon: Gauge, iconColor: 'info' },
  { name: 'usage', route: 'Usage', icon: ChartColumn, iconColor: 'info' },
  { name: 'priority', route: 'Priority', icon: Star, iconColor: 'warningGraphic' },
  { name: 'addExtender', route: 'AddExtender', icon: Radio, iconColor: 'accent' },
] as const;

export function NetworkSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryValues = useEntryValues();
  return (
    <Section title={t('more.network.title')}>
      <ListCard>
        {ENTRIES.map(({ name, route, ...iconProps }) => (
          <ListRow
            key={name}
            title={t(`more.network.${name}`)}
            subtitle={entryValues[name]}
            onPress={() => navigation.navigate(route)}
            {...iconProps}
          />
        ))}
      </ListCard>
    </Section>
  );
}
