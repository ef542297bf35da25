import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SecurityEvent } from '@/api/gateway/generated/types';
import { useReportedDevice } from '@/components/network/useReportedDevice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/design-system/spacing';
import { useFormatters } from '@/hooks/useFormatters';

import { EVENT_BADGES } from './eventBadges';

interface EventSheetProps {
  event: SecurityEvent;
  onClose: () => void;
}

export function EventSheet({ event: { kind, at, mac, target }, onClose }: EventSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const device = useReportedDevice(mac);

  function openDevice() {
    onClose();
    navigation.navigate('DeviceDetail', { mac });
  }

  return (
    <Sheet
      title={t(`security.event.${kind}.title`)}
      subtitle={formatDayAndTime(at)}
      leading={<IconTile {...EVENT_BADGES[kind]} />}
      onClose={onClose}
    >
      <AppText color="textSecondary" style={styles.explanation}>
        {t(`security.event.${kind}.explanation`, { device: device.name })}
      </AppText>
      <ListCard>
        <DetailRow label={t(`security.event.${kind}.target`)} value={target} />
        {!device.isRemoved && (
          <ListRow
            icon={device.icon}
            title={device.name}
            subtitle={t('security.event.viewDevice')}
            onPress={openDevice}
          />
        )}
      </ListCard>
      <Notice
        icon={ShieldCheck}
        color="accent"
        title={t('security.event.adviceTitle')}
        message={t(`security.event.${kind}.advice`)}
      />
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs },
});
