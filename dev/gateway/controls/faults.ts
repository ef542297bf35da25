import { ApiError, createResponseError } from '@/api/ApiError';

import type { GatewayState, ReadMethodName } from '../state';

const DEFAULT_ERROR_CODE = 'rejected';

export interface Rejection {
  status: number;
  message: string;
  code?: string;
}

export interface TransportFailure {
  kind: 'timeout' | 'unreachable';
  /** True when the gateway applies the write and only the response is lost. */
  isApplied?: boolean;
}

export function createFaultControls(state: GatewayState) {
  return {
    setReachable(isReachable: boolean) {
      state.isReachable = isReachable;
    },
    /** A read captures the state when it starts and returns it after `delayMs`. */
    setReadDelay(delayMs: number) {
      state.readDelayMs = delayMs;
    },
    /** A write is applied after `delayMs`, and not at all if it times out first. */
    setWriteDelay(delayMs: number) {
      state.writeDelayMs = delayMs;
    },
    /** Each call queues one fault. */
    rejectNextWrite({ status, message, code = DEFAULT_ERROR_CODE }: Rejection) {
      const error = createResponseError({ status, code, message });
      state.writeFaults.push({ error, isApplied: false });
    },
    /** A direct call rejects after the write delay. Over HTTP, a timeout takes its full time. */
    failNextWrite({ kind, isApplied = false }: TransportFailure) {
      const error = new ApiError(kind, `Write failed with a simulated error of kind "${kind}"`);
      state.writeFaults.push({ error, isApplied });
    },
    rejectReads(methodName: ReadMethodName, rejection: Rejection | null) {
      if (rejection === null) state.readRejections.delete(methodName);
      else state.readRejections.set(methodName, { code: DEFAULT_ERROR_CODE, ...rejection });
    },
  };
}
