import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import type { GatewayRecord } from '@/api/backend/generated/types';
import { Notice } from '@/components/ui/Notice';
import { getSerialSuffix } from '@/domain/gatewayLabel';

export function KnownGatewayNotice({ knownGateway }: { knownGateway: GatewayRecord }) {
  const { t } = useTranslation();
  const { model, serial } = knownGateway;
  return (
    <Notice
      icon={UserCheck}
      title={t('pairing.known.title', { model, suffix: getSerialSuffix(serial) })}
      message={t('pairing.known.message')}
    />
  );
}
