import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { showErrorToast } from '@/store/overlay';

/** Why the gateway is not live and what the owner can do about it. Null while it is live. */
export function useConnectionProblem() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const status = useNetwork((state) => state.connectionStatus);

  async function retryConnection() {
    runtime.recovery.resetCooldown();
    await runtime.poller.refreshNow();
    if (runtime.network.getState().connectionStatus === 'unreachable') {
      // Android sends LAN requests over mobile data while the Wi-Fi has no internet.
      showErrorToast(runtime, t('network.connection.stillUnreachable'));
    }
  }

  if (status === 'online') return null;
  const remedies = {
    connecting: null,
    restarting: null,
    unreachable: null,
    limit_exceeded: null,
    unauthorized: {
      label: t('network.connection.enterAdminCode'),
      onPress: () => navigation.navigate('RenewPairing'),
    },
    access_denied: {
      label: t('common.openSettings'),
      onPress: () => void runtime.services.system.openAppSettings(),
    },
  };
  const message = t(`network.connection.message.${status}`);
  return { status, message, remedy: remedies[status], retryConnection };
}
