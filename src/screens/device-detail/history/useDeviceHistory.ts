import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { GatewayClient } from '@/api/gateway/GatewayClient';
import type { UsagePeriod, UsageReport } from '@/api/gateway/generated/types';
import { useGatewayRead } from '@/hooks/useGatewayRead';
import { useRuntime } from '@/hooks/useRuntime';
import { useNetwork } from '@/hooks/useNetwork';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectIsLive } from '@/store/network/selectors';

export type HistoryRead<Data> = ReturnType<typeof useGatewayRead<Data>>;
export type UsageByPeriod = Record<UsagePeriod, UsageReport>;

/** Loads the device's usage and events, and reloads them whenever they may have changed. */
export function useDeviceHistory(mac: string) {
  const { network, services } = useRuntime();
  const usageRead = useGatewayRead(mac, () => readUsage(services.gateway, mac));
  const eventsRead = useGatewayRead(mac, () => services.gateway.getDeviceEvents(mac));
  const revision = useNetwork((state) => selectHistoryRevision(state, mac));
  const loadedRevision = useRef(revision);

  async function reloadHistory() {
    if (!selectIsLive(network.getState())) return;
    await Promise.all([usageRead.reloadData(), eventsRead.reloadData()]);
  }

  // `revision` is not part of the reads' key, because a new key replaces the data with a skeleton.
  const handleRevisionChange = useEffectEvent(reloadHistory);
  useEffect(() => {
    if (loadedRevision.current !== revision) void handleRevisionChange();
    loadedRevision.current = revision;
  }, [revision]);

  return { usageRead, eventsRead, reloadHistory };
}

async function readUsage(gateway: GatewayClient, mac: string): Promise<UsageByPeriod> {
  const [day, week, month] = await Promise.all([
    gateway.getUsage('day', mac),
    gateway.getUsage('week', mac),
    gateway.getUsage('month', mac),
  ]);
  return { day, week, month };
}

/** Changes when the device joins, leaves, roams or is merged, and once per minute of polling. */
function selectHistoryRevision(state: NetworkState, mac: string): string {
  const device = state.confirmed.devicesByMac[mac];
  const minuteIndex = Math.floor((state.updatedAtMs ?? 0) / millisecondsInMinute);
  return [device?.online, device?.nodeId, device?.firstSeen, minuteIndex].join();
}
