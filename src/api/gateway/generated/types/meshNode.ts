/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { MeshNodeRole } from './meshNodeRole';
import type { LinkType } from './linkType';
import type { MeshNodeState } from './meshNodeState';

export interface MeshNode {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  /** The room. */
  name: string;
  role: MeshNodeRole;
  /**
   * @minLength 1
   * @maxLength 64
   */
  model: string;
  /** @nullable */
  parentId: string | null;
  backhaul: LinkType;
  /**
   * Null, zero and positive values mean that there is no measurement.
   * @nullable
   */
  signalDbm: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  uplinkMbps: number | null;
  state: MeshNodeState;
  /**
   * @minLength 1
   * @maxLength 64
   */
  firmware: string;
  /** The end of the last start-up. */
  bootedAt: string;
}
