import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Router from 'lucide-react-native/icons/router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import type { ConnectionStatus, OnDemandResource } from '@/store/network/NetworkStore';
import { selectIsLive } from '@/store/network/selectors';

import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { useConnectionProblem } from './useConnectionProblem';

interface ConnectionNoticeProps extends Pick<ViewProps, 'style'> {
  /** The content whose time is shown. By default, the device list. */
  resource?: OnDemandResource;
}

/** "Last updated hh:mm" above cached content. It renders nothing while the gateway is live. */
export function ConnectionNotice({ resource, style }: ConnectionNoticeProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTimestamp } = useFormatters();
  const problem = useConnectionProblem();
  const updatedAtMs = useNetwork((state) =>
    selectIsLive(state) ? null : ((resource && state.loadedAtMs[resource]) ?? state.updatedAtMs),
  );
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryConnection() {
    setIsRetrying(true);
    await problem?.retryConnection();
    setIsRetrying(false);
  }

  if (problem === null || updatedAtMs === null) return null;
  const isConnecting = problem.status === 'connecting';
  const isRestarting = problem.status === 'restarting';
  const title = isRestarting
    ? t('network.connection.restartingTitle')
    : t('network.connection.lastUpdated', { time: formatTimestamp(updatedAtMs) });
  const retryControl =
    isConnecting || isRestarting || isRetrying ? (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
    ) : (
      <IconButton
        variant="plain"
        icon={RefreshCw}
        label={t('common.tryAgain')}
        onPress={retryConnection}
      />
    );

  return (
    <View style={style}>
      <Notice
        {...getStatusIcon(problem.status)}
        title={title}
        message={problem.message}
        actions={problem.remedy ? [problem.remedy] : undefined}
        trailing={!problem.remedy && <View style={styles.retry}>{retryControl}</View>}
      />
    </View>
  );
}

function getStatusIcon(status: ConnectionStatus) {
  if (status === 'connecting') return { icon: Router, color: 'textSecondary' } as const;
  if (status === 'restarting') return { icon: RotateCw, color: 'info' } as const;
  return { icon: CloudOff, color: 'warning' } as const;
}

const styles = StyleSheet.create({
  retry: {
    alignSelf: 'center',
    width: MIN_TOUCH_SIZE,
    marginLeft: -spacing.xl,
    marginRight: -spacing.md,
    marginVertical: -spacing.xs,
  },
});
