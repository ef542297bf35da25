import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { LINK_TEXT_COLORS } from '@/components/network/linkColors';
import { Notice } from '@/components/ui/Notice';
import type { ConnectionHop } from '@/domain/connectionPath';

/** Names the weakest hop and leads to the screen that improves it. */
export function ConnectionAdvice({ hop }: { hop: ConnectionHop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { source, target, quality } = hop;
  const action = source
    ? {
        label: t('deviceDetail.advice.checkExtender'),
        onPress: () => navigation.navigate('NodeDetail', { nodeId: source.id }),
      }
    : {
        label: t('deviceDetail.advice.addExtender'),
        onPress: () => navigation.navigate('AddExtender'),
      };

  return (
    <Notice
      icon={Lightbulb}
      color={LINK_TEXT_COLORS[quality]}
      title={t('deviceDetail.advice.title')}
      message={t(`deviceDetail.advice.${getAdviceKind(hop)}`, {
        source: source?.name ?? '',
        target: target.name,
      })}
      actions={[action]}
    />
  );
}

function getAdviceKind({ source, quality }: ConnectionHop) {
  if (source === null) return 'device';
  return quality === 'offline' ? 'offlineExtender' : 'extender';
}
