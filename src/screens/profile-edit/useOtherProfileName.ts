import type { ClientDevice } from '@/api/gateway/generated/types';
import { useNetwork } from '@/hooks/useNetwork';

/** Returns a function that names a device's profile, unless that is `editedProfileId`. */
export function useOtherProfileName(editedProfileId: string) {
  const otherProfiles = useNetwork((state) =>
    state.profiles.filter(({ id }) => id !== editedProfileId),
  );
  return ({ profileId }: Pick<ClientDevice, 'profileId'>) =>
    otherProfiles.find(({ id }) => id === profileId)?.name;
}
