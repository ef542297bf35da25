import { StackActions, useNavigation } from '@react-navigation/native';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';

import { BackhaulCard } from '@/components/network/BackhaulCard';
import { NODE_ICONS } from '@/components/network/networkIcons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import type { NodeDetail } from './selectNodeDetail';

export function ExtenderConnection({ node, parent, linkQuality, restartDeadlineMs }: NodeDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = linkQuality !== 'offline' && restartDeadlineMs === null;
  const parentKey = isConnected ? 'node.connection.parent' : 'node.connection.lastParent';
  const backhaul = t(`node.connection.backhaul.${node.backhaul}`);
  return (
    <Section title={t('node.connection.title')}>
      {isConnected && (
        <BackhaulCard
          link={node}
          linkQuality={linkQuality}
          title={t(`network.signal.${linkQuality}`)}
        />
      )}
      <ListCard>
        {parent ? (
          <ListRow
            icon={NODE_ICONS[parent.role]}
            title={t(parentKey, { name: parent.name })}
            subtitle={backhaul}
            onPress={() =>
              navigation.dispatch(StackActions.push('NodeDetail', { nodeId: parent.id }))
            }
          />
        ) : (
          <ListRow
            icon={Waypoints}
            title={t('node.connection.unknownParent')}
            subtitle={backhaul}
          />
        )}
      </ListCard>
    </Section>
  );
}
