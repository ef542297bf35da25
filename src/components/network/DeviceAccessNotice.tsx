import { t } from 'i18next';
import { useState } from 'react';

import { NO_PAUSE } from '@/domain/access';
import { summarizeAccess } from '@/domain/accessSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import type { Formatters } from '@/i18n/formatters';
import { setDevicePause } from '@/store/actions/deviceActions';
import { setProfilePause } from '@/store/actions/profileActions';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectIsLive, selectProfile, selectTimeZone } from '@/store/network/selectors';

import { Notice } from '../ui/Notice';
import { ACCESS_BADGES } from './accessBadges';
import { BonusSheet } from './BonusSheet';

const STRING_KEYS = {
  device_paused: { withEnd: 'offUntil', withoutEnd: 'offUntilResumed', action: 'resumeDevice' },
  profile_paused: { withEnd: 'offUntil', withoutEnd: 'offUntilResumed', action: 'resumeProfile' },
  schedule: { withEnd: 'offUntil', withoutEnd: 'offAllWeek', action: 'bonus' },
  bonus: { withEnd: 'onUntil', withoutEnd: 'on', action: 'changeBonus' },
} as const;

/**
 * Says why a device is blocked and until when, with the action that lifts that block. It renders
 * nothing while the device has ordinary access.
 */
export function DeviceAccessNotice({ mac }: { mac: string }) {
  const runtime = useRuntime();
  const formatters = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const notice = useNetwork((state) => selectNotice(state, mac, formatters));
  const [bonusProfileId, setBonusProfileId] = useState<string | null>(null);

  function liftBlock() {
    if (notice?.status === 'device_paused') return setDevicePause(runtime, mac, NO_PAUSE);
    if (!notice?.profileId) return;
    if (notice.status === 'profile_paused') {
      return setProfilePause(runtime, notice.profileId, NO_PAUSE);
    }
    setBonusProfileId(notice.profileId);
  }

  return (
    <>
      {notice && (
        <Notice
          {...ACCESS_BADGES[notice.status]}
          title={notice.title}
          message={notice.message}
          actions={[{ label: notice.actionLabel, isDisabled: !isLive, onPress: liftBlock }]}
        />
      )}
      {bonusProfileId !== null && (
        <BonusSheet profileId={bonusProfileId} onClose={() => setBonusProfileId(null)} />
      )}
    </>
  );
}

function selectNotice(state: NetworkState, mac: string, formatters: Formatters) {
  const device = state.devicesByMac[mac];
  if (!device) return null;
  const profile = selectProfile(state, device.profileId);
  const query = { device, profile, now: state.now, timeZone: selectTimeZone(state) };
  const { status, nextChangeAt, scheduleName, otherBlock } = summarizeAccess(query);
  if (status === 'allowed') return null;

  const keys = STRING_KEYS[status];
  const values = {
    name: profile?.name ?? '',
    schedule: scheduleName ?? '',
    time: nextChangeAt ? formatters.formatLabelledHomeTime(nextChangeAt, state.now) : '',
  };
  const message = t(
    `profiles.deviceAccess.${nextChangeAt ? keys.withEnd : keys.withoutEnd}`,
    values,
  );
  return {
    status,
    profileId: device.profileId,
    title: t(`profiles.deviceAccess.title.${status}`, values),
    message: otherBlock ? `${message} ${t(`profiles.otherBlock.${otherBlock}`, values)}` : message,
    actionLabel: t(`profiles.actions.${keys.action}`, values),
  };
}
