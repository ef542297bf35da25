import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';
import { getErrorCode } from './db/errors.js';

export function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };

  const summary = { type: error.constructor.name, code: getErrorCode(error) };
  // The message and stack of a query error contain parameter values. `query` has placeholders.
  if (error instanceof DrizzleQueryError) return { ...summary, query: error.query };
  if ('sqlMessage' in error) return summary;
  return { ...summary, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
