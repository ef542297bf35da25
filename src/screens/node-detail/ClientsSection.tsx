import { useNavigation } from '@react-navigation/native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { DevicePickerSheet } from '@/components/network/DevicePickerSheet';
import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { SignalMeter } from '@/components/network/SignalMeter';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { getDisplayName, sortDevicesByName } from '@/domain/device';
import { isClientOfNode } from '@/domain/nodeDetail';
import { getDeviceLinkQuality } from '@/domain/signal';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';
import { selectDevices } from '@/store/network/selectors';

import type { NodeDetail } from './selectNodeDetail';

const MAX_ROW_COUNT = 8;

export function ClientsSection({ node, isLive }: NodeDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nodeIds = useNetwork((state) => state.nodes.map(({ id }) => id));
  const isClient = (device: ClientDevice) => isClientOfNode(device, node, nodeIds);
  const describeLink = (device: ClientDevice) =>
    joinDetails(
      t(`network.signal.${getDeviceLinkQuality(device)}`),
      device.band && t('format.band', { band: device.band }),
    );
  const { count, rows } = useNetwork((state) => {
    const clients = sortDevicesByName(selectDevices(state).filter(isClient));
    return {
      count: clients.length,
      rows: clients.slice(0, MAX_ROW_COUNT).map((device) => ({
        mac: device.mac,
        linkQuality: getDeviceLinkQuality(device),
        icon: DEVICE_ICONS[device.category],
        title: getDisplayName(device),
        subtitle: describeLink(device),
      })),
    };
  });

  function openDevice(mac: string) {
    setIsSheetOpen(false);
    navigation.navigate('DeviceDetail', { mac });
  }

  const showAllAction = { label: t('node.clients.showAll'), onPress: () => setIsSheetOpen(true) };
  return (
    <Section
      title={t(isLive ? 'node.clients.title' : 'node.clients.cachedTitle', { count })}
      action={count > MAX_ROW_COUNT ? showAllAction : undefined}
    >
      {count === 0 ? (
        <Notice
          icon={MonitorSmartphone}
          color="textSecondary"
          title={t('node.clients.emptyTitle')}
          message={t('node.clients.emptyMessage')}
        />
      ) : (
        <ListCard>
          {rows.map(({ mac, linkQuality, ...rowProps }) => (
            <ListRow
              key={mac}
              {...rowProps}
              badge={isLive && !isCompact && <SignalMeter linkQuality={linkQuality} />}
              onPress={() => openDevice(mac)}
            />
          ))}
        </ListCard>
      )}
      {isSheetOpen && (
        <DevicePickerSheet
          title={t('node.clients.sheetTitle', { name: node.name })}
          subtitle={t('format.deviceCount', { count })}
          isListed={isClient}
          getSubtitle={describeLink}
          onSelect={openDevice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
