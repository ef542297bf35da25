import { useWindowDimensions } from 'react-native';

import { spacing } from '@/design-system/spacing';

const MIN_ILLUSTRATION_SIZE = 150;
/** The height that the text and buttons beside an illustration need. */
const RESERVED_HEIGHT = 480;

/** Shrinks an illustration on a small phone or with large text, so that the text and the action stay in view. */
export function useIllustrationSize(preferredSize: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const availableHeight = Math.max(MIN_ILLUSTRATION_SIZE, height - RESERVED_HEIGHT * fontScale);
  return Math.min(preferredSize, width - 2 * spacing.lg, availableHeight);
}
