import { t } from 'i18next';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { DetailRow, type DetailRowProps } from '@/components/ui/DetailRow';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { getDeviceVendor } from '@/domain/device';
import { isPrivateMac } from '@/domain/macAddress';
import { getDeviceLinkQuality } from '@/domain/signal';
import { useFormatters } from '@/hooks/useFormatters';
import { formatSignal, joinDetails, type Formatters } from '@/i18n/formatters';

import { useDevice } from './useDevice';

export function DetailsSection({ mac }: { mac: string }) {
  const formatters = useFormatters();
  const rows = useDevice(mac, (device) => listDetailRows(device, formatters));
  return (
    <Section title={t('deviceDetail.details.title')}>
      <ListCard>
        {rows?.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
      {isPrivateMac(mac) && (
        <Notice
          icon={EyeOff}
          title={t('deviceDetail.privateAddress.title')}
          message={t('deviceDetail.privateAddress.message')}
        />
      )}
    </Section>
  );
}

/** Leaves out the rows whose value is unknown. */
function listDetailRows(device: ClientDevice, { formatDayAndTime }: Formatters): DetailRowProps[] {
  const rows = [
    { field: 'make', value: getDeviceVendor(device), isCopyable: false },
    { field: 'model', value: device.model?.trim(), isCopyable: false },
    { field: 'link', value: describeLinkType(device), isCopyable: false },
    { field: 'signal', value: describeSignal(device), isCopyable: false },
    { field: device.online ? 'ip' : 'lastIp', value: device.ip, isCopyable: true },
    { field: 'mac', value: device.mac, isCopyable: true },
    { field: 'firstSeen', value: formatDayAndTime(device.firstSeen), isCopyable: true },
    { field: 'lastSeen', value: formatDayAndTime(device.lastSeen), isCopyable: true },
  ] as const;
  return rows.flatMap(({ field, value, isCopyable }) =>
    value ? [{ label: t(`deviceDetail.details.${field}`), value, isCopyable }] : [],
  );
}

function describeLinkType({ online, linkType, band }: ClientDevice): string | null {
  if (!online) return null;
  if (linkType === 'wired') return t('network.quality.wired');
  return joinDetails(t('network.wifi'), band && t('format.band', { band }));
}

function describeSignal(device: ClientDevice): string | null {
  const quality = getDeviceLinkQuality(device);
  if (quality === 'wired' || quality === 'offline') return null;
  return joinDetails(
    t(`network.quality.${quality}`),
    quality !== 'unknown' && device.signalDbm !== null && formatSignal(device.signalDbm),
  );
}
