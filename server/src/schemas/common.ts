import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits.js';

/** Unpaired surrogates have no UTF-8 encoding, so MySQL cannot store them. */
export function isPrintable(text: string): boolean {
  return !/[\p{Control}\p{Surrogate}]/u.test(text);
}

export const shortTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .refine(isPrintable, 'Must not contain control characters or unpaired surrogates');

export const instantSchema = z.iso.datetime({ offset: true }).max(MAX_TEXT_LENGTH);

export const errorResponseSchema = z
  .strictObject({
    code: z.enum([
      'invalid_request',
      'invalid_code',
      'unauthorized',
      'not_found',
      'gateway_limit_reached',
      'payload_too_large',
      'rate_limited',
      'internal_error',
      'service_unavailable',
    ]),
    message: z.string().meta({ description: 'Technical detail. Clients branch on `code`.' }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const healthSchema = z.strictObject({ status: z.literal('ok') }).meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;
