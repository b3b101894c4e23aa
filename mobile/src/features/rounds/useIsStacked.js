import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_COLUMNS = 280;

/** Tests whether the text is too large for a player's name to share a line with other content. */
export function useIsStacked() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
