import { use, useState } from 'react';

import { useNetwork } from '@/hooks/useNetwork';

import { selectDeviceRowData, type DeviceRowData } from './deviceRowData';
import { IsListInteractingContext } from './listContexts';

interface RowSnapshot {
  /** FlashList recycles a row, with its state, for another device. */
  mac: string;
  data: DeviceRowData;
}

/**
 * Null when no device has `mac`. A new name or badge can change a row's height and move the rows
 * below it, so only the star and the rate's value update during an interaction.
 */
export function useDeviceRowData(mac: string): DeviceRowData | null {
  const isInteracting = use(IsListInteractingContext);
  const latestData = useNetwork((state) => selectDeviceRowData(state, mac));
  const [snapshot, setSnapshot] = useState<RowSnapshot | null>(null);

  if (!isInteracting || latestData === null) {
    if (snapshot !== null) setSnapshot(null);
    return latestData;
  }
  if (snapshot?.mac !== mac) {
    setSnapshot({ mac, data: latestData });
    return latestData;
  }
  return snapshot.data === latestData ? latestData : applyLiveFields(snapshot.data, latestData);
}

function applyLiveFields(snapshotData: DeviceRowData, latestData: DeviceRowData): DeviceRowData {
  const { isLive, hasPriority } = latestData;
  // The rate takes a column or a line, so it neither appears nor disappears.
  const rateMbps = snapshotData.rateMbps === null ? null : (latestData.rateMbps ?? 0);
  return { ...snapshotData, isLive, hasPriority, rateMbps };
}
