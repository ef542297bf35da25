import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import { enableGuestNetwork } from '@/store/actions/guestActions';
import { DEFAULT_POLLING_PLAN, type PollingPlan } from '@/store/network/Poller';

import { DurationSection } from './DurationSection';
import { GuestCredentialsCard, type GuestField } from './GuestCredentialsCard';
import { GuestNameSheet } from './GuestNameSheet';
import { GuestPasswordSheet } from './GuestPasswordSheet';
import { GuestQrCard } from './GuestQrCard';
import { GuestStatusCard } from './GuestStatusCard';
import { selectGuestView } from './guestView';
import { InvitationCard } from './InvitationCard';

const POLLING_PLAN: PollingPlan = {
  ...DEFAULT_POLLING_PLAN,
  resources: [...DEFAULT_POLLING_PLAN.resources, 'guest'],
};

export function GuestAccessScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const refreshNetwork = usePolling(POLLING_PLAN);
  const guest = useNetwork(selectGuestView);
  const [editedField, setEditedField] = useState<GuestField | null>(null);
  // Each period starts with a new password unless the owner opts out or has just chosen one.
  const [isPasswordRenewed, setIsPasswordRenewed] = useState(true);
  const closeSheet = () => setEditedField(null);
  const header = <StackHeader title={t('guest.title')} />;

  async function enableNetwork() {
    const { isSuccess } = await enableGuestNetwork(runtime, { isPasswordRenewed });
    if (isSuccess) setIsPasswordRenewed(true);
  }

  function shareCredentials() {
    if (!guest?.activeCredentials) return;
    void runtime.services.system.shareText(t('guest.shareMessage', guest.activeCredentials));
  }

  if (guest === null) {
    return (
      <ScrollScreen header={header} onRefresh={refreshNetwork}>
        <ConnectionFallback>
          <SkeletonRows rowCount={1} />
          <Card>
            <SkeletonBlock height={220} />
          </Card>
          <SkeletonRows rowCount={2} />
        </ConnectionFallback>
      </ScrollScreen>
    );
  }

  const footer = guest.isOn ? (
    <Button
      icon={Share}
      label={t('guest.share')}
      isDisabled={guest.activeCredentials === null}
      onPress={shareCredentials}
    />
  ) : (
    <Button label={t('guest.turnOn')} isDisabled={!guest.canEdit} onPress={enableNetwork} />
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={refreshNetwork}>
      <ConnectionNotice resource="guest" />
      <GuestStatusCard guest={guest} onEnable={enableNetwork} />
      {!guest.isOn && <InvitationCard />}
      {guest.isOn && guest.password !== null && (
        <GuestQrCard
          credentials={editedField === null ? guest.activeCredentials : null}
          guestCount={guest.guestCount}
        />
      )}
      <GuestCredentialsCard
        guest={guest}
        isPasswordRenewed={isPasswordRenewed}
        onRenewalChange={setIsPasswordRenewed}
        onEdit={setEditedField}
      />
      <DurationSection guest={guest} />
      {editedField === 'name' && <GuestNameSheet guest={guest} onClose={closeSheet} />}
      {editedField === 'password' && (
        <GuestPasswordSheet
          guest={guest}
          onSaved={guest.isOn ? undefined : () => setIsPasswordRenewed(false)}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}
