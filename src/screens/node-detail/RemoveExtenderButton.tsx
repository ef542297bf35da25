import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { cancelExtenderSetup } from '@/store/actions/extenderSetupActions';
import { removeExtender } from '@/store/actions/nodeActions';
import { showSuccessToast } from '@/store/overlay';

import type { NodeDetail } from './selectNodeDetail';
import { useDependentDeviceCount } from './useDependentDeviceCount';

export function RemoveExtenderButton({ node, isLive }: NodeDetail) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const deviceCount = useDependentDeviceCount(node.id);
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeNode() {
    navigation.goBack();
    // While its setup is open, an installing extender could join again.
    if (node.state === 'installing') return cancelExtenderSetup(runtime);
    const { isSuccess } = await removeExtender(runtime, node.id);
    if (isSuccess) showSuccessToast(runtime, t('node.remove.finished', { name: node.name }));
  }

  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('node.remove.action')}
        isDisabled={!isLive}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={Trash}
          title={t('node.remove.title', { name: node.name })}
          message={t('node.remove.message', { count: deviceCount })}
          confirmLabel={t('node.remove.confirm')}
          onConfirm={removeNode}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
