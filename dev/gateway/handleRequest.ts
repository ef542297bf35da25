import { ApiError, createResponseError } from '@/api/ApiError';
import { READ_TIMEOUT_MS, WRITE_TIMEOUT_MS } from '@/api/gateway/gatewayRequest';

import { createUnreachableError } from './errors';
import { synchronizeState } from './simulation/synchronizeState';
import type { GatewayState, MethodName } from './state';
import { cloneJson } from './values';

const MAX_REQUEST_LOG_LENGTH = 1_000;

export type Operation<Result> = (state: GatewayState) => Result;

export interface IncomingRequest<Result> {
  methodName: MethodName;
  /** Throws when the caller may not run `operation`. */
  authorizeCaller?: Operation<void>;
  operation: Operation<Result>;
}

/** Applies reachability, authorisation, delays and faults, for direct calls and HTTP alike. */
export async function handleRequest<Result>(
  state: GatewayState,
  request: IncomingRequest<Result>,
): Promise<Result> {
  logRequest(state, request.methodName);
  if (!isResponding(state)) throw createUnreachableError();
  request.authorizeCaller?.(state);
  return request.methodName.startsWith('get')
    ? handleRead(state, request)
    : handleWrite(state, request);
}

export function isResponding(state: GatewayState): boolean {
  synchronizeState(state);
  return state.isReachable && state.outageEndsAtMs === null;
}

export function logRequest({ requestLog }: GatewayState, methodName: MethodName): void {
  requestLog.push(methodName);
  if (requestLog.length > MAX_REQUEST_LOG_LENGTH) requestLog.shift();
}

/** The result is captured before the delay, so it can be stale on arrival. */
async function handleRead<Result>(state: GatewayState, request: IncomingRequest<Result>) {
  try {
    const rejection = state.readRejections.get(request.methodName);
    if (rejection) throw createResponseError({ ...rejection });
    return cloneJson(request.operation(state));
  } finally {
    await waitForDelay(state.readDelayMs, READ_TIMEOUT_MS);
  }
}

/** The fault is dequeued on arrival, and the write is applied after the delay. */
async function handleWrite<Result>(state: GatewayState, request: IncomingRequest<Result>) {
  const fault = state.writeFaults.shift();
  if (state.writeDelayMs > 0) {
    await waitForDelay(state.writeDelayMs, WRITE_TIMEOUT_MS);
    if (!isResponding(state)) throw createUnreachableError();
  }
  if (!fault) return cloneJson(request.operation(state));

  try {
    if (fault.isApplied) request.operation(state);
  } catch (error) {
    // An error response is lost in the same way as a result.
    if (!(error instanceof ApiError)) throw error;
  }
  throw fault.error;
}

async function waitForDelay(delayMs: number, timeoutMs: number): Promise<void> {
  if (delayMs <= 0) return;
  await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs >= timeoutMs) {
    throw new ApiError('timeout', `Request exceeded its timeout of ${timeoutMs} ms`);
  }
}
