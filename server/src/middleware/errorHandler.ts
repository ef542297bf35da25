import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { getErrorCode, isDatabaseUnavailable } from '../db/errors.js';
import { HttpError, ServiceUnavailableError, UnauthorizedError } from '../errors.js';
import type { ErrorResponse } from '../schemas/common.js';
import { renderErrorPage } from '../views/pages.js';

const MAX_REPORTED_ISSUES = 5;

// Express and its body parsers report unreadable input as an error with a 4xx `status`.
const parserErrorSchema = z.object({ status: z.number().min(400).max(499) });

function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof z.ZodError) {
    return new HttpError(400, 'invalid_request', describeIssues(error));
  }
  if (isDatabaseUnavailable(error)) {
    return new ServiceUnavailableError('The database is unavailable.');
  }
  // Every foreign key refers to an account, so the account was deleted during this request.
  if (getErrorCode(error) === 'ER_NO_REFERENCED_ROW_2') return new UnauthorizedError();

  const parserStatus = parserErrorSchema.safeParse(error).data?.status;
  if (parserStatus === 413) {
    return new HttpError(413, 'payload_too_large', 'The request body exceeds the size limit.');
  }
  if (parserStatus !== undefined) {
    return new HttpError(400, 'invalid_request', 'The request URL or body cannot be parsed.');
  }
  return new HttpError(500, 'internal_error', 'Unexpected server error.');
}

export function sendError(response: Response, error: unknown): void {
  // A handler that outlives its deadline fails here, after the 503 has been sent.
  if (response.headersSent) return;

  const { status, headers, code, message } = convertToHttpError(error);
  // pino-http adds `response.err` to the request's log entry.
  if (status >= 500 && error instanceof Error) response.err = error;

  response.status(status).set(headers);
  if (response.locals.isPage === true) {
    response.send(renderErrorPage(status));
  } else {
    response.json({ code, message } satisfies ErrorResponse);
  }
}

/** Makes `sendError` answer in HTML instead of JSON. */
export const markPageRequest: RequestHandler = (_request, response, next) => {
  response.locals.isPage = true;
  next();
};

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, 'not_found', 'No route matches this method and path.');
};

// eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters.
export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  sendError(response, error);
};
