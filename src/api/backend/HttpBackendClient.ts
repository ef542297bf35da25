import { noContentSchema, sendJsonRequest, type JsonRequest } from '../http';
import type { BackendClient, SignInParameters } from './BackendClient';
import * as generated from './generated/schemas';
import type { CreateSessionRequest, DiagnosticsReport, GatewayRecord } from './generated/types';

const BACKEND_TIMEOUT_MS = 10_000;

export class HttpBackendClient implements BackendClient {
  private readonly baseUrl: string;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl.replace(/\/+$/, '');
  }

  buildSignInUrl({ redirectUri, state, codeChallenge }: SignInParameters) {
    const query = { redirect_uri: redirectUri, state, code_challenge: codeChallenge };
    return `${this.baseUrl}/sign-in?${new URLSearchParams(query)}`;
  }

  createSession(body: CreateSessionRequest) {
    const responseSchema = generated.createSession201Response;
    return this.sendRequest('/session', { method: 'POST', body, responseSchema });
  }

  deleteSession(bearerToken: string) {
    return this.deleteResource('/session', bearerToken);
  }

  getAccount(bearerToken: string) {
    const responseSchema = generated.getAccount200Response;
    return this.sendRequest('/me', { method: 'GET', bearerToken, responseSchema });
  }

  deleteAccount(bearerToken: string) {
    return this.deleteResource('/me', bearerToken);
  }

  async listGateways(bearerToken: string) {
    const responseSchema = generated.listGateways200Response;
    const list = await this.sendRequest('/gateways', {
      method: 'GET',
      bearerToken,
      responseSchema,
    });
    return list.gateways;
  }

  putGateway(bearerToken: string, { id, model, serial, pairedAt }: GatewayRecord) {
    return this.sendRequest(`/gateways/${id}`, {
      method: 'PUT',
      bearerToken,
      body: { model, serial, pairedAt },
      responseSchema: generated.putGateway200Response,
    });
  }

  deleteGateway(bearerToken: string, pairingId: string) {
    return this.deleteResource(`/gateways/${pairingId}`, bearerToken);
  }

  sendDiagnostics(bearerToken: string, body: DiagnosticsReport) {
    const responseSchema = generated.sendDiagnostics201Response;
    return this.sendRequest('/diagnostics', { method: 'POST', bearerToken, body, responseSchema });
  }

  private deleteResource(path: string, bearerToken: string) {
    return this.sendRequest(path, {
      method: 'DELETE',
      bearerToken,
      responseSchema: noContentSchema,
    });
  }

  private sendRequest<Result>(
    path: string,
    request: Omit<JsonRequest<Result>, 'url' | 'timeoutMs'>,
  ) {
    return sendJsonRequest({ ...request, url: this.baseUrl + path, timeoutMs: BACKEND_TIMEOUT_MS });
  }
}
