import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { createResponseError, type ApiError } from '@/api/ApiError';
import { answerChallengeBody, pairGatewayBody } from '@/api/gateway/generated/schemas';
import type { ChallengeResponse, PairingResponse } from '@/api/gateway/generated/types';
import { normalizeAdminCode } from '@/domain/adminCode';

import { ADMIN_CODE } from '../defaults';
import { createNotFoundError } from '../errors';
import { generateId, type GatewayState } from '../state';
import { parseId, parseInput } from '../validation';

const MAX_WRONG_CODE_COUNT = 5;
const LOCKOUT_DURATION_MS = 5 * millisecondsInMinute;

export function pairGateway(
  state: GatewayState,
  pairingId: string,
  body: unknown,
): PairingResponse {
  const { adminCode } = parseInput(pairGatewayBody, body);
  if (state.lockoutEndsAtMs !== null) {
    throw createResponseError({
      status: 429,
      code: 'too_many_attempts',
      message: 'Too many wrong codes. Try again in a few minutes.',
      retryAfterSeconds: Math.ceil((state.lockoutEndsAtMs - state.nowMs) / millisecondsInSecond),
    });
  }
  if (normalizeAdminCode(adminCode) !== ADMIN_CODE) {
    recordWrongCode(state);
    throw createWrongCodeError();
  }
  state.wrongCodeCount = 0;
  return { adminToken: issueToken(state, parseId(pairingId)) };
}

export function unpairGateway(state: GatewayState, pairingId: string): void {
  state.tokensByPairingId.delete(pairingId);
}

/** Tokens are reproducible, like all of the fake's data. Firmware must generate random ones. */
export function issueToken(state: GatewayState, pairingId: string): string {
  const adminToken =
    state.tokensByPairingId.get(pairingId) ??
    bytesToHex(sha256(utf8ToBytes(generateId(state, state.identity.serial + pairingId))));
  state.tokensByPairingId.set(pairingId, adminToken);
  return adminToken;
}

export function requireToken(state: GatewayState, adminToken: string | undefined): void {
  if ([...state.tokensByPairingId.values()].some((token) => token === adminToken)) return;
  throw createResponseError({
    status: 401,
    code: 'unauthorized',
    message: 'The admin token is missing or revoked',
  });
}

export function answerChallenge(state: GatewayState, body: unknown): ChallengeResponse {
  const { pairingId, nonce } = parseInput(answerChallengeBody, body);
  const adminToken = state.tokensByPairingId.get(pairingId);
  if (adminToken === undefined) {
    throw createNotFoundError('pairing_not_found', `No pairing has id "${pairingId}"`);
  }
  return { nonceHmac: bytesToHex(hmac(sha256, utf8ToBytes(adminToken), utf8ToBytes(nonce))) };
}

export function createWrongCodeError(): ApiError {
  return createResponseError({
    status: 403,
    code: 'wrong_admin_code',
    message: 'That code does not match the one on the label.',
  });
}

function recordWrongCode(state: GatewayState): void {
  state.wrongCodeCount += 1;
  if (state.wrongCodeCount < MAX_WRONG_CODE_COUNT) return;
  state.wrongCodeCount = 0;
  state.lockoutEndsAtMs = state.nowMs + LOCKOUT_DURATION_MS;
}
