import { t } from 'i18next';

import { getRestartStatus, type NodeRestart, type RestartPoll } from '@/domain/nodeRestart';

import { showErrorToast, showSuccessToast } from '../overlay';
import type { Runtime } from '../runtime';
import type { NetworkState } from './NetworkStore';
import { selectNode } from './selectors';

export function selectRestart(state: NetworkState, nodeId: string): NodeRestart | undefined {
  return state.restarts.find(({ node }) => node.id === nodeId);
}

export function selectIsRestarting(state: NetworkState, nodeId: string): boolean {
  return selectRestart(state, nodeId)?.hasTimedOut === false;
}

/** Shows a toast for each restart that `poll` ends, and returns the remaining restarts. */
export function resolveRestarts(runtime: Runtime, poll: RestartPoll): NodeRestart[] {
  const state = runtime.network.getState();
  const remainingRestarts: NodeRestart[] = [];
  for (const restart of state.restarts) {
    const status = getRestartStatus(restart, poll);
    const { name } = selectNode(state, restart.node.id) ?? restart.node;
    if (status === 'finished') showSuccessToast(runtime, t('node.restart.finished', { name }));
    if (status === 'not_started') showErrorToast(runtime, t('node.restart.notStarted', { name }));
    if (status === 'pending') remainingRestarts.push(restart);
    if (status === 'timed_out') remainingRestarts.push({ ...restart, hasTimedOut: true });
  }
  return remainingRestarts;
}
