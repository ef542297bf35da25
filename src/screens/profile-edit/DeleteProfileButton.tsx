import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/api/gateway/generated/types';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { spacing } from '@/design-system/spacing';
import { useNetwork } from '@/hooks/useNetwork';
import { selectProfileDevices } from '@/store/network/profileSelectors';
import { selectIsLive } from '@/store/network/selectors';

interface DeleteProfileButtonProps {
  profile: Profile;
  onDelete: () => void;
}

export function DeleteProfileButton({ profile, onDelete }: DeleteProfileButtonProps) {
  const { t } = useTranslation();
  const isLive = useNetwork(selectIsLive);
  const deviceCount = useNetwork((state) => selectProfileDevices(state, profile.id).length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('profileEdit.delete.action')}
        isDisabled={!isLive}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={Trash}
          title={t('profileEdit.delete.title', { name: profile.name })}
          message={t('profileEdit.delete.message', { count: deviceCount })}
          confirmLabel={t('profileEdit.delete.action')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
