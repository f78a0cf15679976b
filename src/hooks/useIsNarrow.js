import { useWindowDimensions } from 'react-native';

/** True when the screen is narrower than `minWidth` scaled by the user's font size. */
export function useIsNarrow(minWidth) {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
