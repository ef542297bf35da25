import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import type { GatewayLabel } from '@/domain/gatewayLabel';

import type { Runtime } from '../runtime';

export type DiscoveryResult =
  { status: 'access_denied' } | { status: 'done'; gateways: DiscoveredGateway[] };

/** Never rejects: when mDNS fails, the label and a typed address remain. */
export async function discoverGateways({ services, errorLog }: Runtime): Promise<DiscoveryResult> {
  try {
    // A request that raises the permission prompt can fail before the user has answered it.
    if (await services.localNetwork.isAccessDenied()) return { status: 'access_denied' };
    return { status: 'done', gateways: await services.gateway.discover() };
  } catch (error) {
    errorLog.recordError('gateway', error);
    return { status: 'done', gateways: [] };
  }
}

/** Looks at the label's address first, then searches by serial in case the address has changed. */
export async function findLabelledGateway(runtime: Runtime, { lanHost, serial }: GatewayLabel) {
  const gatewayAtHost = lanHost
    ? await runtime.services.gateway.getIdentity(lanHost).catch(() => null)
    : null;
  if (gatewayAtHost?.serial === serial) return gatewayAtHost;

  const result = await discoverGateways(runtime);
  const gateways = result.status === 'done' ? result.gateways : [];
  return gateways.find((gateway) => gateway.serial === serial) ?? null;
}
