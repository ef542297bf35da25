import { t } from 'i18next';

import { BLOCK_BADGES } from '@/components/network/networkIcons';
import type { PillProps } from '@/components/ui/Pill';
import { joinDetails, type Formatters } from '@/i18n/formatters';

import type { DeviceRowData } from './deviceRowData';

export type DeviceRowText = ReturnType<typeof formatDeviceRow>;

export function formatDeviceRow(device: DeviceRowData, formatters: Formatters) {
  const badges = listBadges(device);
  const description =
    device.description ??
    t(device.hasPrivateMac ? 'devices.row.privateAddress' : 'devices.row.unknownMake');
  const connection =
    device.lastSeen === null
      ? joinDetails(formatLinkType(device), device.nodeName)
      : t('network.lastSeen', { time: formatters.formatTimestamp(device.lastSeen) });
  const rate = device.rateMbps === null ? null : formatters.formatRate(device.rateMbps);
  const labelParts = [
    device.name,
    ...badges.map((badge) => badge.label),
    description,
    device.profileName,
    device.linkQuality !== 'wired' && t(`network.signal.${device.linkQuality}`),
    connection,
    rate !== null && t('format.rate', { rate }),
  ];
  const accessibilityLabel = labelParts.filter(Boolean).join(', ');
  return { badges, description, connection, rate, accessibilityLabel };
}

function formatLinkType({ linkQuality, band }: DeviceRowData): string {
  if (linkQuality === 'wired') return t('network.quality.wired');
  return band === null ? t('network.wifi') : t('format.band', { band });
}

function listBadges({ blockReason, isNew, isGuest, isOwnPhone }: DeviceRowData): PillProps[] {
  const badges: PillProps[] = [];
  if (blockReason) {
    badges.push({ label: t(`network.block.${blockReason}`), ...BLOCK_BADGES[blockReason] });
  }
  if (isNew) badges.push({ label: t('network.new'), color: 'info', hasDot: true });
  if (isGuest) badges.push({ label: t('network.guest') });
  if (isOwnPhone) badges.push({ label: t('network.thisPhone'), color: 'accent' });
  return badges;
}
