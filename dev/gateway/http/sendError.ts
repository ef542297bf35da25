import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import { getErrorResponse, hasErrorKind, type ErrorResponseDetails } from '@/api/ApiError';

/** Express raises these for a malformed path or body. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

export function sendError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  // The request stays unanswered until the client aborts it.
  if (hasErrorKind(error, 'timeout')) return;
  if (hasErrorKind(error, 'unreachable')) {
    request.socket.destroy();
    return;
  }

  const details = getErrorResponse(error) ?? describeClientError(error);
  if (!details) return next(error);
  const { status, code, message, retryAfterSeconds } = details;
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ code, message });
}

function describeClientError(error: unknown): ErrorResponseDetails | null {
  const result = clientErrorSchema.safeParse(error);
  return result.success ? { ...result.data, code: 'invalid_request' } : null;
}
