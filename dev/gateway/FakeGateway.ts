import { ApiError, hasErrorKind } from '@/api/ApiError';
import type {
  GatewayClient,
  GatewayCredentials,
  PairingAttempt,
  Pause,
} from '@/api/gateway/GatewayClient';
import type {
  ExtenderSetupRequest,
  FinishExtenderSetupRequest,
  GuestNetwork,
  ProfileSettings,
  UsagePeriod,
  WifiCredentials,
} from '@/api/gateway/generated/types';

import { createControls, type GatewayControls } from './controls/createControls';
import { createState, type FakeGatewayOptions } from './createState';
import { ADMIN_CODE } from './defaults';
import * as discovery from './discovery';
import { createRevokedTokenError } from './errors';
import { handleRequest, logRequest, type Operation } from './handleRequest';
import * as devices from './resources/devices';
import * as extenderSetup from './resources/extenderSetup';
import { getInfo, setTimeZone } from './resources/info';
import { deleteNode, getNodes, renameNode, restartNode } from './resources/nodes';
import { createWrongCodeError, pairGateway, unpairGateway } from './resources/pairings';
import { deleteProfile, saveProfile, updateProfileAccess } from './resources/profiles';
import { getDevices, getProfiles } from './resources/records';
import { getSecurityEvents, setProtection } from './resources/security';
import { startSpeedTest } from './resources/speedTests';
import { getUsage } from './resources/usage';
import { setGuest, setWifi } from './resources/wifi';
import type { GatewayState, MethodName } from './state';

/** An in-memory gateway together with its client. `startGatewayServer` serves it over HTTP. */
export class FakeGateway implements GatewayClient {
  readonly adminCode = ADMIN_CODE;
  readonly controls: GatewayControls;
  /** For the HTTP layer. Tests read and change the state through `controls`. */
  readonly state: GatewayState;
  private credentials: GatewayCredentials | null = null;

  constructor(options: FakeGatewayOptions = {}) {
    this.state = createState(options);
    this.controls = createControls(this.state);
  }

  get lanHost(): string {
    return this.state.lanHost;
  }

  get serial(): string {
    return this.state.identity.serial;
  }

  async discover() {
    logRequest(this.state, 'discover');
    return discovery.discoverGateways(this.state);
  }

  async getIdentity(lanHost: string) {
    const otherGateway = discovery.findOtherGateway(this.state, lanHost);
    if (otherGateway) return { ...otherGateway, lanHost };
    return handleRequest(this.state, {
      methodName: 'getIdentity',
      authorizeCaller: (state) => discovery.requireOwnHost(state, lanHost),
      operation: (state) => ({ ...state.identity, lanHost }),
    });
  }

  async pairGateway({ lanHost, pairingId, adminCode }: PairingAttempt) {
    if (discovery.findOtherGateway(this.state, lanHost)) throw createWrongCodeError();
    return handleRequest(this.state, {
      methodName: 'pairGateway',
      authorizeCaller: (state) => discovery.requireOwnHost(state, lanHost),
      operation: (state) => pairGateway(state, pairingId, { adminCode }),
    });
  }

  setCredentials(credentials: GatewayCredentials | null) {
    this.credentials = credentials && { ...credentials };
  }

  resetVerification() {
    // No verification is cached: `sendRequest` verifies the credentials every time.
  }

  async findPairedGateway() {
    const { serial } = this.requireCredentials();
    logRequest(this.state, 'findPairedGateway');
    return serial === this.serial && discovery.isAdvertising(this.state) ? this.lanHost : null;
  }

  async unpairGateway() {
    const { pairingId } = this.requireCredentials();
    return this.sendRequest('unpairGateway', (state) => unpairGateway(state, pairingId));
  }

  getInfo = () => this.sendRequest('getInfo', getInfo);
  setTimeZone = (name: string) =>
    this.sendRequest('setTimeZone', (state) => setTimeZone(state, { name }));

