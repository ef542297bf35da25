import { z } from 'zod';

import { ApiError, createResponseError } from './ApiError';

const NO_CONTENT_STATUS = 204;
const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** The schema of a response with status 204. */
export const noContentSchema = z.undefined();

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface JsonRequest<Result> {
  method: HttpMethod;
  url: string;
  responseSchema: z.ZodType<Result>;
  timeoutMs: number;
  bearerToken?: string;
  body?: unknown;
}

/** Sends one request and returns its validated body. `timeoutMs` covers reading the body. */
export async function sendJsonRequest<Result>(request: JsonRequest<Result>): Promise<Result> {
  const { response, body } = await fetchJson(request);
  if (response.ok) return validateBody(request.responseSchema, body);

  throw createResponseError({
    ...validateBody(errorBodySchema, body),
    status: response.status,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}

async function fetchJson({ method, url, timeoutMs, bearerToken, body }: JsonRequest<unknown>) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        Accept: 'application/json',
        // Native fetch ignores the `cache` option and would keep Wi-Fi passwords in its disk cache.
        'Cache-Control': 'no-cache, no-store',
        ...(bearerToken !== undefined && { Authorization: `Bearer ${bearerToken}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      credentials: 'omit',
      signal: controller.signal,
    });
    const responseBody: unknown =
      response.status === NO_CONTENT_STATUS ? undefined : JSON.parse(await response.text());
    return { response, body: responseBody };
  } catch {
    // Native fetch reports an abort as a generic error or as truncated text, so the signal decides.
    throw controller.signal.aborted
      ? new ApiError('timeout', `${method} request exceeded its timeout of ${timeoutMs} ms`)
      : new ApiError('unreachable', `${method} request received no JSON response`);
  } finally {
    clearTimeout(timer);
  }
}

function validateBody<Result>(schema: z.ZodType<Result>, body: unknown): Result {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fieldPaths = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new ApiError('unreachable', `Response body does not match its schema at [${fieldPaths}]`);
}
