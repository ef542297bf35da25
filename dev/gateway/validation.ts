import type { z } from 'zod';

import { normalizeMac } from '@/domain/macAddress';
import { normalizeName, validateName } from '@/domain/name';

import { createInvalidRequestError } from './errors';

const MAX_ID_LENGTH = 64;

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldPaths = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw createInvalidRequestError(`Request does not match its schema at [${fieldPaths}]`);
}

export function parseId(id: string): string {
  if (id.length > 0 && id.length <= MAX_ID_LENGTH) return id;
  throw createInvalidRequestError(`id must have 1 to ${MAX_ID_LENGTH} characters`);
}

export function parseMac(rawMac: string): string {
  const mac = normalizeMac(rawMac);
  if (mac !== null) return mac;
  throw createInvalidRequestError(`mac "${rawMac}" is not 12 hex digits`);
}

export function parseName(name: string): string {
  const errorCode = validateName(name);
  if (errorCode === null) return normalizeName(name);
  throw createInvalidRequestError(`name is invalid: ${errorCode}`);
}
