import { createHash, randomUUID } from 'node:crypto';

import { ApiError, createResponseError } from '@/api/ApiError';

function createAccount(authSubject, displayName) {
  return { id: randomUUID(), authSubject, displayName, createdAt: '2026-11-02T09:00:00.000Z' };
}

export const OWNER_ACCOUNT = createAccount('owner@example.com', 'Test owner');
export const OTHER_ACCOUNT = createAccount('other@example.com', null);

/** An in-memory `BackendClient`. */
export class FakeBackend {
  /** While set to an `ApiErrorKind`, every request fails with it. */
  failureKind = null;
  accountByToken = new Map();
  grantByCode = new Map();
  records = [];
  reports = [];

  /** Does what the sign-in page does, and returns its redirect URL. */
  approveSignIn(signInUrl, account) {
    const { redirectUri, state, codeChallenge } = Object.fromEntries(
      new URL(signInUrl).searchParams,
    );
    const code = randomUUID();
    this.grantByCode.set(code, { account, codeChallenge });
    return `${redirectUri}?${new URLSearchParams({ code, state })}`;
  }

  getRecords(account) {
    return this.records.filter((record) => record.accountId === account.id);
  }

  buildSignInUrl = (parameters) =>
    `https://backend.example/sign-in?${new URLSearchParams(parameters)}`;

  async createSession({ code, codeVerifier }) {
    this.throwIfFailing();
    const grant = this.grantByCode.get(code);
    this.grantByCode.delete(code);
    if (grant?.codeChallenge !== createHash('sha256').update(codeVerifier).digest('base64url')) {
      throw createResponseError({ status: 400, code: 'invalid_code', message: '' });
    }
    const token = randomUUID();
    this.accountByToken.set(token, grant.account);
    return { token };
  }

  async deleteSession(token) {
    this.requireAccount(token);
    this.accountByToken.delete(token);
  }

  async getAccount(token) {
    return this.requireAccount(token);
  }

  async deleteAccount(token) {
    const account = this.requireAccount(token);
    this.records = this.records.filter((record) => record.accountId !== account.id);
    this.accountByToken.delete(token);
  }

  async listGateways(token) {
    return this.getRecords(this.requireAccount(token));
  }

  async putGateway(token, record) {
    await this.deleteGateway(token, record.id);
    this.records.push({ ...record, accountId: this.requireAccount(token).id });
    return record;
  }

  async deleteGateway(token, pairingId) {
    const account = this.requireAccount(token);
    this.records = this.records.filter(
      ({ id, accountId }) => id !== pairingId || accountId !== account.id,
    );
  }

  async sendDiagnostics(token, report) {
    this.requireAccount(token);
    this.reports.push(report);
    return { reference: `TEST-000${this.reports.length}` };
  }

  throwIfFailing() {
    if (this.failureKind)
      throw new ApiError(this.failureKind, `failureKind is ${this.failureKind}`);
  }

  requireAccount(token) {
    this.throwIfFailing();
    const account = this.accountByToken.get(token);
    if (!account) throw createResponseError({ status: 401, code: 'unauthorized', message: '' });
    return account;
  }
}
