import { useTranslation } from 'react-i18next';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import type { RootScreenProps } from '@/navigation/routes';
import { selectHasContent } from '@/store/network/selectors';

import { AboutSection } from './AboutSection';
import { ClientsSection } from './ClientsSection';
import { ExtenderConnection } from './ExtenderConnection';
import { GatewayConnection } from './GatewayConnection';
import { NodeActions } from './NodeActions';
import { NodeAdvice } from './NodeAdvice';
import { NodeSummary } from './NodeSummary';
import { RemoveExtenderButton } from './RemoveExtenderButton';
import { RestartProgress } from './RestartProgress';
import { selectNodeDetail } from './selectNodeDetail';

export function NodeDetailScreen({ navigation, route }: RootScreenProps<'NodeDetail'>) {
  const { t } = useTranslation();
  const refreshNetwork = usePolling();
  const hasContent = useNetwork(selectHasContent);
  const detail = useNetwork((state) => selectNodeDetail(state, route.params.nodeId));

  if (detail === null) {
    return (
      <ScrollScreen header={<StackHeader />} onRefresh={refreshNetwork}>
        {hasContent ? (
          <EmptyState
            icon={NODE_ICONS.extender}
            color="textSecondary"
            title={t('node.missing.title')}
            message={t('node.missing.message')}
          >
            <Button label={t('node.missing.action')} onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <ConnectionFallback>
            <SkeletonBlock height={150} />
            <SkeletonRows rowCount={4} />
          </ConnectionFallback>
        )}
      </ScrollScreen>
    );
  }

  const { node, restartDeadlineMs } = detail;
  const isGateway = node.role === 'gateway';
  return (
    <ScrollScreen header={<StackHeader scrolledTitle={node.name} />} onRefresh={refreshNetwork}>
      <NodeSummary {...detail} />
      <NodeActions {...detail} />
      {restartDeadlineMs === null ? (
        <>
          <ConnectionNotice />
          <NodeAdvice {...detail} />
        </>
      ) : (
        <RestartProgress deadlineMs={restartDeadlineMs} />
      )}
      {isGateway ? <GatewayConnection {...detail} /> : <ExtenderConnection {...detail} />}
      <ClientsSection {...detail} />
      <AboutSection node={node} />
      {!isGateway && <RemoveExtenderButton {...detail} />}
    </ScrollScreen>
  );
}
