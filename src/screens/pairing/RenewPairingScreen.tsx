import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation/routes';

import { PairingForm } from './PairingForm';

/** Asks for the admin code again after the paired gateway has revoked this phone's token. */
export function RenewPairingScreen({ navigation }: RootScreenProps<'RenewPairing'>) {
  const pairing = useSession((session) => session.pairing);
  if (pairing === null) return null;
  return (
    <PairingForm
      header={<StackHeader />}
      gateway={pairing}
      knownGateway={pairing}
      onPaired={navigation.goBack}
    />
  );
}
