import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { selectIsLive } from '@/store/network/selectors';

import { useNetwork } from './useNetwork';
import { useRuntime } from './useRuntime';

interface ReadResult<Data> {
  key: string;
  data?: Data;
  error?: unknown;
}

/**
 * Runs a read that is not polled: on focus, when `key` changes and when the gateway is reachable
 * again. `data` and `error` always belong to the current `key`; a failed reload keeps `data`.
 */
export function useGatewayRead<Data>(key: string, readData: () => Promise<Data>) {
  const { errorLog } = useRuntime();
  const isFocused = useIsFocused();
  const isLive = useNetwork(selectIsLive);
  const [result, setResult] = useState<ReadResult<Data>>({ key });
  const latestRequestId = useRef(0);

  async function runRead(): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    const outcome = await readData().then(
      (data) => ({ data, error: undefined }),
      (error: unknown) => ({ error }),
    );
    if (outcome.error) errorLog.recordError('gateway', outcome.error);
    if (requestId !== latestRequestId.current) return;
    setResult((previous) => ({ ...(previous.key === key && previous), ...outcome, key }));
  }

  /** Clears `error` first, so that a retry shows as loading. */
  function reloadData(): Promise<void> {
    setResult((previous) => ({ ...previous, error: undefined }));
    return runRead();
  }

  const loadData = useEffectEvent(runRead);
  useEffect(() => {
    if (isFocused && isLive) void loadData();
  }, [key, isFocused, isLive]);

  const { data, error }: ReadResult<Data> = result.key === key ? result : { key };
  return { data, error, reloadData };
}
