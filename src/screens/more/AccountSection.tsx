import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useColors } from '@/design-system/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { deleteAccount, signOut } from '@/store/session/account';

export function AccountSection() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const account = useSession((state) => state.account);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  async function confirmDeletion() {
    setIsDeleting(true);
    await deleteAccount(runtime);
    setIsDeleting(false);
  }

  if (account === null) return null;
  const { displayName, authSubject: email } = account;
  return (
    <Section title={t('more.accountTitle')}>
      <ListCard>
        <ListRow
          icon={UserRound}
          iconColor="info"
          title={displayName ?? email}
          subtitle={displayName === null ? undefined : email}
        />
        <ListRow
          icon={LogOut}
          title={t('common.signOut')}
          isDisabled={isDeleting}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          iconColor="danger"
          title={t(isDeleting ? 'more.deleteAccount.deleting' : 'more.deleteAccount.label')}
          trailing={isDeleting ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined}
          isDisabled={isDeleting}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      {openSheet === 'signOut' && (
        <ConfirmationSheet
          icon={LogOut}
          isDestructive={false}
          title={t('more.signOut.title')}
          message={t('more.signOut.message')}
          confirmLabel={t('more.signOut.confirm')}
          onConfirm={() => signOut(runtime)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteAccount' && (
        <ConfirmationSheet
          icon={Trash}
          title={t('more.deleteAccount.title')}
          message={t('more.deleteAccount.message', { email })}
          confirmLabel={t('more.deleteAccount.confirm')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
