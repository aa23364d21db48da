import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** @returns {boolean} true on a narrow phone, or with large system text */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
