import { t } from 'i18next';
import Merge from 'lucide-react-native/icons/merge';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailRow, type DetailRowProps } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { isPauseActive } from '@/domain/access';
import { getDisplayName } from '@/domain/device';
import { mergeDeviceRecords } from '@/domain/deviceMerge';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import type { Formatters } from '@/i18n/formatters';
import { mergeDevices } from '@/store/actions/deviceActions';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectDeviceAccess, selectIsLive, selectProfile } from '@/store/network/selectors';
import { showSuccessToast } from '@/store/overlay';

import { useDevice } from '../useDevice';

interface MergeConfirmationSheetProps {
  mac: string;
  previous: ClientDevice;
  onClose: () => void;
}

export function MergeConfirmationSheet({ mac, previous, onClose }: MergeConfirmationSheetProps) {
  const runtime = useRuntime();
  const formatters = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const rows = useNetwork((state) => listInheritedSettings(state, previous, formatters));
  const ownPhoneWarning = useDevice(mac, (device, state) =>
    getOwnPhoneWarning(state, mergeDeviceRecords(device, previous), formatters),
  );
  const name = getDisplayName(previous);

  async function confirmMerge() {
    onClose();
    const { isSuccess } = await mergeDevices(runtime, mac, previous.mac);
    if (isSuccess) showSuccessToast(runtime, t('deviceDetail.merge.done', { name }));
  }

  return (
    <Sheet
      title={t('deviceDetail.merge.confirmation.title', { name })}
      subtitle={t('deviceDetail.merge.confirmation.subtitle')}
      leading={<IconTile icon={Merge} color="info" />}
      onClose={onClose}
    >
      <ListCard>
        {rows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
      {ownPhoneWarning && <Notice icon={Smartphone} color="warning" message={ownPhoneWarning} />}
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('deviceDetail.merge.confirmation.message')}
      </AppText>
      <View style={layoutStyles.compactStack}>
        <Button
          label={t('deviceDetail.merge.confirmation.confirm')}
          isDisabled={!isLive}
          onPress={confirmMerge}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Null unless `mergedDevice` is the requesting phone and is blocked now or later. */
function getOwnPhoneWarning(
  state: NetworkState,
  mergedDevice: ClientDevice,
  { formatLabelledHomeTime }: Formatters,
): string | null {
  if (mergedDevice.mac !== state.info?.requesterMac) return null;
  const { isBlocked, nextChangeAt } = selectDeviceAccess(state, mergedDevice);
  if (isBlocked) return t('deviceDetail.merge.confirmation.ownPhone.blockedNow');
  if (nextChangeAt === null) return null;
  const time = formatLabelledHomeTime(nextChangeAt, state.now);
  return t('deviceDetail.merge.confirmation.ownPhone.blockedLater', { time });
}

/** Lists only the settings that `previous` has. */
function listInheritedSettings(
  state: NetworkState,
  previous: ClientDevice,
  { formatLabelledHomeTime, formatTimestamp }: Formatters,
): DetailRowProps[] {
  const { customName, profileId, pausedUntil, priorityRank: rank, firstSeen } = previous;
  const pauseEnd = pausedUntil
    ? t('format.until', { time: formatLabelledHomeTime(new Date(pausedUntil), state.now) })
    : t('deviceDetail.merge.confirmation.untilResumed');
  const settings = [
    ['name', customName],
    ['profile', selectProfile(state, profileId)?.name],
    ['pause', isPauseActive(previous, state.now) && pauseEnd],
    ['priority', rank !== null && t('deviceDetail.merge.confirmation.rank', { rank })],
    ['history', t('deviceDetail.merge.confirmation.since', { time: formatTimestamp(firstSeen) })],
  ] as const;
  return settings.flatMap(([setting, value]) =>
    value ? [{ label: t(`deviceDetail.merge.confirmation.${setting}`), value }] : [],
  );
}
