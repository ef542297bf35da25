import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 340;

/** True on a narrow phone or with large text, where a row has room for fewer columns. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
