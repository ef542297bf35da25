import type { z } from 'zod';

import { LIST_LIMITS } from '@/domain/limits';

import { ApiError, hasErrorKind } from '../ApiError';
import { noContentSchema, type HttpMethod } from '../http';
import * as entities from './entitySchemas';
import type { GatewayClient, GatewayCredentials, PairingAttempt, Pause } from './GatewayClient';
import { fetchIdentity, sendGatewayRequest } from './gatewayRequest';
import * as generated from './generated/schemas';
import type {
  ExtenderSetupRequest,
  FinishExtenderSetupRequest,
  GuestNetwork,
  ProfileSettings,
  UsagePeriod,
  WifiCredentials,
} from './generated/types';
import { VerifiedConnection } from './VerifiedConnection';

interface HttpGatewayClientDependencies {
  /** Resolves with the `address:port` of each gateway service that mDNS announces. */
  browseGatewayHosts: () => Promise<string[]>;
  getRandomBytes: (byteCount: number) => Uint8Array;
}

const getNodePath = (nodeId: string) => `/nodes/${encodeURIComponent(nodeId)}`;
const getDevicePath = (mac: string) => `/devices/${encodeURIComponent(mac)}`;
const getProfilePath = (profileId: string) => `/profiles/${encodeURIComponent(profileId)}`;
const getPairingPath = (pairingId: string) => `/pairings/${encodeURIComponent(pairingId)}`;

export class HttpGatewayClient implements GatewayClient {
  private connection: VerifiedConnection | null = null;

  constructor(private readonly dependencies: HttpGatewayClientDependencies) {}

  async discover() {
    const hosts = await this.dependencies.browseGatewayHosts();
    const results = await Promise.allSettled(hosts.map(fetchIdentity));
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }

  getIdentity = fetchIdentity;

  pairGateway = ({ lanHost, pairingId, adminCode }: PairingAttempt) =>
    sendGatewayRequest(lanHost, {
      method: 'PUT',
      path: getPairingPath(pairingId),
      body: { adminCode },
      responseSchema: generated.pairGatewayResponse,
    });

  setCredentials(credentials: GatewayCredentials | null) {
    this.connection = credentials && this.createConnection(credentials);
  }

  resetVerification() {
    this.connection?.resetVerification();
  }

  async findPairedGateway() {
    const { credentials } = this.requireConnection();
    const candidates = (await this.discover()).filter(
      ({ serial }) => serial === credentials.serial,
    );
    let hostWithRevokedToken: string | null = null;
    for (const { lanHost } of candidates) {
      try {
        await this.createConnection({ ...credentials, lanHost }).verifyHost();
        return lanHost;
      } catch (error) {
        if (hasErrorKind(error, 'unauthorized')) hostWithRevokedToken = lanHost;
      }
    }
    return hostWithRevokedToken;
  }

  async unpairGateway() {
    const { pairingId } = this.requireConnection().credentials;
    return this.sendRequest('DELETE', getPairingPath(pairingId), noContentSchema);
  }

  getInfo = () => this.sendRequest('GET', '/info', entities.infoSchema);
  setTimeZone = (name: string) =>
    this.sendRequest('PUT', '/time-zone', generated.setTimeZoneResponse, { name });

  getNodes = () => this.getList('/nodes', generated.getNodesResponseItem, LIST_LIMITS.nodes);
  renameNode = (nodeId: string, name: string) =>
    this.sendRequest('PATCH', getNodePath(nodeId), generated.renameNodeResponse, { name });
  deleteNode = (nodeId: string) => this.sendRequest('DELETE', getNodePath(nodeId), noContentSchema);
  restartNode = (nodeId: string) =>
    this.sendRequest('POST', `${getNodePath(nodeId)}/restart`, noContentSchema);
  startExtenderSetup = (setup: ExtenderSetupRequest) =>
    this.sendRequest('PUT', '/extender-setup', noContentSchema, setup);
  finishExtenderSetup = (result: FinishExtenderSetupRequest) =>
    this.sendRequest('POST', '/extender-setup/finish', generated.getNodesResponseItem, result);
  cancelExtenderSetup = () => this.sendRequest('DELETE', '/extender-setup', noContentSchema);

