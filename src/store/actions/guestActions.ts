import type { GuestNetwork } from '@/api/gateway/generated/types';
import { getGuestExpiry, isGuestNetworkOn } from '@/domain/guest';
import { generateWifiPassword } from '@/domain/wifi';

import { runOptimisticWrite } from '../network/optimisticWrite';
import type { Runtime } from '../runtime';

/** The gateway replaces the whole record, so `changes` is sent merged into the confirmed one. */
export function updateGuestNetwork(runtime: Runtime, changes: Partial<GuestNetwork>) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => ({
      ...snapshot,
      guest: snapshot.guest && { ...snapshot.guest, ...changes },
    }),
    sendRequest: async (gateway, { guest }) => {
      // A record from the cache has no password.
      const currentGuest = guest?.password
        ? { ...guest, password: guest.password }
        : await gateway.getGuest();
      return gateway.setGuest({ ...currentGuest, ...changes });
    },
    applyResponse: (snapshot, guest) => ({ ...snapshot, guest }),
  });
}

/** Without `isPasswordRenewed`, the devices of earlier guests reconnect automatically. */
export function enableGuestNetwork(
  runtime: Runtime,
  { isPasswordRenewed }: { isPasswordRenewed: boolean },
) {
  const { network, services } = runtime;
  return updateGuestNetwork(runtime, {
    enabled: true,
    expiresAt: getGuestExpiry(network.getState().guest?.durationMinutes ?? null, network.getNow()),
    ...(isPasswordRenewed && { password: generateWifiPassword(services.random.getRandomBytes) }),
  });
}

export function disableGuestNetwork(runtime: Runtime) {
  return updateGuestNetwork(runtime, { enabled: false, expiresAt: null });
}

/** While the guest network is on, `durationMinutes` counts from now. Null is no limit. */
export function setGuestDuration(runtime: Runtime, durationMinutes: number | null) {
  const { guest } = runtime.network.getState();
  const now = runtime.network.getNow();
  const isOn = guest !== null && isGuestNetworkOn(guest, now);
  return updateGuestNetwork(runtime, {
    durationMinutes,
    ...(isOn && { expiresAt: getGuestExpiry(durationMinutes, now) }),
  });
}
