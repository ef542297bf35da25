import { ApiError, createResponseError } from '@/api/ApiError';

export function createInvalidRequestError(message: string): ApiError {
  return createResponseError({ status: 400, code: 'invalid_request', message });
}

export function createNotFoundError(code: string, message: string): ApiError {
  return createResponseError({ status: 404, code, message });
}

/** The app shows `message` to the owner. */
export function createConflictError(code: string, message: string): ApiError {
  return createResponseError({ status: 409, code, message });
}

export function createUnreachableError(): ApiError {
  return new ApiError('unreachable', 'The expected gateway does not respond at lanHost');
}

/** `HttpGatewayClient` reports every 401 of the paired gateway in this form, with no response. */
export function createRevokedTokenError(): ApiError {
  return new ApiError('unauthorized', 'The paired gateway has revoked the admin token');
}
