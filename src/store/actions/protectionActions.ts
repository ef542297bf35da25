import type { Protection } from '@/api/gateway/generated/types';

import { runOptimisticWrite } from '../network/optimisticWrite';
import type { NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';

export function setProtection(runtime: Runtime, isEnabled: boolean) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchProtection(snapshot, { isEnabled }),
    sendRequest: (gateway) => gateway.setProtection(isEnabled),
    applyResponse: patchProtection,
  });
}

function patchProtection(snapshot: NetworkSnapshot, fields: Partial<Protection>): NetworkSnapshot {
  const { info } = snapshot;
  return { ...snapshot, info: info && { ...info, protection: { ...info.protection, ...fields } } };
}
