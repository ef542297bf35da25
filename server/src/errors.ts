import type { ErrorResponse } from './schemas/common.js';

/** A refusal whose `code` and `message` are safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorResponse['code'],
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'unauthorized', 'The bearer token is missing, expired or revoked.', {
      'WWW-Authenticate': 'Bearer',
    });
  }
}

export class RateLimitError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', `Rate limit exceeded. Retry in ${retryAfterSeconds} s.`, {
      'Retry-After': String(retryAfterSeconds),
    });
  }
}

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

export class ServiceUnavailableError extends HttpError {
  constructor(message: string) {
    super(503, 'service_unavailable', message, {
      'Retry-After': String(UNAVAILABLE_RETRY_AFTER_SECONDS),
    });
  }
}

/** A problem with the environment. Its `message` tells the operator what to do. */
export class SetupError extends Error {}
