export type ApiErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'refused'
  | 'not_found'
  | 'rate_limited'
  | 'invalid_request'
  | 'server_error'
  | 'limit_exceeded'
  | 'not_sent';

/** An HTTP error response of the gateway or the backend. */
export interface ErrorResponseDetails {
  status: number;
  code: string;
  message: string;
  retryAfterSeconds?: number;
}

const ERROR_KIND_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  401: 'unauthorized',
  403: 'refused',
  404: 'not_found',
  409: 'refused',
  429: 'rate_limited',
};

/** The only error type that the API clients reject with. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly response: ErrorResponseDetails | null;

  constructor(kind: ApiErrorKind, message: string, response: ErrorResponseDetails | null = null) {
    super(message);
    this.kind = kind;
    this.response = response;
  }
}

export function createResponseError(response: ErrorResponseDetails): ApiError {
  const defaultKind = response.status >= 500 ? 'server_error' : 'invalid_request';
  return new ApiError(
    ERROR_KIND_BY_STATUS[response.status] ?? defaultKind,
    `Request failed with status ${response.status} and code ${response.code}`,
    response,
  );
}

export function hasErrorKind(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

export function getErrorResponse(error: unknown): ErrorResponseDetails | null {
  return error instanceof ApiError ? error.response : null;
}

/** True when no valid response arrived, so the outcome of a write is unknown. */
export function isTransportError(error: unknown): boolean {
  return hasErrorKind(error, 'unreachable') || hasErrorKind(error, 'timeout');
}
