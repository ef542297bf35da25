import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { RenameSheet } from '@/components/ui/RenameSheet';
import { spacing } from '@/design-system/spacing';
import { useRuntime } from '@/hooks/useRuntime';
import { renameNode, restartNode } from '@/store/actions/nodeActions';

import type { NodeDetail } from './selectNodeDetail';
import { useDependentDeviceCount } from './useDependentDeviceCount';

export function NodeActions({ node, restartDeadlineMs, isLive }: NodeDetail) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const deviceCount = useDependentDeviceCount(node.id);
  const [openSheet, setOpenSheet] = useState<'rename' | 'restart' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('node.rename.action')}
        isDisabled={!isLive || node.state === 'installing'}
        onPress={() => setOpenSheet('rename')}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t('node.restart.action')}
        isDisabled={!isLive || node.state !== 'online' || restartDeadlineMs !== null}
        onPress={() => setOpenSheet('restart')}
        style={styles.action}
      />
      {openSheet === 'rename' && (
        <RenameSheet
          title={t('node.rename.title')}
          field={{ label: t('node.rename.label') }}
          initialValue={node.name}
          onSubmit={(name) => renameNode(runtime, node.id, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'restart' && (
        <ConfirmationSheet
          icon={RotateCw}
          isDestructive={false}
          title={t('node.restart.title', { name: node.name })}
          message={t(`node.restart.message.${node.role}`, { count: deviceCount })}
          confirmLabel={t(`node.restart.confirm.${node.role}`)}
          onConfirm={() => restartNode(runtime, node)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
