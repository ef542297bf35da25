import { useState } from 'react';

import type { WifiCredentials } from '@/api/gateway/generated/types';
import { useGatewayRead } from '@/hooks/useGatewayRead';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import type { WifiChange } from '@/store/actions/wifiActions';
import { DEFAULT_POLLING_PLAN, type PollingPlan } from '@/store/network/Poller';

import { RejoinGuide } from './RejoinGuide';
import { WifiFallback } from './WifiFallback';
import { WifiForm } from './WifiForm';
import { WifiLayout } from './WifiLayout';

/** The form validates the name against the guest network's. */
const POLLING_PLAN: PollingPlan = {
  ...DEFAULT_POLLING_PLAN,
  resources: [...DEFAULT_POLLING_PLAN.resources, 'guest'],
};

export function WifiSettingsScreen() {
  const { gateway } = useRuntime().services;
  const refreshNetwork = usePolling(POLLING_PLAN);
  const { data: config, error, reloadData } = useGatewayRead('wifi', () => gateway.getWifi());
  const [sentChange, setSentChange] = useState<WifiChange | null>(null);
  const [unsavedCredentials, setUnsavedCredentials] = useState<WifiCredentials | null>(null);
  const refreshContent = () => Promise.all([refreshNetwork(), reloadData()]);

  function returnToForm(credentials: WifiCredentials) {
    setUnsavedCredentials(credentials);
    setSentChange(null);
  }

  if (sentChange) {
    return (
      <RejoinGuide change={sentChange} onNotSaved={() => returnToForm(sentChange.credentials)} />
    );
  }
  if (!config) {
    return (
      <WifiLayout onRefresh={refreshContent}>
        <WifiFallback hasReadFailed={error !== undefined} onRetry={reloadData} />
      </WifiLayout>
    );
  }
  return (
    <WifiForm
      config={config}
      unsavedCredentials={unsavedCredentials}
      onSent={setSentChange}
      onRefresh={refreshContent}
    />
  );
}