  getDevices = () => this.getList('/devices', entities.deviceSchema, LIST_LIMITS.devices);
  getDeviceEvents = (mac: string) =>
    this.getList(
      `${getDevicePath(mac)}/events`,
      generated.getDeviceEventsResponseItem,
      LIST_LIMITS.deviceEvents,
    );
  renameDevice = (mac: string, customName: string | null) =>
    this.writeRecords('PATCH', getDevicePath(mac), { customName });
  pauseDevice = (mac: string, { paused, pausedUntil }: Pause) =>
    this.writeRecords('PATCH', getDevicePath(mac), { paused, pausedUntil });
  assignDevice = (mac: string, profileId: string | null) =>
    this.writeRecords('PATCH', getDevicePath(mac), { profileId });
  deleteDevice = (mac: string) => this.writeRecords('DELETE', getDevicePath(mac));
  mergeDevices = (mac: string, previousMac: string) =>
    this.writeRecords('POST', `${getDevicePath(mac)}/merge`, { previousMac });
  setPriority = (macs: string[]) => this.writeRecords('PUT', '/priority', { macs });

  getProfiles = () => this.getList('/profiles', entities.profileSchema, LIST_LIMITS.profiles);
  saveProfile = (profileId: string, settings: ProfileSettings) =>
    this.writeRecords('PUT', getProfilePath(profileId), settings);
  deleteProfile = (profileId: string) => this.writeRecords('DELETE', getProfilePath(profileId));
  pauseProfile = (profileId: string, { paused, pausedUntil }: Pause) =>
    this.writeRecords('PATCH', getProfilePath(profileId), { paused, pausedUntil });
  setBonusTime = (profileId: string, bonusUntil: string | null) =>
    this.writeRecords('PATCH', getProfilePath(profileId), { bonusUntil });

  getGuest = () => this.sendRequest('GET', '/guest', generated.getGuestResponse);
  setGuest = (guest: GuestNetwork) =>
    this.sendRequest('PUT', '/guest', generated.setGuestResponse, guest);
  getWifi = () => this.sendRequest('GET', '/wifi', generated.getWifiResponse);
  setWifi = (credentials: WifiCredentials) =>
    this.sendRequest('PUT', '/wifi', generated.setWifiResponse, credentials);

  getSpeedTests = () =>
    this.getList('/speed-tests', generated.getSpeedTestsResponseItem, LIST_LIMITS.speedTests);
  startSpeedTest = (testId: string) =>
    this.sendRequest(
      'PUT',
      `/speed-tests/${encodeURIComponent(testId)}`,
      generated.startSpeedTestResponse,
    );
  getUsage = (period: UsagePeriod, mac?: string) =>
    this.sendRequest(
      'GET',
      `/usage?${new URLSearchParams(mac ? { period, mac } : { period })}`,
      entities.usageReportSchema,
    );
  getSecurityEvents = () =>
    this.getList('/security/events', entities.securityEventSchema, LIST_LIMITS.securityEvents);
  setProtection = (isEnabled: boolean) =>
    this.sendRequest('PUT', '/security/protection', generated.setProtectionResponse, { isEnabled });

  private createConnection(credentials: GatewayCredentials) {
    return new VerifiedConnection(credentials, this.dependencies.getRandomBytes);
  }

  private requireConnection() {
    if (this.connection) return this.connection;
    throw new ApiError('unauthorized', 'No gateway credentials are set; call setCredentials first');
  }

  private async sendRequest<Result>(
    method: HttpMethod,
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: unknown,
  ) {
    return this.requireConnection().sendRequest({ method, path, responseSchema, body });
  }

  private writeRecords(method: HttpMethod, path: string, body?: unknown) {
    return this.sendRequest(method, path, entities.affectedRecordsSchema, body);
  }

  private async getList<Item>(path: string, itemSchema: z.ZodType<Item>, maxItemCount: number) {
    const items = await this.sendRequest('GET', path, entities.unvalidatedListSchema);
    if (items.length > maxItemCount) {
      throw new ApiError(
        'limit_exceeded',
        `List response has ${items.length} items; maxItemCount is ${maxItemCount}`,
      );
    }
    const validItems = entities.parseValidItems(items, itemSchema);
    // Several invalid items and no valid one indicate another format, not an empty list.
    if (items.length > 1 && validItems.length === 0) {
      throw new ApiError('unreachable', `None of ${items.length} list items matches itemSchema`);
    }
    return validItems;
  }
}
