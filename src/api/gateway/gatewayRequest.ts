import type { z } from 'zod';

import { parseLanHost } from '@/domain/lanHost';

import { ApiError } from '../ApiError';
import { sendJsonRequest, type HttpMethod } from '../http';
import type { DiscoveredGateway } from './GatewayClient';
import { getIdentityResponse } from './generated/schemas';

export const READ_TIMEOUT_MS = 4_000;
export const WRITE_TIMEOUT_MS = 8_000;

export interface GatewayRequest<Result> {
  method: HttpMethod;
  path: string;
  responseSchema: z.ZodType<Result>;
  body?: unknown;
  bearerToken?: string;
  timeoutMs?: number;
}

export async function sendGatewayRequest<Result>(
  lanHost: string,
  { path, ...request }: GatewayRequest<Result>,
): Promise<Result> {
  const localHost = parseLanHost(lanHost);
  if (localHost === null) {
    throw new ApiError('unreachable', `lanHost "${lanHost}" is not a local network address`);
  }
  return sendJsonRequest({
    url: `http://${localHost}/api/v1${path}`,
    timeoutMs: request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    ...request,
  });
}

export async function fetchIdentity(lanHost: string): Promise<DiscoveredGateway> {
  const identity = await sendGatewayRequest(lanHost, {
    method: 'GET',
    path: '/identity',
    responseSchema: getIdentityResponse,
  });
  return { ...identity, lanHost };
}
