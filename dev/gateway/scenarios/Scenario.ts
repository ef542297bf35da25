import type { MeshNode, Profile } from '@/api/gateway/generated/types';

import type { DeviceFields } from '../simulation/entities';

export interface ScenarioDevice extends DeviceFields {
  /** The time since `firstSeen`. Defaults to several months. */
  ageMs?: number;
  /** The time since `lastSeen`. Absent for an online device. */
  offlineMs?: number;
}

export interface Scenario {
  extenders: (Partial<MeshNode> & Pick<MeshNode, 'id' | 'name'>)[];
  devices: ScenarioDevice[];
  profiles: Pick<Profile, 'id' | 'name' | 'filterLevel' | 'schedules'>[];
  requesterMac: string;
  securityEventCount: number;
}
