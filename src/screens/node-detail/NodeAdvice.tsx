import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Move from 'lucide-react-native/icons/move';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ColorName } from '@/design-system/colors';
import type { NodeProblem } from '@/domain/nodeDetail';

import type { NodeDetail } from './selectNodeDetail';

const PROBLEM_ICONS: Record<NodeProblem, { icon: LucideIcon; color: ColorName }> = {
  gateway_restart_timeout: { icon: Hourglass, color: 'warning' },
  extender_restart_timeout: { icon: Hourglass, color: 'warning' },
  installing: { icon: Wrench, color: 'warning' },
  parent_offline: { icon: Unplug, color: 'warning' },
  offline: { icon: Unplug, color: 'danger' },
  poor_signal: { icon: Move, color: 'danger' },
  fair_signal: { icon: Lightbulb, color: 'warning' },
};

export function NodeAdvice({ problem, parent, isLive }: NodeDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (problem === null) return null;

  const parentName = parent?.name ?? '';
  const finishAction = {
    label: t('node.finishSetup'),
    isDisabled: !isLive,
    onPress: () => navigation.navigate('AddExtender'),
  };
  return (
    <Notice
      {...PROBLEM_ICONS[problem]}
      title={t(`node.advice.${problem}.title`, { parentName })}
      message={t(`node.advice.${problem}.message`, { parentName })}
      actions={problem === 'installing' ? [finishAction] : undefined}
    />
  );
}
