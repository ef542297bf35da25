import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BLOCK_BADGES, DEVICE_ICONS } from '@/components/network/networkIcons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';

import { OwnPhoneWarning } from './OwnPhoneWarning';
import { ProfileDevicePicker } from './ProfileDevicePicker';
import { selectDeviceRows } from './selectDeviceRows';
import { useOtherProfileName } from './useOtherProfileName';
import type { ProfileEditor } from './useProfileEditor';

const COLLAPSED_ROW_COUNT = 8;

export function DevicesSection({ editor }: { editor: ProfileEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const getOtherProfileName = useOtherProfileName(editor.profileId);
  const rows = useNetwork((state) => selectDeviceRows(state, editor.deviceMacs));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hasUsage = rows.some((row) => row.bytesToday !== null);
  const totalBytes = rows.reduce((sum, row) => sum + (row.bytesToday ?? 0), 0);
  const formatUsage = (byteCount: number) =>
    t('profileEdit.devices.usageToday', { usage: formatBytes(byteCount) });

  function describeDevice(row: (typeof rows)[number]) {
    const name = getOtherProfileName(row);
    if (name !== undefined) return t('profileEdit.devices.movesFrom', { name });
    return joinDetails(
      t(row.isOnline ? 'network.online' : 'network.offline'),
      row.bytesToday !== null && formatUsage(row.bytesToday),
    );
  }

  return (
    <Section
      title={joinDetails(t('profileEdit.devices.title'), hasUsage && formatUsage(totalBytes))}
      action={{
        label: t('profileEdit.devices.choose'),
        'aria-label': t('profileEdit.devices.chooseLabel'),
        onPress: openPicker,
      }}
    >
      <ListCard>
        {rows.length === 0 && (
          <ListRow
            icon={Plus}
            iconColor="accent"
            title={t('profileEdit.devices.add')}
            subtitle={t('profiles.card.noDevices')}
            onPress={openPicker}
          />
        )}
        {visibleRows.map((row) => (
          <ListRow
            key={row.mac}
            icon={DEVICE_ICONS[row.category]}
            title={row.name}
            subtitle={describeDevice(row)}
            badge={
              row.blockReason && (
                <Pill
                  isSmall
                  {...BLOCK_BADGES[row.blockReason]}
                  label={t(`network.block.${row.blockReason}`)}
                />
              )
            }
            onPress={() => navigation.navigate('DeviceDetail', { mac: row.mac })}
          />
        ))}
        {visibleRows.length < rows.length && (
          <TextButton
            label={t('profileEdit.devices.showAll', { count: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      <OwnPhoneWarning deviceMacs={editor.deviceMacs} />
      {isPickerOpen && (
        <ProfileDevicePicker editor={editor} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