  getNodes = () => this.sendRequest('getNodes', getNodes);
  renameNode = (nodeId: string, name: string) =>
    this.sendRequest('renameNode', (state) => renameNode(state, nodeId, { name }));
  deleteNode = (nodeId: string) =>
    this.sendRequest('deleteNode', (state) => deleteNode(state, nodeId));
  restartNode = (nodeId: string) =>
    this.sendRequest('restartNode', (state) => restartNode(state, nodeId));
  startExtenderSetup = (setup: ExtenderSetupRequest) =>
    this.sendRequest('startExtenderSetup', (state) =>
      extenderSetup.startExtenderSetup(state, setup),
    );
  finishExtenderSetup = (result: FinishExtenderSetupRequest) =>
    this.sendRequest('finishExtenderSetup', (state) =>
      extenderSetup.finishExtenderSetup(state, result),
    );
  cancelExtenderSetup = () =>
    this.sendRequest('cancelExtenderSetup', extenderSetup.cancelExtenderSetup);

  getDevices = () => this.sendRequest('getDevices', getDevices);
  getDeviceEvents = (mac: string) =>
    this.sendRequest('getDeviceEvents', (state) => devices.getDeviceEvents(state, mac));
  renameDevice = (mac: string, customName: string | null) =>
    this.sendRequest('renameDevice', (state) => devices.updateDevice(state, mac, { customName }));
  pauseDevice = (mac: string, { paused, pausedUntil }: Pause) =>
    this.sendRequest('pauseDevice', (state) =>
      devices.updateDevice(state, mac, { paused, pausedUntil }),
    );
  assignDevice = (mac: string, profileId: string | null) =>
    this.sendRequest('assignDevice', (state) => devices.updateDevice(state, mac, { profileId }));
  deleteDevice = (mac: string) =>
    this.sendRequest('deleteDevice', (state) => devices.deleteDevice(state, mac));
  mergeDevices = (mac: string, previousMac: string) =>
    this.sendRequest('mergeDevices', (state) => devices.mergeDevices(state, mac, { previousMac }));
  setPriority = (macs: string[]) =>
    this.sendRequest('setPriority', (state) => devices.setPriority(state, { macs }));

  getProfiles = () => this.sendRequest('getProfiles', getProfiles);
  saveProfile = (profileId: string, settings: ProfileSettings) =>
    this.sendRequest('saveProfile', (state) => saveProfile(state, profileId, settings));
  deleteProfile = (profileId: string) =>
    this.sendRequest('deleteProfile', (state) => deleteProfile(state, profileId));
  pauseProfile = (profileId: string, { paused, pausedUntil }: Pause) =>
    this.sendRequest('pauseProfile', (state) =>
      updateProfileAccess(state, profileId, { paused, pausedUntil }),
    );
  setBonusTime = (profileId: string, bonusUntil: string | null) =>
    this.sendRequest('setBonusTime', (state) =>
      updateProfileAccess(state, profileId, { bonusUntil }),
    );

  getGuest = () => this.sendRequest('getGuest', (state) => state.guest);
  setGuest = (guest: GuestNetwork) =>
    this.sendRequest('setGuest', (state) => setGuest(state, guest));
  getWifi = () => this.sendRequest('getWifi', (state) => state.wifi);
  setWifi = (credentials: WifiCredentials) =>
    this.sendRequest('setWifi', (state) => setWifi(state, credentials));

  getSpeedTests = () => this.sendRequest('getSpeedTests', (state) => state.speedTests);
  startSpeedTest = (testId: string) =>
    this.sendRequest('startSpeedTest', (state) => startSpeedTest(state, testId));
  getUsage = (period: UsagePeriod, mac?: string) =>
    this.sendRequest('getUsage', (state) => getUsage(state, { period, mac }));
  getSecurityEvents = () => this.sendRequest('getSecurityEvents', getSecurityEvents);
  setProtection = (isEnabled: boolean) =>
    this.sendRequest('setProtection', (state) => setProtection(state, { isEnabled }));

  private requireCredentials() {
    if (this.credentials) return this.credentials;
    throw new ApiError('unauthorized', 'No gateway credentials are set; call setCredentials first');
  }

  private async sendRequest<Result>(methodName: MethodName, operation: Operation<Result>) {
    const credentials = this.requireCredentials();
    return handleRequest(this.state, {
      methodName,
      authorizeCaller: (state) => discovery.verifyCredentials(state, credentials),
      operation,
    }).catch((error: unknown) => {
      throw hasErrorKind(error, 'unauthorized') ? createRevokedTokenError() : error;
    });
  }
}
