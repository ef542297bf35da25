import { useWindowDimensions } from 'react-native';

const TALL_LAYOUT_MIN_HEIGHT = 770;

/** False on a short phone or with large text, where an illustration would push content out of view. */
export function useIsTallLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= TALL_LAYOUT_MIN_HEIGHT;
}
