import type { RequestHandler } from 'express';
import { ServiceUnavailableError } from '../errors.js';
import { REQUEST_DEADLINE_MS } from '../limits.js';
import { sendError } from './errorHandler.js';

/** Answers 503 when the handler has not responded in time, as happens while MySQL is frozen. */
export const enforceDeadline: RequestHandler = (_request, response, next) => {
  const timer = setTimeout(() => {
    const message = `The request exceeded its deadline of ${REQUEST_DEADLINE_MS} ms.`;
    sendError(response, new ServiceUnavailableError(message));
  }, REQUEST_DEADLINE_MS);
  response.on('close', () => clearTimeout(timer));
  next();
};
