import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 300;

/** True when the screen is too narrow, at the user's font size, for text beside a control. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
