import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 350;

/** True on the smallest phones, and on any phone whose text size leaves as little room. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
