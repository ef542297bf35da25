import type {
  AffectedRecords,
  ClientDevice,
  DeviceEvent,
  ExtenderSetupRequest,
  FinishExtenderSetupRequest,
  GatewayIdentity,
  GatewayInfo,
  GuestNetwork,
  HomeTimeZone,
  MeshNode,
  PairingResponse,
  Profile,
  ProfileSettings,
  Protection,
  SecurityEvent,
  SpeedTestResult,
  UsagePeriod,
  UsageReport,
  WifiConfig,
  WifiCredentials,
} from './generated/types';

export interface DiscoveredGateway extends GatewayIdentity {
  /** `address:port` */
  lanHost: string;
}

export interface PairingAttempt {
  lanHost: string;
  pairingId: string;
  adminCode: string;
}

export interface GatewayCredentials {
  lanHost: string;
  serial: string;
  pairingId: string;
  adminToken: string;
}

export type Pause = Pick<ClientDevice, 'paused' | 'pausedUntil'>;

/**
 * Every operation on the home network. Methods reject with an `ApiError`; the rules of each
 * operation are in docs/gateway-openapi.yaml.
 */
export interface GatewayClient {
  /** Lists the gateways on the local network, supported or not. */
  discover(): Promise<DiscoveredGateway[]>;
  getIdentity(lanHost: string): Promise<DiscoveredGateway>;
  pairGateway(attempt: PairingAttempt): Promise<PairingResponse>;

  /** Selects the gateway that all methods below address. */
  setCredentials(credentials: GatewayCredentials | null): void;
  /** Requires a new identity challenge before the admin token is sent again. */
  resetVerification(): void;
  /** Searches for the paired gateway by serial and returns its current `lanHost`. */
  findPairedGateway(): Promise<string | null>;
  unpairGateway(): Promise<void>;

  getInfo(): Promise<GatewayInfo>;
  setTimeZone(name: string): Promise<HomeTimeZone>;

  getNodes(): Promise<MeshNode[]>;
  renameNode(nodeId: string, name: string): Promise<MeshNode>;
  deleteNode(nodeId: string): Promise<void>;
  restartNode(nodeId: string): Promise<void>;
  startExtenderSetup(setup: ExtenderSetupRequest): Promise<void>;
  finishExtenderSetup(result: FinishExtenderSetupRequest): Promise<MeshNode>;
  cancelExtenderSetup(): Promise<void>;

  getDevices(): Promise<ClientDevice[]>;
  getDeviceEvents(mac: string): Promise<DeviceEvent[]>;
  renameDevice(mac: string, customName: string | null): Promise<AffectedRecords>;
  pauseDevice(mac: string, pause: Pause): Promise<AffectedRecords>;
  assignDevice(mac: string, profileId: string | null): Promise<AffectedRecords>;
  deleteDevice(mac: string): Promise<AffectedRecords>;
  mergeDevices(mac: string, previousMac: string): Promise<AffectedRecords>;
  setPriority(macs: string[]): Promise<AffectedRecords>;

  getProfiles(): Promise<Profile[]>;
  saveProfile(profileId: string, settings: ProfileSettings): Promise<AffectedRecords>;
  deleteProfile(profileId: string): Promise<AffectedRecords>;
  pauseProfile(profileId: string, pause: Pause): Promise<AffectedRecords>;
  setBonusTime(profileId: string, bonusUntil: string | null): Promise<AffectedRecords>;

  getGuest(): Promise<GuestNetwork>;
  setGuest(guest: GuestNetwork): Promise<GuestNetwork>;
  getWifi(): Promise<WifiConfig>;
  setWifi(credentials: WifiCredentials): Promise<WifiConfig>;

  getSpeedTests(): Promise<SpeedTestResult[]>;
  startSpeedTest(testId: string): Promise<SpeedTestResult>;
  getUsage(period: UsagePeriod, mac?: string): Promise<UsageReport>;
  getSecurityEvents(): Promise<SecurityEvent[]>;
  setProtection(isEnabled: boolean): Promise<Protection>;
}
