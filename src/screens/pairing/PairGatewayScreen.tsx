import { StackHeader } from '@/components/ui/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';

import { PairingForm } from './PairingForm';

export function PairGatewayScreen({ route }: RootScreenProps<'PairGateway'>) {
  const { gateway, adminCode } = route.params;
  return <PairingForm header={<StackHeader />} gateway={gateway} initialCode={adminCode} />;
}
