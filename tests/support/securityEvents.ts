import { randomUUID } from 'node:crypto';

import type { SecurityEvent } from '@/api/gateway/generated/types';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';

/** By default, a site blocked an hour before `TEST_START_TIME`. */
export function createSecurityEvent(fields: Partial<SecurityEvent> = {}): SecurityEvent {
  return {
    id: randomUUID(),
    at: '2027-01-12T10:00:00Z',
    mac: FAMILY_MACS.tv,
    kind: 'site_blocked',
    target: 'prize-claim.example',
    ...fields,
  };
}
