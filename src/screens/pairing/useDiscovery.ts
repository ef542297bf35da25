import { useEffect, useState } from 'react';

import type { GatewayRecord } from '@/api/backend/generated/types';
import { useRuntime } from '@/hooks/useRuntime';
import { discoverGateways, type DiscoveryResult } from '@/store/session/discovery';
import { findKnownGateway } from '@/store/session/pairingRecords';

/** Searches for gateways. `result` is null while the search runs. */
export function useDiscovery() {
  const runtime = useRuntime();
  const [result, setResult] = useState<DiscoveryResult | null>(null);
  const [knownGateway, setKnownGateway] = useState<GatewayRecord | null>(null);
  const isSearching = result === null;
  const hasFailed = result?.status === 'access_denied' || result?.gateways.length === 0;

  useEffect(() => {
    // The record only adds a hint, so discovery continues without the backend.
    findKnownGateway(runtime).then(setKnownGateway, () => setKnownGateway(null));
  }, [runtime]);

  useEffect(() => {
    if (isSearching) void discoverGateways(runtime).then(setResult);
  }, [runtime, isSearching]);

  useEffect(() => {
    if (!hasFailed) return;
    // The owner grants the permission, or joins the Wi-Fi, outside the app.
    const { lifecycle } = runtime.services;
    return lifecycle.subscribeToChanges(() => {
      if (lifecycle.isInForeground()) setResult(null);
    });
  }, [runtime, hasFailed]);

  return { result, knownGateway, restartSearch: () => setResult(null) };
}
