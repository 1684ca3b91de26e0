import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on the smallest phones, and on larger ones whose font scale leaves as few characters per line. */
export function useNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
