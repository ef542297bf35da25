import { isGuestNetworkOn } from '@/domain/guest';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectDevices, selectIsLive } from '@/store/network/selectors';

export type GuestView = NonNullable<ReturnType<typeof selectGuestView>>;

/** What Guest Access shows. Null until the guest network is known. */
export function selectGuestView(state: NetworkState) {
  const { guest, now } = state;
  const savedGuest = state.confirmed.guest;
  if (guest === null || savedGuest === null) return null;

  const { ssid, durationMinutes } = guest;
  const isLive = selectIsLive(state);
  // Offline, a password that is still in memory may have been changed from another phone.
  const password = isLive || state.connectionStatus === 'connecting' ? guest.password : null;
  const isOn = isGuestNetworkOn(guest, now);
  const isSaved =
    isGuestNetworkOn(savedGuest, now) &&
    savedGuest.ssid === ssid &&
    savedGuest.password === password;
  const guestDevices = selectDevices(state).filter((device) => device.isGuest && device.online);
  return {
    isOn,
    ssid,
    password,
    durationMinutes,
    canEdit: isLive,
    /** Null unless these credentials would let a guest join now. */
    activeCredentials: isOn && isSaved && password !== null ? { ssid, password } : null,
    /** Null while the count is not live. */
    guestCount: isLive ? guestDevices.length : null,
  };
}
