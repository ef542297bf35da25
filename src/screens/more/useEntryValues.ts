import { t } from 'i18next';

import { formatReportDay } from '@/components/network/reportFormatters';
import { getGuestRemainingMs, isGuestNetworkOn } from '@/domain/guest';
import { LIST_LIMITS } from '@/domain/limits';
import { getPastEndDate, sumUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { formatDuration, joinDetails, type Formatters } from '@/i18n/formatters';
import type { NetworkState } from '@/store/network/NetworkStore';
import {
  selectDevices,
  selectHasContent,
  selectIsLive,
  selectTimeZone,
} from '@/store/network/selectors';

/** The current value of each entry in the Network section. Undefined until it has loaded. */
export function useEntryValues() {
  const formatters = useFormatters();
  return useNetwork((state) => ({
    wifi: state.info?.ssid,
    guest: describeGuestNetwork(state),
    speedTest: describeLatestSpeedTest(state, formatters),
    usage: describeWeekUsage(state, formatters),
    priority: describePriorityDevices(state),
    addExtender: describeExtenders(state),
  }));
}

function describeGuestNetwork({ guest, now }: NetworkState) {
  if (guest === null) return undefined;
  if (!isGuestNetworkOn(guest, now)) return t('more.network.guestOff');
  const remainingMs = getGuestRemainingMs(guest, now);
  return remainingMs === null
    ? t('more.network.guestUnlimited')
    : t('more.network.guestTimeLeft', { duration: formatDuration(remainingMs) });
}

function describeLatestSpeedTest(state: NetworkState, { formatRate, formatDay }: Formatters) {
  if (state.speedTests === null) return undefined;
  if (selectIsLive(state) && state.speedTests.some(({ status }) => status === 'running')) {
    return t('more.network.speedTestRunning');
  }
  const latestResult = state.speedTests.find(({ status }) => status === 'done');
  if (!latestResult) return t('more.network.speedTestNever');
  const rate = t('format.rate', { rate: formatRate(latestResult.downMbps) });
  return joinDetails(rate, formatDay(latestResult.startedAt));
}

function describeWeekUsage(state: NetworkState, { formatBytes }: Formatters) {
  const samples = state.usageByPeriod.week?.samples;
  if (!samples) return undefined;
  const amount = formatBytes(sumUsage(samples).totalBytes);
  const pastEndDate = getPastEndDate(samples, state.now, selectTimeZone(state));
  return pastEndDate === null
    ? t('more.network.weekUsage', { amount })
    : t('more.network.pastWeekUsage', { amount, date: formatReportDay(pastEndDate, 'date') });
}

function describePriorityDevices(state: NetworkState) {
  if (!selectHasContent(state)) return undefined;
  const count = selectDevices(state).filter((device) => device.priorityRank !== null).length;
  return t('more.network.priorityCount', { count, maxCount: LIST_LIMITS.priorityDevices });
}

function describeExtenders(state: NetworkState) {
  if (!selectHasContent(state)) return undefined;
  const extenders = state.nodes.filter(
    (node) => node.role === 'extender' && node.state !== 'installing',
  );
  return t('more.network.extenderCount', { count: extenders.length });
}
