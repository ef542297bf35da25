import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { selectHasContent } from '@/store/network/selectors';

import { DefaultProfileRow } from './DefaultProfileRow';
import { NewDevicesPrompt } from './NewDevicesPrompt';
import { ProfileCard } from './ProfileCard';
import { ProfilesEmptyState } from './ProfilesEmptyState';
import { ProfilesHeader } from './ProfilesHeader';
import { ProfilesSkeleton } from './ProfilesSkeleton';
import { TimeZoneNotice } from './TimeZoneNotice';

export function ProfilesScreen() {
  const refreshNetwork = usePolling();
  const hasContent = useNetwork(selectHasContent);
  const profiles = useNetwork((state) => state.profiles);

  return (
    <ScrollScreen header={<ProfilesHeader />} onRefresh={refreshNetwork}>
      <ConnectionNotice />
      {!hasContent && (
        <ConnectionFallback>
          <ProfilesSkeleton />
        </ConnectionFallback>
      )}
      {hasContent && <TimeZoneNotice />}
      {hasContent && profiles.length === 0 && <ProfilesEmptyState />}
      {profiles.length > 0 && (
        <>
          <NewDevicesPrompt />
          {profiles.map((profile) => (
            <ProfileCard key={profile.id} profile={profile} />
          ))}
          <DefaultProfileRow profiles={profiles} />
        </>
      )}
    </ScrollScreen>
  );
}
