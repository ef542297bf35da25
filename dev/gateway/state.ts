import type { ErrorResponseDetails } from '@/api/ApiError';
import type { DiscoveredGateway, GatewayClient } from '@/api/gateway/GatewayClient';
import type {
  ClientDevice,
  DeviceCategory,
  DeviceEvent,
  ExtenderSetupRequest,
  GatewayIdentity,
  GuestNetwork,
  MeshNode,
  Profile,
  Protection,
  SecurityEvent,
  SpeedTestResult,
  WifiConfig,
} from '@/api/gateway/generated/types';
import type { TimeInterval } from '@/domain/scheduleWindows';

export type MethodName = Exclude<keyof GatewayClient, 'setCredentials' | 'resetVerification'>;
export type ReadMethodName = Extract<MethodName, `get${string}`>;
export type LineSpeed = Pick<SpeedTestResult, 'downMbps' | 'upMbps' | 'latencyMs'>;
export type TrafficRates = Pick<LineSpeed, 'downMbps' | 'upMbps'>;
export type DeviceLink = Pick<ClientDevice, 'nodeId' | 'band' | 'signalDbm'>;

/** `deviceMacs` is derived from the `profileId` of the devices. */
export type StoredProfile = Omit<Profile, 'deviceMacs'>;

export interface NodeRestart {
  endsAtMs: number;
  backhaulLink: Pick<MeshNode, 'signalDbm' | 'uplinkMbps'>;
  linksByMac: Map<string, DeviceLink>;
}

export interface ExtenderSetup extends ExtenderSetupRequest {
  startedAtMs: number;
  /** Null until the extender has joined. */
  nodeId: string | null;
}

export interface NextExtender {
  /** Defaults to the model that the setup request names. */
  model?: string;
  delayMs?: number;
}

/** An interval in which a device had internet access. `endMs` is infinite while it still has. */
export interface UsageInterval extends TimeInterval {
  seed: number;
  category: DeviceCategory;
  utcOffsetMinutes: number;
}

export interface WriteFault {
  error: Error;
  isApplied: boolean;
}

/** The records that loading a scenario replaces. */
export interface NetworkState {
  nodes: Map<string, MeshNode>;
  restartsByNodeId: Map<string, NodeRestart>;
  extenderSetup: ExtenderSetup | null;
  devices: Map<string, ClientDevice>;
  /** The size of the scenario. Rates scale with it, so that a join changes no other device. */
  initialDeviceCount: number;
  leaseCount: number;
  requesterMac: string | null;
  eventsByMac: Map<string, DeviceEvent[]>;
  fixedRatesByMac: Map<string, TrafficRates>;
  usageByMac: Map<string, UsageInterval[]>;
  profiles: Map<string, StoredProfile>;
  guest: GuestNetwork;
  wifi: WifiConfig;
  /** Set while the gateway or its radios restart. */
  outageEndsAtMs: number | null;
  speedTests: SpeedTestResult[];
  securityEvents: SecurityEvent[];
}

export interface GatewayState extends NetworkState {
  identity: GatewayIdentity;
  lanHost: string;
  seed: number;
  lastSequenceNumber: number;

  clockOffsetMs: number;
  /** The gateway's time when the state was last synchronised. It is constant within a request. */
  nowMs: number;
  timeZoneName: string;

  tokensByPairingId: Map<string, string>;
  wrongCodeCount: number;
  lockoutEndsAtMs: number | null;

  protection: Protection;
  isReachable: boolean;
  isDiscoverable: boolean;
  otherGateways: DiscoveredGateway[];
  isInternetOnline: boolean;
  lineSpeed: LineSpeed;
  isSpeedTestStalled: boolean;
  trafficFrozenAtMs: number | null;
  nextExtender: NextExtender | null;
  extenderSignalDbm: number | null;

  readDelayMs: number;
  writeDelayMs: number;
  writeFaults: WriteFault[];
  readRejections: Map<MethodName, ErrorResponseDetails>;
  requestLog: MethodName[];
}

export function generateId(state: GatewayState, prefix: string): string {
  state.lastSequenceNumber += 1;
  return `${prefix}-${state.lastSequenceNumber}`;
}
