/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { DeviceCategory } from './deviceCategory';
import type { LinkType } from './linkType';
import type { ClientDeviceBand } from './clientDeviceBand';

export interface ClientDevice {
  mac: string;
  /** @nullable */
  customName: string | null;
  /** @nullable */
  vendor: string | null;
  /** @nullable */
  model: string | null;
  category: DeviceCategory;
  /** @nullable */
  ip: string | null;
  /**
   * Null while offline.
   * @nullable
   */
  nodeId: string | null;
  linkType: LinkType;
  /**
   * GHz. Null for wired and offline devices.
   * @nullable
   */
  band: ClientDeviceBand;
  /**
   * Null, zero and positive values mean that there is no measurement.
   * @nullable
   */
  signalDbm: number | null;
  /**
   * Current traffic, down plus up. Null while offline.
   * @minimum 0
   * @nullable
   */
  rateMbps: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  downMbps: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  upMbps: number | null;
  online: boolean;
  paused: boolean;
  /**
   * The instant at which the pause ends. Null pauses until resumed.
   * @nullable
   */
  pausedUntil: string | null;
  /** @nullable */
  profileId: string | null;
  /**
   * @minimum 1
   * @maximum 3
   * @nullable
   */
  priorityRank: number | null;
  isGuest: boolean;
  firstSeen: string;
  lastSeen: string;
}
