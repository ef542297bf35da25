import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useCopyText } from '@/hooks/useCopyText';
import { useRuntime } from '@/hooks/useRuntime';

import type { RejoinStatus } from './useRejoinStatus';

interface RejoinActionsProps {
  status: RejoinStatus;
  password: string;
  onKeepWaiting: () => void;
}

export function RejoinActions({ status, password, onKeepWaiting }: RejoinActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useRuntime().services;
  const copyText = useCopyText();
  // The button opens the app's own page in Settings. On Android that page has no route to Wi-Fi.
  const canOpenSettings = Platform.OS !== 'android';

  if (status === 'rejoined') return <Button label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <>
      {status === 'waiting' ? (
        <Button
          icon={Copy}
          label={t('wifi.rejoin.copyPassword')}
          onPress={() => copyText(t('wifi.password'), password)}
        />
      ) : (
        <Button label={t('wifi.rejoin.keepWaiting')} onPress={onKeepWaiting} />
      )}
      {canOpenSettings && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => system.openAppSettings()}
        />
      )}
    </>
  );
}
