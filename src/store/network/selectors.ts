import type { ClientDevice, HomeTimeZone, Profile } from '@/api/gateway/generated/types';
import { getAccessState, getProfileAccessState, type AccessState } from '@/domain/access';
import { UTC_TIME_ZONE } from '@/domain/homeTime';

import type { NetworkState } from './NetworkStore';
import type { NetworkSnapshot } from './snapshot';

// All devices of a profile share one evaluation of its schedules per state.
const profileAccessCache = new WeakMap<NetworkState, Map<Profile, AccessState>>();

/** True while the last poll succeeded. Values are live, and writes possible, only then. */
export function selectIsLive(state: NetworkState): boolean {
  return state.connectionStatus === 'online';
}

type NetworkStatus = 'online' | 'internetDown' | 'connecting' | 'restarting' | 'notConnected';

/** The summary that headers and badges show. */
export function selectNetworkStatus({ connectionStatus, info }: NetworkState): NetworkStatus {
  if (connectionStatus === 'connecting' || connectionStatus === 'restarting') {
    return connectionStatus;
  }
  if (connectionStatus !== 'online') return 'notConnected';
  return info?.isInternetOnline ? 'online' : 'internetDown';
}

/** True once the device list is known, from the gateway or from the cache. */
export function selectHasContent(state: NetworkState): boolean {
  return state.updatedAtMs !== null;
}

export function selectTimeZone(snapshot: NetworkSnapshot): HomeTimeZone {
  return snapshot.info?.timeZone ?? UTC_TIME_ZONE;
}

export function selectDevices(snapshot: NetworkSnapshot): ClientDevice[] {
  return Object.values(snapshot.devicesByMac);
}

export function selectOnlineDeviceCount(snapshot: NetworkSnapshot): number {
  return selectDevices(snapshot).filter((device) => device.online).length;
}

export function selectNode(snapshot: NetworkSnapshot, nodeId: string | null) {
  return snapshot.nodes.find((node) => node.id === nodeId);
}

export function selectProfile(snapshot: NetworkSnapshot, profileId: string | null) {
  return snapshot.profiles.find((profile) => profile.id === profileId);
}

export function selectProfileAccess(state: NetworkState, profile: Profile): AccessState {
  const accessByProfile = profileAccessCache.get(state) ?? new Map<Profile, AccessState>();
  const access =
    accessByProfile.get(profile) ??
    getProfileAccessState({ profile, now: state.now, timeZone: selectTimeZone(state) });
  profileAccessCache.set(state, accessByProfile.set(profile, access));
  return access;
}

export function selectDeviceAccess(state: NetworkState, device: ClientDevice): AccessState {
  const profile = selectProfile(state, device.profileId);
  return profile && !device.paused
    ? selectProfileAccess(state, profile)
    : getAccessState({ device, profile, now: state.now, timeZone: selectTimeZone(state) });
}
