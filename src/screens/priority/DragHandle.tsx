import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { MIN_TOUCH_SIZE } from '@/design-system/spacing';
import { useRuntime } from '@/hooks/useRuntime';
import { movePriority } from '@/store/actions/priorityActions';

import type { CardDragOptions } from './useCardDrag';

interface DragHandleProps extends Pick<
  CardDragOptions,
  'mac' | 'index' | 'cardCount' | 'isDisabled'
> {
  name: string;
  gesture: PanGesture;
}

/** Screen readers get "Move up" and "Move down" actions in place of the drag. */
export function DragHandle({ mac, name, index, cardCount, isDisabled, gesture }: DragHandleProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const moves = [
    { name: 'moveUp', label: t('priority.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: t('priority.moveDown'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => !isDisabled && targetIndex >= 0 && targetIndex < cardCount);

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent) {
    const move = moves.find((candidate) => candidate.name === nativeEvent.actionName);
    if (!move) return;
    void movePriority(runtime, mac, move.targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('priority.moved', { name, rank: move.targetIndex + 1 }),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="button"
        aria-label={t('priority.reorder', { name })}
        aria-disabled={isDisabled}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={runMoveAction}
        style={[layoutStyles.centered, styles.handle]}
      >
        <Icon icon={GripVertical} color={isDisabled ? 'border' : 'textSecondary'} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'stretch', width: MIN_TOUCH_SIZE },
});
