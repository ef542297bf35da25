import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { ApiError, getErrorResponse, hasErrorKind, isTransportError } from '../ApiError';
import type { GatewayCredentials } from './GatewayClient';
import {
  fetchIdentity,
  READ_TIMEOUT_MS,
  sendGatewayRequest,
  type GatewayRequest,
} from './gatewayRequest';
import { answerChallengeResponse } from './generated/schemas';

const NONCE_BYTE_COUNT = 16;

/**
 * Sends the admin token only after the host has proved that it already holds it. On another
 * network, an unrelated router often has the same address as the paired gateway.
 */
export class VerifiedConnection {
  private verification: Promise<void> | null = null;

  constructor(
    readonly credentials: GatewayCredentials,
    private readonly getRandomBytes: (byteCount: number) => Uint8Array,
  ) {}

  resetVerification(): void {
    this.verification = null;
  }

  /** Concurrent callers share one challenge. */
  async verifyHost(): Promise<void> {
    this.verification ??= this.runChallenge().catch((error: unknown) => {
      this.resetVerification();
      throw error;
    });
    const { verification } = this;
    await verification;
    // After a reset during the challenge, another host may have the address.
    if (this.verification !== verification) await this.verifyHost();
  }

  async sendRequest<Result>(request: GatewayRequest<Result>): Promise<Result> {
    await this.verifyHost();
    const { lanHost, adminToken } = this.credentials;
    try {
      return await sendGatewayRequest(lanHost, { ...request, bearerToken: adminToken });
    } catch (error) {
      const isTokenRejected = hasErrorKind(error, 'unauthorized');
      if (isTokenRejected || isTransportError(error)) this.resetVerification();
      throw isTokenRejected ? await this.classifyRejection() : error;
    }
  }

  private async runChallenge(): Promise<void> {
    const { lanHost, pairingId, adminToken } = this.credentials;
    const nonce = bytesToHex(this.getRandomBytes(NONCE_BYTE_COUNT));
    const { nonceHmac } = await sendGatewayRequest(lanHost, {
      method: 'POST',
      path: '/challenge',
      body: { pairingId, nonce },
      responseSchema: answerChallengeResponse,
      timeoutMs: READ_TIMEOUT_MS,
    }).catch(async (error: unknown) => {
      if (isTransportError(error)) throw error;
      if (getErrorResponse(error)?.code === 'pairing_not_found') {
        throw await this.classifyRejection();
      }
      throw new ApiError('unreachable', 'Host at lanHost rejected the identity challenge');
    });

    if (nonceHmac !== bytesToHex(hmac(sha256, utf8ToBytes(adminToken), utf8ToBytes(nonce)))) {
      throw new ApiError('unreachable', 'Host at lanHost returned an incorrect nonceHmac');
    }
  }

  /** A rejected pairing means a revoked token only if the host is the paired gateway. */
  private async classifyRejection(): Promise<ApiError> {
    const { serial } = await fetchIdentity(this.credentials.lanHost).catch(() => ({
      serial: null,
    }));
    return serial === this.credentials.serial
      ? new ApiError('unauthorized', 'The paired gateway has revoked the admin token')
      : new ApiError('unreachable', 'Host at lanHost does not report the paired serial');
  }
}
