import type { MeshNode } from '@/api/gateway/generated/types';

export const RESTART_TIMEOUT_MS = 180_000;
/** A node that is still online this long after the request has not received it. */
export const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface NodeRestart {
  /** The record from before the restart. */
  node: MeshNode;
  /** On the phone's clock. */
  requestedAtMs: number;
  hasTimedOut: boolean;
}

type RestartStatus = 'pending' | 'timed_out' | 'finished' | 'not_started' | 'node_removed';

export interface RestartPoll {
  /** Null when the gateway did not answer. */
  nodes: MeshNode[] | null;
  startedAtMs: number;
}

/** Only a poll that started after a deadline can report its timeout. */
export function getRestartStatus(restart: NodeRestart, poll: RestartPoll): RestartStatus {
  const node = poll.nodes?.find(({ id }) => id === restart.node.id);
  const elapsedMs = poll.startedAtMs - restart.requestedAtMs;
  if (poll.nodes && !node) return 'node_removed';
  if (node?.state === 'online') {
    if (Date.parse(node.bootedAt) > Date.parse(restart.node.bootedAt)) return 'finished';
    if (elapsedMs >= SHUTDOWN_TIMEOUT_MS) return 'not_started';
  }
  return elapsedMs >= RESTART_TIMEOUT_MS ? 'timed_out' : 'pending';
}

export function isGatewayRestarting(restarts: NodeRestart[]): boolean {
  return restarts.some(({ node, hasTimedOut }) => node.role === 'gateway' && !hasTimedOut);
}
