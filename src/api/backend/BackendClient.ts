import type {
  Account,
  CreateSessionRequest,
  DiagnosticsReceipt,
  DiagnosticsReport,
  GatewayRecord,
  Session,
} from './generated/types';

export interface SignInParameters {
  redirectUri: string;
  state: string;
  codeChallenge: string;
}

/** The account server. Methods reject with an `ApiError`. */
export interface BackendClient {
  buildSignInUrl(parameters: SignInParameters): string;
  createSession(request: CreateSessionRequest): Promise<Session>;
  deleteSession(sessionToken: string): Promise<void>;
  getAccount(sessionToken: string): Promise<Account>;
  deleteAccount(sessionToken: string): Promise<void>;
  listGateways(sessionToken: string): Promise<GatewayRecord[]>;
  putGateway(sessionToken: string, record: GatewayRecord): Promise<GatewayRecord>;
  deleteGateway(sessionToken: string, pairingId: string): Promise<void>;
  sendDiagnostics(sessionToken: string, report: DiagnosticsReport): Promise<DiagnosticsReceipt>;
}
