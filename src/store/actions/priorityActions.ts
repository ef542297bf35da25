import { t } from 'i18next';

import { LIST_LIMITS } from '@/domain/limits';
import { moveToIndex } from '@/domain/priorityOrder';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { selectDevices } from '../network/selectors';
import { applyAffectedRecords, patchDevice, type NetworkSnapshot } from '../network/snapshot';
import { showErrorToast } from '../overlay';
import type { Runtime } from '../runtime';

/** The priority devices in rank order. */
export function selectPriorityMacs(snapshot: NetworkSnapshot): string[] {
  return selectDevices(snapshot)
    .filter((device) => device.priorityRank !== null)
    .sort((first, second) => (first.priorityRank ?? 0) - (second.priorityRank ?? 0))
    .map((device) => device.mac);
}

/** Ranks `macs` from 1 and clears every other rank. Addresses without a record are skipped. */
export function applyPriorityOrder(snapshot: NetworkSnapshot, macs: string[]): NetworkSnapshot {
  const rankedMacs = macs
    .filter((mac) => mac in snapshot.devicesByMac)
    .slice(0, LIST_LIMITS.priorityDevices);
  return [...new Set([...selectPriorityMacs(snapshot), ...rankedMacs])].reduce((result, mac) => {
    const index = rankedMacs.indexOf(mac);
    return patchDevice(result, mac, { priorityRank: index === -1 ? null : index + 1 });
  }, snapshot);
}

/** Returns whether a rank is free. When none is, shows the refusal toast with its haptic. */
export function checkPriorityCapacity(runtime: Runtime): boolean {
  const isFull =
    selectPriorityMacs(runtime.network.getState()).length >= LIST_LIMITS.priorityDevices;
  if (isFull) showErrorToast(runtime, t('priority.limitReached'));
  return !isFull;
}

/** Gives the device the last rank, if one is free. */
export async function addPriority(runtime: Runtime, mac: string): Promise<void> {
  if (hasPriority(runtime, mac) || !checkPriorityCapacity(runtime)) return;
  await writePriorityOrder(runtime, (macs) => (macs.includes(mac) ? macs : [...macs, mac]));
}

export async function removePriority(runtime: Runtime, mac: string): Promise<void> {
  await writePriorityOrder(runtime, (macs) => macs.filter((otherMac) => otherMac !== mac));
}

export function togglePriority(runtime: Runtime, mac: string): Promise<void> {
  return hasPriority(runtime, mac) ? removePriority(runtime, mac) : addPriority(runtime, mac);
}

/** Moves a priority device to the zero-based `targetIndex`. */
export async function movePriority(runtime: Runtime, mac: string, targetIndex: number) {
  if (selectPriorityMacs(runtime.network.getState())[targetIndex] === mac) return;
  await writePriorityOrder(runtime, (macs) => moveToIndex(macs, mac, targetIndex));
}

function hasPriority({ network }: Runtime, mac: string): boolean {
  return selectPriorityMacs(network.getState()).includes(mac);
}

/**
 * The gateway replaces the whole list, so the request applies `updateMacs` to the confirmed order.
 * Applying it to the visible order would resend the change of an earlier write that failed.
 */
function writePriorityOrder(runtime: Runtime, updateMacs: (macs: string[]) => string[]) {
  runtime.services.haptics.playSelection();
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) =>
      applyPriorityOrder(snapshot, updateMacs(selectPriorityMacs(snapshot))),
    sendRequest: (gateway, confirmed) =>
      gateway.setPriority(updateMacs(selectPriorityMacs(confirmed))),
    applyResponse: applyAffectedRecords,
  });
}
